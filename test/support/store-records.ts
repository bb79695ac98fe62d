import { compareText } from '../../src/domain/collections';
import { TABLE_NAMES, type Snapshot } from '../../src/domain/model/change-set';
import type { RootStore } from '../../src/stores/root-store';

/** Reads every record that the stores hold now, each table in order of id. */
export function readStoreRecords({ data }: RootStore): Snapshot {
  const entries = TABLE_NAMES.map((name) => [
    name,
    [...data.tables[name].all].sort((first, second) => compareText(first.id, second.id)),
  ]);
  return Object.fromEntries(entries);
}
