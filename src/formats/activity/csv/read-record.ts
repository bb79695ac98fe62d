import { getStartFromDateTime, type ActivityStart } from '../activity-start';
import type { SportClassification } from '../classify-sport';
import type { ReadOutcome } from '../collect-activities';
import { parseDateTime, parseTimeOfDay, type DateTime } from '../parse-date-time';
import type { ParseOptions } from '../parsed-activity';
import type { CsvRecord } from './csv-layout';
import type { CsvConventions } from './infer-conventions';
import { parseDistance } from './parse-distance';
import { parseDuration } from './parse-duration';
import { parseNumber } from './parse-number';

const INCOMPLETE_STATUS_PATTERN =
  /^(planned|scheduled|skipped|missed|cancell?ed|not done|incomplete|geplant)$/i;
const REST_DAY_PATTERN = /^(day ?off|off|rest( ?day)?|ruhetag|repos|descanso|riposo|rust(dag)?)$/i;

function readStart(
  { date, time }: DateTime,
  startTimeText: string,
  conventions: CsvConventions,
  options: ParseOptions,
): ActivityStart {
  if (time && conventions.layout.isUtc) {
    return getStartFromDateTime({ date, time: { ...time, utcOffsetSeconds: 0 } }, options);
  }
  const fullStart = startTimeText ? parseDateTime(startTimeText, conventions.dateOrder) : null;
  // The date column is the athlete's local date, so it outranks the date of a UTC start time.
  if (fullStart?.time) return { ...getStartFromDateTime(fullStart, options), date };
  // Spreadsheets append midnight to a plain date.
  const startTime = time && time.secondsOfDay > 0 ? time : parseTimeOfDay(startTimeText);
  return getStartFromDateTime({ date, time: startTime }, options);
}

export function readRecord(
  record: CsvRecord,
  classification: SportClassification,
  conventions: CsvConventions,
  options: ParseOptions,
): ReadOutcome & { isDistanceUnitAssumed?: boolean } {
  if (INCOMPLETE_STATUS_PATTERN.test(record.status)) {
    return { skipReason: `It is marked as ${record.status.toLowerCase()}.` };
  }
  if (REST_DAY_PATTERN.test(record.sport)) return { skipReason: 'It is a rest day.' };
  if (record.date === '') return { skipReason: 'It has no date.' };
  const dateTime = parseDateTime(record.date, conventions.dateOrder);
  if (!dateTime) {
    return { skipReason: `“${record.date}” is not a date. Write it like 2026-03-14.` };
  }
  const durationText =
    parseDuration(record.duration, conventions) === 0 ? record.elapsedDuration : record.duration;
  const durationSeconds = parseDuration(durationText, conventions);
  if (Number.isNaN(durationSeconds)) {
    return { skipReason: `“${durationText}” is not a duration. Write it like 45 min or 1:30:00.` };
  }
  const { sport } = classification;
  const distance = parseDistance(record.distance, { sport, durationSeconds }, conventions);
  return {
    classification,
    start: readStart(dateTime, record.startTime, conventions, options),
    durationSeconds,
    distanceMeters: distance.meters,
    isDistanceUnitAssumed: distance.isUnitAssumed,
    rpe: parseNumber(record.rpe.replace(/\s*\/\s*10$/, '')),
    averageHeartRate: parseNumber(record.heartRate.replace(/\s*bpm$/i, '')),
    trainingStressScore: parseNumber(record.trainingStressScore),
  };
}
