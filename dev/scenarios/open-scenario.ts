import type { SqliteConnection } from '../../src/database/dialect';
import type { Dependencies } from '../../src/dependencies';
import { toLocalDate } from '../../src/domain/dates/local-date';
import { openStores, type StoreDependencies } from '../../src/stores/root-store';
import { ScenarioAthlete } from './scenario-athlete';
import { TRAINING_SCENARIOS } from './training-scenarios';

interface FaultScenario {
  /** The training scenario that fills the database first, if any. */
  baseName?: string;
  /** Runs once, before the app opens the database. */
  setupSql?: string;
  /** The first statement that matches `pattern` fails with `message`. A retry succeeds. */
  failure?: { pattern: RegExp; message: string };
}

const FAULT_SCENARIOS: Record<string, FaultScenario> = {
  'migration-failure': { failure: { pattern: /create table sessions/, message: 'disk I/O error' } },
  'newer-database': {
    baseName: 'empty',
    setupSql: "insert into schemaVersions values ('9999-future', '2099-01-01')",
  },
  'corrupt-database': {
    failure: { pattern: /sqlite_master/, message: 'database disk image is malformed' },
  },
  'locked-database': { failure: { pattern: /sqlite_master/, message: 'database is locked' } },
  'full-database': { failure: { pattern: /create table/, message: 'database or disk is full' } },
  'write-failure': {
    baseName: 'one-event',
    failure: { pattern: /^commit/, message: 'database or disk is full' },
  },
  'render-error': { baseName: 'one-event', setupSql: 'update events set sports = \'["unknown"]\'' },
};

/** Fills `connection` with the training scenario `name`, through the real store actions. */
export async function buildScenario(
  name: string,
  connection: SqliteConnection,
  dependencies: StoreDependencies,
): Promise<void> {
  const runScenario = TRAINING_SCENARIOS[name];
  if (!runScenario) {
    throw new Error(
      `unknown scenario ${name}; expected one of ${Object.keys({ ...TRAINING_SCENARIOS, ...FAULT_SCENARIOS }).join(', ')}`,
    );
  }
  const clock = { now: dependencies.getNow() };
  const stores = await openStores(connection, { ...dependencies, getNow: () => clock.now });
  await runScenario(new ScenarioAthlete(stores, clock, toLocalDate(clock.now)));
}

export function createScenarioOpener(
  name: string,
  openMemoryDatabase: () => Promise<SqliteConnection>,
  dependencies: StoreDependencies,
): Pick<Dependencies, 'openDatabase' | 'deleteDatabase'> {
  const { baseName, setupSql, failure }: FaultScenario = FAULT_SCENARIOS[name] ?? {
    baseName: name,
  };
  let pendingFailure = failure;
  let connectionPromise: Promise<SqliteConnection> | undefined;

  async function createConnection(): Promise<SqliteConnection> {
    const connection = await openMemoryDatabase();
    if (baseName !== undefined) await buildScenario(baseName, connection, dependencies);
    if (setupSql !== undefined) await connection.getAllAsync(setupSql, []);
    return {
      getAllAsync(sql, parameters) {
        if (!pendingFailure?.pattern.test(sql)) return connection.getAllAsync(sql, parameters);
        const error = new Error(pendingFailure.message);
        pendingFailure = undefined;
        return Promise.reject(error);
      },
      // Closing an in-memory database would discard it, where a file would persist.
      closeAsync: () => Promise.resolve(),
    };
  }

  return {
    openDatabase: () => (connectionPromise ??= createConnection()),
    deleteDatabase() {
      connectionPromise = openMemoryDatabase();
      return Promise.resolve();
    },
  };
}
