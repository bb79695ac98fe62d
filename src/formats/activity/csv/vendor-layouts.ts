import { cleanValue } from '../normalize-text';
import { parseDateTime } from '../parse-date-time';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../units';
import { findColumns, type CsvLayout } from './csv-layout';

/** Relative to the first Elapsed Time column. */
const STRAVA_SUMMARY_OFFSET = { date: -4, sport: -2, distance: 1 };
/** Relative to the second Elapsed Time column. The same in every language and year. */
const STRAVA_DETAIL_OFFSET = { movingTime: 1, distance: 2, heartRate: 16, rpe: 28 };
/** The second index allows for a row-number column that a spreadsheet user added. */
const STRAVA_ELAPSED_TIME_INDEXES = [5, 6];

const GARMIN_COLUMN = { sport: 0, date: 1, favorite: 2, distance: 4, duration: 6, heartRate: 7 };
const HEART_RATE_PATTERN = /hr|hf|hs|fc|heart|herz|hart|card|puls|tetno|syke|чсс|чп|心拍|心率|심박/;

/** Strava translates its headers, but repeats Elapsed Time and Distance in every language. */
function detectStrava(headers: readonly string[]): CsvLayout | null {
  for (const summaryIndex of STRAVA_ELAPSED_TIME_INDEXES) {
    const elapsedHeader = headers[summaryIndex];
    const distanceHeader = headers[summaryIndex + STRAVA_SUMMARY_OFFSET.distance];
    if (!elapsedHeader || !distanceHeader || elapsedHeader === distanceHeader) continue;
    const detailIndex = headers.indexOf(elapsedHeader, summaryIndex + 1);
    const distanceIndex = detailIndex + STRAVA_DETAIL_OFFSET.distance;
    if (detailIndex < 0 || headers[distanceIndex] !== distanceHeader) continue;

    const findDetailColumn = (englishHeader: string, offset: number): number[] =>
      headers.includes('movingtime')
        ? findColumns(headers, [englishHeader])
        : [detailIndex + offset];
    return {
      columns: {
        date: [summaryIndex + STRAVA_SUMMARY_OFFSET.date],
        sport: [summaryIndex + STRAVA_SUMMARY_OFFSET.sport],
        duration: [detailIndex + STRAVA_DETAIL_OFFSET.movingTime],
        elapsedDuration: [detailIndex, summaryIndex],
        distance: [distanceIndex],
        heartRate: findDetailColumn('averageheartrate', STRAVA_DETAIL_OFFSET.heartRate),
        rpe: findDetailColumn('perceivedexertion', STRAVA_DETAIL_OFFSET.rpe),
      },
      secondsPerUnit: 1,
      metersPerUnit: 1,
      isUtc: true,
    };
  }
  return null;
}

/** Garmin translates its headers, but keeps the order of the first seven columns. */
function detectGarmin(headers: readonly string[], rows: readonly string[][]): CsvLayout | null {
  const leadingHeaders = headers.slice(0, GARMIN_COLUMN.duration + 1);
  if (leadingHeaders.some((header) => header === '' || /\d/.test(header))) return null;
  const hasFavoriteHeader = /^(fav|prefer)/.test(headers[GARMIN_COLUMN.favorite] ?? '');
  const isGarminRow = (cells: string[]): boolean =>
    (hasFavoriteHeader || /^\s*(true|false)\s*$/i.test(cells[GARMIN_COLUMN.favorite] ?? '')) &&
    /\d:\d\d/.test(cells[GARMIN_COLUMN.duration] ?? '') &&
    parseDateTime(cleanValue(cells[GARMIN_COLUMN.date] ?? '')) !== null;
  if (headers.length <= GARMIN_COLUMN.duration || !rows.some(isGarminRow)) return null;
  // Garmin omits a column that no activity in the export uses.
  const hasHeartRate = HEART_RATE_PATTERN.test(headers[GARMIN_COLUMN.heartRate] ?? '');
  return {
    columns: {
      sport: [GARMIN_COLUMN.sport],
      date: [GARMIN_COLUMN.date],
      distance: [GARMIN_COLUMN.distance],
      duration: [GARMIN_COLUMN.duration],
      heartRate: hasHeartRate ? [GARMIN_COLUMN.heartRate] : [],
      trainingStressScore: findColumns(headers, ['trainingstressscore', 'trainingstressscoretss']),
    },
    secondsPerClockUnit: SECONDS_PER_MINUTE,
    hasRoundedDistances: true,
  };
}

function detectTrainingPeaks(headers: readonly string[]): CsvLayout | null {
  if (!headers.includes('workoutday') || !headers.includes('timetotalinhours')) return null;
  return {
    columns: {
      date: findColumns(headers, ['workoutday']),
      sport: findColumns(headers, ['workouttype']),
      duration: findColumns(headers, ['timetotalinhours']),
      distance: findColumns(headers, ['distanceinmeters']),
      rpe: findColumns(headers, ['rpe']),
      heartRate: findColumns(headers, ['heartrateaverage']),
      trainingStressScore: findColumns(headers, ['tss']),
    },
    secondsPerUnit: SECONDS_PER_HOUR,
    secondsPerClockUnit: SECONDS_PER_HOUR,
    metersPerUnit: 1,
  };
}

function detectIntervalsIcu(headers: readonly string[]): CsvLayout | null {
  if (!headers.includes('startdatelocal') || !headers.includes('movingtime')) return null;
  return {
    columns: {
      date: findColumns(headers, ['startdatelocal']),
      startTime: findColumns(headers, ['startdate']),
      sport: findColumns(headers, ['type']),
      duration: findColumns(headers, ['movingtime']),
      elapsedDuration: findColumns(headers, ['elapsedtime']),
      distance: findColumns(headers, ['distance', 'icudistance']),
      rpe: findColumns(headers, ['icurpe', 'perceivedexertion']),
      heartRate: findColumns(headers, ['averageheartrate']),
      trainingStressScore: findColumns(headers, ['icutrainingload']),
    },
    secondsPerUnit: 1,
    metersPerUnit: 1,
  };
}

export function detectVendorLayout(
  normalizedHeaders: readonly string[],
  rows: readonly string[][],
): CsvLayout | null {
  const headers = normalizedHeaders.map((header) => header.replace(/ /g, ''));
  return (
    detectStrava(headers) ??
    detectTrainingPeaks(headers) ??
    detectIntervalsIcu(headers) ??
    detectGarmin(headers, rows)
  );
}
