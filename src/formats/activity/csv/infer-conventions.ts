import type { DateOrder, DistanceUnit, ParseOptions } from '../parsed-activity';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../units';
import type { CsvLayout, CsvRecord } from './csv-layout';
import type { CsvTable } from './detect-table';
import { findDecimalSeparator, parseNumber } from './parse-number';

/** How to read the values that a single cell leaves open. */
export interface CsvConventions {
  layout: CsvLayout;
  dateOrder: DateOrder;
  isDateOrderAssumed: boolean;
  distanceUnit: DistanceUnit;
  groupSeparator: string;
  secondsPerUnit: number;
  /** A duration such as `1:30` starts with minutes from this first part up, else with hours. */
  minClockMinutes: number;
}

/** Each count is the number of records that show a convention. */
export type Evidence = Record<
  | 'dayFirst'
  | 'monthFirst'
  | 'eitherOrder'
  | 'dottedDate'
  | 'decimalComma'
  | 'decimalPoint'
  | 'hours'
  | 'minutes'
  | 'seconds'
  | 'clockHours'
  | 'clockMinutes',
  number
>;

const MONTH_COUNT = 12;
/** A typical session lasts from 5 minutes to 10 hours, which tells the unit of a bare number. */
const TYPICAL_MINUTES = { min: 5, max: 600 };

export function createEvidence(): Evidence {
  return {
    dayFirst: 0,
    monthFirst: 0,
    eitherOrder: 0,
    dottedDate: 0,
    decimalComma: 0,
    decimalPoint: 0,
    hours: 0,
    minutes: 0,
    seconds: 0,
    clockHours: 0,
    clockMinutes: 0,
  };
}

function addDateEvidence(evidence: Evidence, text: string): void {
  const match = /(?:^|[^\d./:-])(\d\d?)([./ -]) ?(\d\d?)\2 ?\d\d(?!:)/.exec(text);
  if (!match) return;
  const first = Number(match[1]);
  const second = Number(match[3]);
  if (first > MONTH_COUNT) evidence.dayFirst += 1;
  else if (second > MONTH_COUNT) evidence.monthFirst += 1;
  else if (first !== second) evidence[match[2] === '.' ? 'dottedDate' : 'eitherOrder'] += 1;
}

function addDurationEvidence(evidence: Evidence, text: string): void {
  const amount = parseNumber(text, ',');
  if (amount > TYPICAL_MINUTES.max) evidence.seconds += 1;
  else if (amount >= TYPICAL_MINUTES.min) evidence.minutes += 1;
  else if (amount > 0) evidence.hours += 1;
  else if (/^\d+:\d\d$/.test(text)) {
    const isTypicalInHours = parseInt(text, 10) * 60 < TYPICAL_MINUTES.max;
    evidence[isTypicalInHours ? 'clockHours' : 'clockMinutes'] += 1;
  }
}

export function addEvidence(evidence: Evidence, record: CsvRecord): void {
  addDateEvidence(evidence, record.date);
  addDurationEvidence(evidence, record.duration);
  for (const text of [record.duration, record.distance, record.heartRate, record.rpe]) {
    const separator = findDecimalSeparator(text);
    if (separator) evidence[separator === ',' ? 'decimalComma' : 'decimalPoint'] += 1;
  }
}

function inferDateOrder({ dayFirst, monthFirst, dottedDate }: Evidence): DateOrder | undefined {
  if (monthFirst > dayFirst) return 'mdy';
  return dayFirst > monthFirst || dottedDate > 0 ? 'dmy' : undefined;
}

function inferSecondsPerUnit({ hours, minutes, seconds }: Evidence): number {
  if (seconds > hours + minutes) return 1;
  return hours > minutes + seconds ? SECONDS_PER_HOUR : SECONDS_PER_MINUTE;
}

function inferMinClockMinutes(evidence: Evidence, { secondsPerClockUnit }: CsvLayout): number {
  if (secondsPerClockUnit) return secondsPerClockUnit === SECONDS_PER_HOUR ? Infinity : 0;
  return evidence.clockHours > evidence.clockMinutes ? 24 : TYPICAL_MINUTES.min;
}

export function inferConventions(
  evidence: Evidence,
  { layout, delimiter }: CsvTable,
  options: ParseOptions,
): CsvConventions {
  const dateOrder = inferDateOrder(evidence) ?? options.dateOrder;
  const hasDecimalComma =
    evidence.decimalComma === evidence.decimalPoint
      ? delimiter === ';'
      : evidence.decimalComma > evidence.decimalPoint;
  return {
    layout,
    dateOrder: dateOrder ?? 'dmy',
    isDateOrderAssumed: dateOrder === undefined && evidence.eitherOrder + evidence.dayFirst > 0,
    distanceUnit: options.distanceUnit ?? 'km',
    groupSeparator: hasDecimalComma ? '.' : ',',
    secondsPerUnit: layout.secondsPerUnit ?? inferSecondsPerUnit(evidence),
    minClockMinutes: inferMinClockMinutes(evidence, layout),
  };
}
