import type { Kysely } from 'kysely';
import type { Records, TableName } from '../domain/model/change-set';

/** SQLite stores a boolean as 0 or 1, and an array as JSON text. */
type StoredValue<Value> = [Value] extends [boolean]
  ? number
  : [Value] extends [readonly unknown[]]
    ? string
    : Value;

export type StoredRow<Name extends TableName> = {
  [Column in keyof Records[Name]]: StoredValue<Records[Name][Column]>;
};

type Schema = { [Name in TableName]: StoredRow<Name> };
export type Database = Kysely<Schema>;

type ColumnsOfType<Row, Value> = {
  [Column in keyof Row]: Row[Column] extends Value ? Column : never;
}[keyof Row];

type Encodings<Row> = Record<ColumnsOfType<Row, boolean>, 'boolean'> &
  Record<ColumnsOfType<Row, readonly unknown[]>, 'json'>;

/** Columns are converted by name, never by content, so text such as `true` stays text. */
const ENCODINGS: { [Name in TableName]: Encodings<Records[Name]> } = {
  settings: {},
  events: { sports: 'json', isActive: 'boolean', shouldIncludeBaseDays: 'boolean' },
  baselineVolumes: { blockedWeekdays: 'json' },
  importBatches: { priorValues: 'json' },
  sessions: { isUserEdited: 'boolean', isRpeEstimated: 'boolean' },
  checkIns: { isIll: 'boolean' },
  recoveryNotes: {},
  sportMappings: {},
  adviceResponses: {},
};

export function encodeRecords<Name extends TableName>(
  name: Name,
  records: readonly Records[Name][],
): StoredRow<Name>[] {
  const encodings = Object.entries(ENCODINGS[name]);
  return records.map((record) => {
    const row: Record<string, unknown> = { ...record };
    for (const [column, encoding] of encodings) {
      row[column] = encoding === 'json' ? JSON.stringify(row[column]) : Number(row[column]);
    }
    return row as StoredRow<Name>;
  });
}

/** Converts `rows` in place. */
export function decodeRows<Name extends TableName>(
  name: Name,
  rows: Record<string, unknown>[],
): Records[Name][] {
  for (const [column, encoding] of Object.entries(ENCODINGS[name])) {
    for (const row of rows) {
      row[column] = encoding === 'json' ? JSON.parse(row[column] as string) : row[column] === 1;
    }
  }
  return rows as unknown as Records[Name][];
}
