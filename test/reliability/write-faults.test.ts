import { sql } from 'kysely';
import { prepareDatabase } from '../../src/database/prepare-database';
import { toLocalNoon } from '../../src/domain/dates/local-date';
import { RootStore } from '../../src/stores/root-store';
import { TODAY } from '../support/builders';
import { readAllRows } from '../support/import-steps';
import { openMemoryConnection } from '../support/memory-connection';
import { FAULT_MESSAGE, FAULT_MODES, runWithFault } from '../support/sql-faults';
import { readStoreRecords } from '../support/store-records';
import { createStartingFile, GROWING_WRITES, WRITES, type PrepareWrite } from './store-writes';

let startingFile: Uint8Array;

beforeAll(async () => {
  startingFile = await createStartingFile();
});

/** Opens a copy of the starting file, with only the start records loaded. */
async function openCopy() {
  const connection = await openMemoryConnection(startingFile.slice());
  const database = await prepareDatabase(connection);
  const ids = { count: 0 };
  const stores = new RootStore(database, {
    getNow: () => toLocalNoon(TODAY),
    createId: () => `new-${(ids.count += 1)}`,
    deleteCachedFiles: async () => {},
  });
  await stores.data.loadStartRecords();

  /** Serialized, because comparing text is much faster than `toEqual`. */
  async function readState() {
    // Like any query of the app, this one first completes a failed rollback.
    await sql`select 1`.execute(database);
    return JSON.stringify([readAllRows(connection), readStoreRecords(stores)], null, 1);
  }
  return { connection, stores, ids, readState };
}

/** Every attempt at `runWrite` creates the same ids, so that the results can be compared. */
async function openWrite(prepareWrite: PrepareWrite) {
  const copy = await openCopy();
  await copy.stores.data.loadHistory();
  const runPreparedWrite = await prepareWrite(copy.stores);
  const idCount = copy.ids.count;
  function runWrite() {
    copy.ids.count = idCount;
    return runPreparedWrite();
  }
  return { ...copy, runWrite, initialState: await copy.readState() };
}

async function readStateWithoutFault(prepareWrite: PrepareWrite) {
  const { runWrite, readState, initialState } = await openWrite(prepareWrite);
  await runWrite();
  const state = await readState();
  if (state === initialState) throw new Error('the write under test changes nothing');
  return state;
}

describe.each(Object.entries(WRITES))('%s', (_, prepareWrite) => {
  let expectedState: string;

  beforeAll(async () => {
    expectedState = await readStateWithoutFault(prepareWrite);
  });

  test.each(FAULT_MODES)('is all or nothing when any statement fails and %s', async (mode) => {
    const { connection, runWrite, readState, initialState } = await openWrite(prepareWrite);

    for (let statementIndex = 0; ; statementIndex += 1) {
      const error = await runWithFault(connection, { statementIndex, mode }, runWrite);
      if (error === null) break;
      expect(String(error)).toContain(FAULT_MESSAGE);
      expect(await readState()).toBe(initialState);
    }

    expect(await readState()).toBe(expectedState);
  });
});

describe.each(Object.entries(GROWING_WRITES))('%s', (_, prepareWrite) => {
  test('is all or nothing wherever the disk becomes full', async () => {
    const { connection, runWrite, readState, initialState } = await openWrite(prepareWrite);
    const [{ page_count: initialPageCount }] = connection.queryRows('pragma page_count');
    const errors: string[] = [];

    for (let sparePageCount = 0; ; sparePageCount = 2 * sparePageCount + 1) {
      connection.queryRows(`pragma max_page_count = ${Number(initialPageCount) + sparePageCount}`);
      const error = await runWrite().then(() => null, String);
      if (error === null) break;
      expect(error).toContain('database or disk is full');
      expect(await readState()).toBe(initialState);
      errors.push(error);
    }

    expect(errors).not.toEqual([]);
    expect(await readState()).toBe(await readStateWithoutFault(prepareWrite));
  });
});

describe('after a failed rollback', () => {
  const changeSetting = WRITES['change a setting'];

  async function failEventDeletion() {
    const context = await openWrite(changeSetting);
    const deleteEvent = await WRITES['delete an event'](context.stores);
    const fault = { statementIndex: 3, mode: 'rollback fails' } as const;
    expect(await runWithFault(context.connection, fault, deleteEvent)).not.toBeNull();
    return context;
  }

  test('the next write commits nothing of the failed one', async () => {
    const { runWrite, readState } = await failEventDeletion();

    await runWrite();

    expect(await readState()).toBe(await readStateWithoutFault(changeSetting));
  });

  test('no statement runs while the rollback still fails', async () => {
    const { connection, runWrite } = await failEventDeletion();
    connection.onStatement = jest.fn(() => {
      throw new Error(FAULT_MESSAGE);
    });

    await expect(runWrite()).rejects.toThrow(FAULT_MESSAGE);
    await expect(runWrite()).rejects.toThrow(FAULT_MESSAGE);

    expect(jest.mocked(connection.onStatement).mock.calls.map(([text]) => text)).toEqual([
      'rollback',
      'rollback',
    ]);
  });
});

test('a write retried after the history failed to load sees the whole history', async () => {
  const prepareWrite = WRITES['delete an event and keep its history'];
  const { connection, stores, readState } = await openCopy();
  const runPreparedWrite = await prepareWrite(stores);
  const fault = { statementIndex: 1, mode: 'rollback succeeds' } as const;
  expect(await runWithFault(connection, fault, runPreparedWrite)).not.toBeNull();

  await runPreparedWrite();

  expect(await readState()).toBe(await readStateWithoutFault(prepareWrite));
});
