import type { PickedFile } from '../../src/dependencies';
import type { ActivityFile } from '../../src/formats/parse-activity-file';
import { ImportFlow } from '../../src/stores/import-flow';
import type { RootStore } from '../../src/stores/root-store';
import { buildTextFile } from './activity-fixtures';
import type { MemoryConnection } from './memory-connection';

export function toPickedFile({ name, bytes }: ActivityFile): PickedFile {
  return { name, byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

/** Each row is `date,sport,minutes`, optionally followed by RPE, kilometres and a start time. */
export function buildLogFile(...rows: string[]): ActivityFile {
  return buildTextFile(
    ['Date,Sport,Duration (min),RPE,Distance (km),Start time', ...rows].join('\n'),
    'log.csv',
  );
}

export function createImportFlow(stores: RootStore, files: (ActivityFile | PickedFile)[]) {
  const dependencies = {
    pickFiles: jest.fn(async () =>
      files.map((file) => ('bytes' in file ? toPickedFile(file) : file)),
    ),
    deleteCachedFiles: jest.fn(async () => {}),
  };
  return { flow: new ImportFlow(stores, dependencies), dependencies };
}

export async function reviewFiles(stores: RootStore, ...files: (ActivityFile | PickedFile)[]) {
  const { flow } = createImportFlow(stores, files);
  await flow.chooseFiles();
  if (flow.stage.name !== 'review') throw new Error(`stage is ${flow.stage.name}, not review`);
  return { flow, review: flow.stage.review };
}

/** Imports `files` with the review's defaults, and returns the result. */
export async function importFiles(stores: RootStore, ...files: ActivityFile[]) {
  const { flow } = await reviewFiles(stores, ...files);
  await flow.saveImport();
  if (flow.stage.name !== 'done') throw new Error(`stage is ${flow.stage.name}, not done`);
  return flow.stage.result;
}

export function listCompletedSessions(stores: RootStore) {
  return stores.sessions.all.filter(({ status }) => status === 'completed');
}

/** Reads every row of every table that SQLite lists, apart from the migrator's own. */
export function readAllRows(connection: MemoryConnection) {
  const tables = connection.queryRows(
    "select name from sqlite_master where type = 'table' and name not like 'schemaVersion%'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, connection.queryRows(`select * from ${name} order by id`)]),
  );
}
