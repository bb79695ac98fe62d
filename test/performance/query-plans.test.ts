import type { MemoryConnection } from '../support/memory-connection';
import { ACTIONS, startRecordedStores, type Statement } from './recorded-stores';

/** The plan of a write includes the lookups of its foreign keys and cascades. */
function listScannedTables(connection: MemoryConnection, statements: Statement[]) {
  const tableNames = statements
    .filter(({ sql }) => /^(select|insert|update|delete) /.test(sql))
    .flatMap(({ sql, parameters }) => connection.queryRows(`explain query plan ${sql}`, parameters))
    .flatMap(({ detail }) => /^SCAN ([a-z]\w+)/.exec(detail)?.[1] ?? []);
  return [...new Set(tableNames)].sort();
}

test('finds the active plan and today’s check-in by index at start', async () => {
  const { connection, statements } = await startRecordedStores(1);

  expect(listScannedTables(connection, statements)).toEqual([
    'baselineVolumes',
    'events',
    'schemaVersions',
    'settings',
    'sqlite_master',
  ]);
});

test.each(Object.entries(ACTIONS))('%s scans no table', async (_, runAction) => {
  const { stores, connection, statements } = await startRecordedStores(1);
  await stores.data.loadHistory();
  statements.length = 0;

  await runAction(stores);

  expect(listScannedTables(connection, statements)).toEqual([]);
});
