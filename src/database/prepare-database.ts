import { Kysely, sql } from 'kysely';
import { createDialect, type SqliteConnection } from './dialect';
import { migrateDatabase } from './migrate';
import type { Database } from './schema';

export async function prepareDatabase(connection: SqliteConnection): Promise<Database> {
  const database: Database = new Kysely({ dialect: createDialect(connection) });
  // Deleted content is overwritten with zeros, and no journal outlives its transaction.
  await sql`pragma secure_delete = on`.execute(database);
  await sql`pragma journal_mode = delete`.execute(database);
  await migrateDatabase(database);
  await sql`pragma foreign_keys = on`.execute(database);
  return database;
}
