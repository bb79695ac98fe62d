import { SECONDS_PER_HOUR } from '../units';
import { findColumns, type CsvLayout } from './csv-layout';
import { DISTANCE_UNITS, DURATION_UNITS, findUnitSize, type UnitTable } from './unit-words';

function splitNames(...lines: string[]): string[] {
  return lines.join(' ').split(' ');
}

/** Headers in order of preference, without spaces, accents, units or `FILLER_WORD_PATTERN`. */
const DATE_NAMES = splitNames(
  'date datum fecha data dato startdate starttime start datetime timestamp day tag jour dia when',
);
const START_TIME_NAMES = splitNames(
  'starttime start startedat timeday uhrzeit startzeit heure hora',
);
const DURATION_NAMES = splitNames(
  'duration dauer duree duracion durata duracao duur varighet varighed',
);
const TIMER_NAMES = splitNames('movingtime elapsedtime elapsed');
/** These name the duration, or the start time when another column holds the duration. */
const TIME_NAMES = splitNames('time zeit temps tiempo tijd tid tempo');
const SPORT_NAMES = splitNames(
  'sport sporttype sportart discipline disziplin deporte esporte type typ tipo',
  'activity aktivitat activite actividad attivita atividade activiteit exercise kind workout',
  'aktivitatstyp aktivitatsart typedactivite tipodeactividad activiteittype activiteitstype',
);
const DISTANCE_NAMES = splitNames(
  'distance dist distanz strecke distancia distanza afstand distans',
);
const RPE_NAMES = splitNames('rpe perceivedexertion perceivedeffort effort anstrengung esfuerzo');
const HEART_RATE_NAMES = splitNames(
  'avghr averagehr hravg avgheartrate averageheartrate hr heartrate puls',
);
const TRAINING_STRESS_NAMES = splitNames('tss trainingstressscore');

/** Words that qualify a header without changing its meaning, and format hints such as `1-10`. */
const FILLER_WORD_PATTERN =
  /^(in|en|of|to|total|actual|completed|session|workout|activity|training|bpm|\d+|dd|yy|yyyy)$/;

interface Header {
  name: string;
  /** The sizes of the units that the header names. */
  unitSizes: number[];
}

function parseHeader(header: string, units: UnitTable = []): Header {
  const allWords = header.split(' ');
  const words = allWords.filter((word) => !FILLER_WORD_PATTERN.test(word));
  const nameWords = words.filter((word) => findUnitSize(word, units) === undefined);
  return {
    name: (words.length > 0 ? nameWords : allWords).join(''),
    unitSizes: words.flatMap((word) => findUnitSize(word, units) ?? []),
  };
}

function findNamedColumn(headers: readonly Header[], names: readonly string[]): number[] {
  const headerNames = headers.map(({ name }) => name);
  return findColumns(headerNames, names).slice(0, 1);
}

/** Finds a header that is only a unit, such as `Minutes`. Two such columns are ambiguous. */
function findUnitColumn(headers: readonly Header[]): number[] {
  const indexes = headers.flatMap(({ name, unitSizes }, index) =>
    name === '' && unitSizes.length > 0 ? index : [],
  );
  return indexes.length === 1 ? indexes : [];
}

/** Reads a log by its header names. Returns null without a date and a duration column. */
export function detectSpreadsheetLayout(
  normalizedHeaders: readonly string[],
  rows: readonly string[][],
): CsvLayout | null {
  // `Date (dd/mm/yyyy)` and `Start (hh:mm)` carry format hints.
  const headers = normalizedHeaders.map((header) => parseHeader(header, [[/^(hh|mm|ss)$/, 0]]));
  // On its own, `HR` means heart rate and not hours.
  const durationHeaders = normalizedHeaders.map((header) =>
    parseHeader(header, header === 'hr' ? [] : DURATION_UNITS),
  );
  const distanceHeaders = normalizedHeaders.map((header) => parseHeader(header, DISTANCE_UNITS));

  const [dateIndex] = findNamedColumn(headers, DATE_NAMES);
  if (dateIndex === undefined) return null;
  const timeColumn = findNamedColumn(durationHeaders, TIME_NAMES);
  const hasTimeInDate = rows.some((cells) => cells[dateIndex]?.includes(':'));
  const [durationIndex] = [
    ...findNamedColumn(durationHeaders, DURATION_NAMES),
    ...findUnitColumn(durationHeaders),
    ...(hasTimeInDate ? timeColumn : []),
    ...findNamedColumn(durationHeaders, TIMER_NAMES),
    ...timeColumn,
  ];
  if (durationIndex === undefined) return null;
  const [distanceIndex = -1] = [
    ...findNamedColumn(distanceHeaders, DISTANCE_NAMES),
    ...findUnitColumn(distanceHeaders),
  ];
  const durationUnitSizes = durationHeaders[durationIndex]?.unitSizes ?? [];
  const [durationUnitSize] = durationUnitSizes;
  const hasClockHint = durationUnitSizes.length > 1 || durationUnitSize === SECONDS_PER_HOUR;

  return {
    columns: {
      date: [dateIndex],
      startTime: [...findNamedColumn(headers, START_TIME_NAMES), ...timeColumn].filter(
        (index) => index !== dateIndex && index !== durationIndex,
      ),
      duration: [durationIndex],
      sport: findNamedColumn(headers, SPORT_NAMES),
      status: findNamedColumn(headers, ['status']),
      distance: [distanceIndex],
      rpe: findNamedColumn(headers, RPE_NAMES),
      heartRate: findNamedColumn(headers, HEART_RATE_NAMES),
      trainingStressScore: findNamedColumn(headers, TRAINING_STRESS_NAMES),
    },
    secondsPerUnit: durationUnitSizes.length === 1 ? durationUnitSize : undefined,
    secondsPerClockUnit: hasClockHint ? durationUnitSize : undefined,
    metersPerUnit: distanceHeaders[distanceIndex]?.unitSizes[0],
    // Strava's early exports lack the repeated columns, and their times are UTC too.
    isUtc: normalizedHeaders[0] === 'activity id' && normalizedHeaders[1] === 'activity date',
  };
}
