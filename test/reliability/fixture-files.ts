import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { addDays } from '../../src/domain/dates/local-date';
import { createEmptySnapshot } from '../../src/domain/model/change-set';
import { isPending } from '../../src/domain/model/session';
import { parseBackup, serializeBackup } from '../../src/formats/backup/backup-file';
import type { RootStore } from '../../src/stores/root-store';
import { buildBaselines, buildCheckInDraft, TODAY } from '../support/builders';
import { openFullStores } from '../support/full-database';
import { openMemoryConnection } from '../support/memory-connection';
import { readStoreRecords } from '../support/store-records';
import { openTestStores } from '../support/test-stores';
import { readDerivedValues } from './derived-values';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

const getPath = (name: string) => path.join(FIXTURE_DIRECTORY, name);
const getExpectedPath = (name: string) => getPath(`${path.parse(name).name}.expected.json`);

export function listFixtureNames(): string[] {
  return readdirSync(FIXTURE_DIRECTORY).filter((name) =>
    /^(database-v\d+\.sqlite|backup-v\d+\.json)$/.test(name),
  );
}

/** Names a fixture for each migration and for each backup version, oldest first. */
export async function listRequiredNames() {
  const { connection } = await openTestStores();
  const migrationCount = connection.queryRows('select name from schemaVersions').length;
  const { version } = JSON.parse(serializeBackup({ createdAt: '', tables: createEmptySnapshot() }));
  const listVersions = (length: number) => Array.from({ length }, (_, index) => index + 1);
  return {
    databases: listVersions(migrationCount).map((number) => `database-v${number}.sqlite`),
    backups: listVersions(version).map((number) => `backup-v${number}.json`),
  };
}

/** Migrates a copy of a database fixture, or restores a backup fixture. */
export async function openFixture(name: string, today: string) {
  const bytes = new Uint8Array(readFileSync(getPath(name)));
  if (name.endsWith('.sqlite'))
    return openTestStores({ today, connection: await openMemoryConnection(bytes) });
  const { stores, connection } = await openTestStores({ today });
  await stores.backup.restoreBackup(parseBackup(bytes));
  return openTestStores({ today, connection });
}

export function readExpectedValues(name: string) {
  return JSON.parse(readFileSync(getExpectedPath(name), 'utf8'));
}

/** Rounds to 6 decimals, so that reordering floating-point operations breaks no fixture. */
export function readRoundedValues(stores: RootStore) {
  return JSON.parse(JSON.stringify(readDerivedValues(stores)), (_, value) =>
    typeof value === 'number' ? Number(value.toFixed(6)) + 0 : value,
  );
}

/** Adds a finished, logged and reviewed race, so that every derived value has data to rest on. */
async function openFixtureSource() {
  const context = await openFullStores();
  const { stores, setToday } = context;
  setToday(addDays(TODAY, -9));
  const { event, sessions } = await context.createEvent(
    {
      name: 'Spring Duathlon',
      eventDate: addDays(TODAY, -2),
      baselines: buildBaselines({ bike: 180, run: 120 }),
      taperDays: 5,
      taperShape: 'exponential',
    },
    false,
  );
  const range = { startDate: event.planStartDate, endDate: event.eventDate };
  await stores.sessions.adjustWorkload(event.id, { range, changePct: -10, sport: 'bike' });
  setToday(event.eventDate);
  const statuses = sessions
    .filter(isPending)
    .map(({ id }, index) => [id, index === 1 ? 'skipped' : 'completed'] as const);
  await stores.sessions.logSessions(event.id, new Map(statuses));
  setToday(TODAY);
  await stores.events.saveReview(event.id, { resultText: '1:12:30', raceRating: 'best' });
  for (const dayCount of [1, 2, 3]) {
    const date = addDays(TODAY, -dayCount);
    await stores.checkIns.saveCheckIn(
      buildCheckInDraft({ date, restingHr: 38, mood: dayCount + 2, isIll: dayCount === 3 }),
    );
  }
  return context;
}

/** Writes the missing fixtures of the current versions, and their expected values. It overwrites nothing. */
export async function writeMissingFixtures(): Promise<void> {
  const { databases, backups } = await listRequiredNames();
  const { stores, connection } = await openFixtureSource();
  let backupText = '';
  await stores.backup.shareBackup(async ({ content }) => Boolean((backupText = content)));
  const contentsByName = {
    [databases.at(-1)]: connection.exportFile(),
    [backups.at(-1)]: backupText,
  };

  for (const [name, content] of Object.entries(contentsByName)) {
    if (!existsSync(getPath(name))) writeFileSync(getPath(name), content);
    if (existsSync(getExpectedPath(name))) continue;
    const fixture = await openFixture(name, TODAY);
    const expected = {
      today: TODAY,
      records: readStoreRecords(fixture.stores),
      derivedValues: readRoundedValues(fixture.stores),
    };
    writeFileSync(getExpectedPath(name), `${JSON.stringify(expected, null, 2)}\n`);
  }
}
