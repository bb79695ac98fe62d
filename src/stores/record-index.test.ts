import * as fc from 'fast-check';
import { autorun, computed, observable, runInAction } from 'mobx';
import { RecordTable } from './record-table';

interface Row {
  id: string;
  key: number;
}

function createIndexedTable(rows: Row[] = []) {
  const table = new RecordTable<Row>();
  const index = table.createIndex(({ key }) => key);
  table.replaceAll(rows);
  return { table, index };
}

function observeGroup(index: ReturnType<typeof createIndexedTable>['index'], key: number) {
  const listener = jest.fn();
  autorun(() => listener(index.get(key)));
  listener.mockClear();
  return listener;
}

test('holds each record under its current key after any changes', () => {
  const id = fc.constantFrom('a', 'b', 'c', 'd');
  const changes = fc.record({
    saved: fc.array(fc.record({ id, key: fc.nat(2) })),
    deletedIds: fc.array(id, { maxLength: 2 }),
  });
  fc.assert(
    fc.property(fc.array(changes), (changesList) => {
      const { table, index } = createIndexedTable();
      for (const entry of changesList) table.applyChanges(entry);

      for (const key of [0, 1, 2]) {
        const expectedRows = table.all.filter((row) => row.key === key);
        expect(index.get(key) ?? []).toHaveLength(expectedRows.length);
        expect(index.get(key) ?? []).toEqual(expect.arrayContaining(expectedRows));
      }
    }),
  );
});

test('notifies only the groups that a moved record leaves and joins', () => {
  const { table, index } = createIndexedTable([{ id: 'a', key: 0 }]);
  const listeners = [0, 1, 2].map((key) => observeGroup(index, key));

  runInAction(() => table.applyChanges({ saved: [{ id: 'a', key: 1 }] }));

  expect(listeners.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 0]);
});

test('notifies a computed value that has switched to another key', () => {
  const { table, index } = createIndexedTable();
  const key = observable.box(0);
  const rowCount = computed(() => index.get(key.get())?.length ?? 0);
  autorun(() => rowCount.get());
  runInAction(() => key.set(1));

  runInAction(() => table.applyChanges({ saved: [{ id: 'a', key: 1 }] }));

  expect(rowCount.get()).toBe(1);
});

test('notifies an observed group when the table is replaced', () => {
  const { table, index } = createIndexedTable();
  const listener = observeGroup(index, 0);

  runInAction(() => table.replaceAll([{ id: 'a', key: 0 }]));

  expect(listener).toHaveBeenCalledWith([{ id: 'a', key: 0 }]);
});
