import type { LocalDate } from '../dates/local-date';
import type { AdviceResponse } from './advice-response';
import type { CheckIn } from './check-in';
import type { BaselineVolume, EventRecord } from './event';
import type { ImportBatch, SportMapping } from './import-batch';
import type { RecoveryNote } from './recovery-note';
import type { Session } from './session';
import type { Settings } from './settings';

/** The record type of each table. */
export interface Records {
  settings: Settings;
  events: EventRecord;
  baselineVolumes: BaselineVolume;
  importBatches: ImportBatch;
  sessions: Session;
  checkIns: CheckIn;
  recoveryNotes: RecoveryNote;
  sportMappings: SportMapping;
  adviceResponses: AdviceResponse;
}

export type TableName = keyof Records;

/** Every table, with each parent before the tables that reference it. */
export const TABLE_NAMES: readonly TableName[] = [
  'settings',
  'events',
  'baselineVolumes',
  'importBatches',
  'sessions',
  'checkIns',
  'recoveryNotes',
  'sportMappings',
  'adviceResponses',
];

/** Every record of every table. */
export type Snapshot = { [Name in TableName]: readonly Records[Name][] };

export interface TableChanges<Row> {
  /** Inserted, or replaced by id. */
  saved?: readonly Row[];
  deletedIds?: readonly string[];
}

/** The effect of one action. It lists cascaded changes too, so the stores can mirror it. */
export type ChangeSet = { [Name in TableName]?: TableChanges<Records[Name]> };

/** The impure inputs of an action, supplied by the caller. */
export interface WriteContext {
  today: LocalDate;
  /** ISO instant. */
  now: string;
  createId: () => string;
}

export function listIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

export function mergeTableChanges<Row>(
  changesList: readonly TableChanges<Row>[],
): TableChanges<Row> {
  return {
    saved: changesList.flatMap((changes) => changes.saved ?? []),
    deletedIds: changesList.flatMap((changes) => changes.deletedIds ?? []),
  };
}

export function createEmptySnapshot(): Snapshot {
  return {
    settings: [],
    events: [],
    baselineVolumes: [],
    importBatches: [],
    sessions: [],
    checkIns: [],
    recoveryNotes: [],
    sportMappings: [],
    adviceResponses: [],
  };
}
