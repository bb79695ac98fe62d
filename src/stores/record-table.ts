import { createAtom } from 'mobx';
import { listIds, type TableChanges } from '../domain/model/change-set';
import { RecordIndex } from './record-index';

/**
 * The observable copy of one table. Records are immutable and share one atom: an observable per
 * record would multiply the memory and load time of a long history.
 */
export class RecordTable<Row extends { id: string }> {
  private readonly atom = createAtom('RecordTable');
  private rowsById = new Map<string, Row>();
  private rowList: readonly Row[] | null = null;
  private readonly indexes: Pick<RecordIndex<unknown, Row>, 'replaceAll' | 'updateGroups'>[] = [];

  get all(): readonly Row[] {
    this.atom.reportObserved();
    this.rowList ??= [...this.rowsById.values()];
    return this.rowList;
  }

  findById(id: string): Row | undefined {
    this.atom.reportObserved();
    return this.rowsById.get(id);
  }

  /** Throws when the record has been deleted. */
  getById(id: string): Row {
    const row = this.findById(id);
    if (!row) throw new Error(`no record has id ${id}`);
    return row;
  }

  /** Call it while the table is empty. */
  createIndex<Key>(getKey: (row: Row) => Key): RecordIndex<Key, Row> {
    const index = new RecordIndex(getKey);
    this.indexes.push(index);
    return index;
  }

  replaceAll(rows: readonly Row[]): void {
    this.rowsById = new Map();
    for (const row of rows) this.rowsById.set(row.id, row);
    for (const index of this.indexes) index.replaceAll(rows);
    this.rowList = rows;
    this.atom.reportChanged();
  }

  applyChanges({ saved = [], deletedIds = [] }: TableChanges<Row>): void {
    const changedRows = [...this.findAll([...listIds(saved), ...deletedIds]), ...saved];
    for (const row of saved) this.rowsById.set(row.id, row);
    for (const id of deletedIds) this.rowsById.delete(id);
    for (const index of this.indexes) index.updateGroups(changedRows, this.rowsById);
    this.rowList = null;
    this.atom.reportChanged();
  }

  /** Returns the changes that would revert `changes`. Call it before applying them. */
  invertChanges({ saved = [], deletedIds = [] }: TableChanges<Row>): TableChanges<Row> {
    const savedIds = listIds(saved);
    return {
      saved: this.findAll([...savedIds, ...deletedIds]),
      deletedIds: savedIds.filter((id) => !this.rowsById.has(id)),
    };
  }

  private findAll(ids: readonly string[]): Row[] {
    return ids.flatMap((id) => this.rowsById.get(id) ?? []);
  }
}
