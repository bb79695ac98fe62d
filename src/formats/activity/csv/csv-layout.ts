import { cleanValue } from '../normalize-text';

const CSV_FIELDS = [
  'date',
  'startTime',
  'duration',
  'elapsedDuration',
  'sport',
  'status',
  'distance',
  'rpe',
  'heartRate',
  'trainingStressScore',
] as const;
type CsvField = (typeof CSV_FIELDS)[number];

export interface CsvLayout {
  /** Candidate column indexes in order of preference; a row uses the first non-empty cell. */
  columns: Partial<Record<CsvField, number[]>>;
  /** The unit of a duration that is a bare number. */
  secondsPerUnit?: number;
  /** The unit of the first part of a duration such as `1:30`. */
  secondsPerClockUnit?: number;
  /** The unit of a distance that is a bare number. */
  metersPerUnit?: number;
  /** Times are UTC although they state no zone. */
  isUtc?: boolean;
  /** Distances have at most two decimals, so a separator before three digits groups thousands. */
  hasRoundedDistances?: boolean;
}

/** The cells of one row by field; '' when empty. */
export type CsvRecord = Record<CsvField, string> & { rowNumber: number };

const EMPTY_CELL_PATTERN = /^([-–—:]*|#?n\/?a|null|nan|none)$/i;

export function selectRecord(cells: string[], rowNumber: number, layout: CsvLayout): CsvRecord {
  const record = { rowNumber } as CsvRecord;
  for (const field of CSV_FIELDS) {
    record[field] = '';
    for (const index of layout.columns[field] ?? []) {
      // A leading apostrophe is the spreadsheet marker for text.
      const value = cleanValue(cells[index] ?? '').replace(/^'/, '');
      if (EMPTY_CELL_PATTERN.test(value)) continue;
      record[field] = value;
      break;
    }
  }
  return record;
}

/** Returns the indexes of those `names` that `headers` contains, in the order of `names`. */
export function findColumns(headers: readonly string[], names: readonly string[]): number[] {
  return names.map((name) => headers.indexOf(name)).filter((index) => index >= 0);
}
