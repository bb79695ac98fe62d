import { buildScenario } from '../../dev/scenarios/open-scenario';
import { buildTextFile } from '../../test/support/activity-fixtures';
import { openFullStores } from '../../test/support/full-database';
import {
  listCompletedSessions,
  readAllRows,
  reviewFiles,
  toPickedFile,
} from '../../test/support/import-steps';
import { openTestStores } from '../../test/support/test-stores';
import { MAX_BACKUP_BYTES } from '../formats/backup/backup-file';

async function createBackupFile(stores) {
  const shareFile = jest.fn(async () => true);
  await stores.backup.shareBackup(shareFile);
  return toPickedFile(buildTextFile(shareFile.mock.calls[0][0].content));
}

async function restoreFile(stores, file) {
  await stores.backup.restoreBackup(await stores.backup.readBackup(file));
}

test('restores every column of every table in the schema, over other data', async () => {
  const source = await openFullStores();
  const file = await createBackupFile(source.stores);
  const rowsByTable = readAllRows(source.connection);
  const target = await openTestStores();
  await target.createEvent();

  await restoreFile(target.stores, file);

  // A new table or column fails here until `openFullStores` gives it a value.
  const emptyColumns = Object.entries(rowsByTable).flatMap(([table, rows]) =>
    source.connection
      .queryRows(`pragma table_info(${table})`)
      .filter(({ name }) => rows.every((row) => row[name] === null))
      .map(({ name }) => `${table}.${name}`),
  );
  expect(emptyColumns).toEqual([]);
  expect(readAllRows(target.connection)).toEqual(rowsByTable);
  expect(await target.stores.data.readSnapshot()).toEqual(await source.stores.data.readSnapshot());
});

test.each(['empty', 'mid-taper', 'mixed-week', 'done', 'long-name', 'ten-years'])(
  'accepts its own backup of the %s scenario',
  async (scenario) => {
    const { connection, dependencies } = await openTestStores();
    await buildScenario(scenario, connection, dependencies);
    const { stores } = await openTestStores({ connection });

    const { tables } = await stores.backup.readBackup(await createBackupFile(stores));

    expect(tables.sessions).toEqual(stores.sessions.all);
  },
);

test('can undo an import that a restore brought back', async () => {
  const file = await createBackupFile((await openFullStores()).stores);
  const { stores } = await openTestStores();
  await restoreFile(stores, file);

  await stores.imports.undoImport(stores.imports.recentBatches[0].id);

  expect(listCompletedSessions(stores)).toEqual([]);
});

test('records no backup when sharing fails', async () => {
  const { stores } = await openTestStores();

  await expect(stores.backup.shareBackup(() => Promise.reject(new Error()))).rejects.toThrow();

  expect(stores.settings.current.lastBackupAt).toBeNull();
});

test('refuses an oversize backup without reading it', async () => {
  const { stores } = await openTestStores();
  const file = { name: 'video.mov', byteCount: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

  await expect(stores.backup.readBackup(file)).rejects.toMatchObject({ refusal: 'tooLarge' });

  expect(file.readBytes).not.toHaveBeenCalled();
});

describe('the sessions file', () => {
  async function exportSessions() {
    const { stores } = await openFullStores();
    await stores.sessions.setStatus(
      stores.sessions.all.find(({ status, kind }) => status === 'planned' && kind === 'run').id,
      'completed',
    );
    return { stores, file: buildTextFile((await stores.backup.createSessionsFile()).content) };
  }

  test('imports into an empty app with the same loads and no question', async () => {
    const source = await exportSessions();
    const { stores } = await openTestStores();
    const { flow, review } = await reviewFiles(stores, source.file);

    await flow.saveImport();

    expect(review.hasOpenQuestion).toBe(false);
    expect(stores.fitness.log.dailyLoads).toEqual(source.stores.fitness.log.dailyLoads);
  });

  test('changes nothing in the app that wrote it', async () => {
    const { stores, file } = await exportSessions();

    const { review } = await reviewFiles(stores, file);

    expect(review.summary).toMatchObject({ importedCount: 0, enrichedCount: 0, duplicateCount: 3 });
  });
});
