import { createAtom, type IAtom } from 'mobx';
import { groupBy } from '../domain/collections';
import { listIds } from '../domain/model/change-set';

/**
 * Groups a table's records by key. A write replaces only the groups that it touches, and notifies
 * only their observers, so its cost is independent of the table's size.
 */
export class RecordIndex<Key, Row extends { id: string }> {
  private groups = new Map<Key, readonly Row[]>();
  /** Holds an atom only for the keys that have been read. */
  private readonly atoms = new Map<Key, IAtom>();

  constructor(private readonly getKey: (row: Row) => Key) {}

  get(key: Key): readonly Row[] | undefined {
    const atom = this.atoms.get(key) ?? createAtom('RecordIndex');
    this.atoms.set(key, atom);
    atom.reportObserved();
    return this.groups.get(key);
  }

  replaceAll(rows: readonly Row[]): void {
    this.groups = groupBy(rows, this.getKey);
    for (const atom of this.atoms.values()) atom.reportChanged();
  }

  /** `changedRows` holds each changed record as it was and as it is. `rowsById` is up to date. */
  updateGroups(changedRows: readonly Row[], rowsById: ReadonlyMap<string, Row>): void {
    for (const [key, rows] of groupBy(changedRows, this.getKey)) {
      const ids = new Set(listIds([...(this.groups.get(key) ?? []), ...rows]));
      const currentRows = [...ids].flatMap((id) => rowsById.get(id) ?? []);
      this.groups.set(
        key,
        currentRows.filter((row) => this.getKey(row) === key),
      );
      this.atoms.get(key)?.reportChanged();
    }
  }
}
