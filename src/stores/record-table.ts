import { createAtom } from 'mobx';
import { listIds, type TableChanges } from '../domain/model/change-set';

/**
 * The observable copy of one table. Records are immutable and share one atom: an observable per
 * record would multiply the memory and load time of a long history.
 */
export class RecordTable<Row extends { id: string }> {
  private readonly atom = createAtom('RecordTable');
  private rowsById = new Map<string, Row>();
  private rowList: readonly Row[] | null = null;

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

  replaceAll(rows: readonly Row[]): void {
    this.rowsById = new Map();
    this.applyChanges({ saved: rows });
  }

  applyChanges({ saved = [], deletedIds = [] }: TableChanges<Row>): void {
    for (const row of saved) this.rowsById.set(row.id, row);
    for (const id of deletedIds) this.rowsById.delete(id);
    this.rowList = null;
    this.atom.reportChanged();
  }

  /** Returns the changes that would revert `changes`. Call it before applying them. */
  invertChanges({ saved = [], deletedIds = [] }: TableChanges<Row>): TableChanges<Row> {
    const savedIds = listIds(saved);
    return {
      saved: [...savedIds, ...deletedIds].flatMap((id) => this.rowsById.get(id) ?? []),
      deletedIds: savedIds.filter((id) => !this.rowsById.has(id)),
    };
  }
}
