import { sql } from 'kysely';
import { splitIntoChunks } from '../domain/collections';
import {
  TABLE_NAMES,
  type ChangeSet,
  type Records,
  type Snapshot,
  type TableName,
} from '../domain/model/change-set';
import { encodeRecords, type Database } from './schema';

/** Keeps each statement short, and far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;
const CHILD_FIRST_TABLE_NAMES = [...TABLE_NAMES].reverse();

/** Receives the number of rows of table `name` that the open transaction has saved so far. */
export type WriteProgressListener = (name: TableName, savedCount: number) => void;

async function upsertRecords<Name extends TableName>(
  database: Database,
  name: Name,
  records: readonly Records[Name][],
  onProgress?: WriteProgressListener,
): Promise<void> {
  const columns = Object.keys(records[0] ?? {}).filter((column) => column !== 'id');
  const assignments = Object.fromEntries(
    columns.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  let savedCount = 0;
  for (const chunk of splitIntoChunks(records, ROWS_PER_STATEMENT)) {
    await database
      .insertInto<TableName>(name)
      .values(encodeRecords<TableName>(name, chunk))
      .onConflict((conflict) => conflict.column('id').doUpdateSet(assignments))
      .execute();
    savedCount += chunk.length;
    onProgress?.(name, savedCount);
  }
}

async function deleteRecords(
  database: Database,
  name: TableName,
  ids: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    await database.deleteFrom(name).where('id', 'in', chunk).execute();
  }
}

/** Saves before it deletes, so that a row detached from a deleted parent escapes the cascade. */
export async function writeChanges(
  database: Database,
  changes: ChangeSet,
  onProgress?: WriteProgressListener,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    for (const name of TABLE_NAMES)
      await upsertRecords(transaction, name, changes[name]?.saved ?? [], onProgress);
    for (const name of CHILD_FIRST_TABLE_NAMES)
      await deleteRecords(transaction, name, changes[name]?.deletedIds ?? []);
  });
}

/**
 * Replaces all data in one transaction. Tables are dropped and recreated, because `secure_delete`
 * then zeroes every page, including the stale copies that deleting rows can leave in a live page.
 */
export async function replaceAllRecords(database: Database, snapshot: Snapshot): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { rows: definitions } = await sql<{ sql: string }>`
      select sql from sqlite_master
      where tbl_name in (${sql.join(TABLE_NAMES)}) and sql is not null
      order by type = 'index'`.execute(transaction);
    for (const name of CHILD_FIRST_TABLE_NAMES) await transaction.schema.dropTable(name).execute();
    for (const definition of definitions) await sql.raw(definition.sql).execute(transaction);
    for (const name of TABLE_NAMES) await upsertRecords(transaction, name, snapshot[name]);
  });
}
