import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { MigrationError, NewerDatabaseError } from './database-failure';
import { createTables } from './migrations/0001-create-tables';
import type { Database } from './schema';

type MigrationStep = (database: Kysely<unknown>) => Promise<void>;

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, MigrationStep> = {
  '0001-create-tables': createTables,
};

const VERSION_TABLE = 'schemaVersions';

async function listAppliedMigrations(database: Database): Promise<string[]> {
  const tables = await sql`select 1 from sqlite_master where name = ${VERSION_TABLE}`.execute(
    database,
  );
  if (tables.rows.length === 0) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(VERSION_TABLE)}`.execute(database);
  return rows.map(({ name }) => name);
}

function addForeignKeyCheck(runStep: MigrationStep): Migration {
  return {
    async up(transaction: Kysely<unknown>) {
      await runStep(transaction);
      const { rows } = await sql`pragma foreign_key_check`.execute(transaction);
      if (rows.length > 0)
        throw new Error(`migration leaves ${rows.length} foreign key violations`);
    },
  };
}

/** Applies all pending `migrations` in one transaction. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const unknownName = appliedNames.find((name) => !(name in migrations));
  if (unknownName !== undefined) throw new NewerDatabaseError(unknownName);
  if (appliedNames.length === Object.keys(migrations).length) return;

  // Rebuilding a table would cascade into its children, and a transaction ignores this pragma.
  await sql`pragma foreign_keys = off`.execute(database);
  const checkedMigrations = Object.fromEntries(
    Object.entries(migrations).map(([name, runStep]) => [name, addForeignKeyCheck(runStep)]),
  );
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(checkedMigrations) },
    migrationTableName: VERSION_TABLE,
    migrationLockTableName: 'schemaVersionLock',
  }).migrateToLatest();
  if (error) throw new MigrationError(error);
}
