import assert from 'node:assert/strict';
import { strToU8 } from 'fflate';
import { computed } from 'mobx';
import { groupBy } from '../../src/domain/collections';
import { toLocalNoon } from '../../src/domain/dates/local-date';
import type { Snapshot } from '../../src/domain/model/change-set';
import { computeReadiness } from '../../src/domain/readiness/compute-readiness';
import { parseBackup, serializeBackup } from '../../src/formats/backup/backup-file';
import { readStoreRecords } from '../support/store-records';
import { readDerivedValues } from './derived-values';
import type { SimulatedApp } from './simulated-app';

// These use `assert`, because `expect` is too slow to run on every record after every action.

function assertOneActiveEvent({ events }: Snapshot) {
  assert.ok(events.filter(({ isActive }) => isActive).length <= 1, 'several events are active');
}

function assertNoOrphan({ connection }: SimulatedApp) {
  assert.deepEqual(connection.queryRows('pragma foreign_key_check'), []);
}

function assertRecoveryDaysAlone({ sessions }: Snapshot) {
  for (const [key, daySessions] of groupBy(sessions, ({ eventId, date }) => `${eventId} ${date}`)) {
    const hasRecovery = daySessions.some(({ kind }) => kind === 'recovery');
    assert.ok(!hasRecovery || daySessions.length === 1, `recovery day ${key} has another session`);
  }
}

function assertPlansStartByRaceDay({ events }: Snapshot) {
  for (const { id, planStartDate, eventDate } of events)
    assert.ok(planStartDate <= eventDate, `the plan of event ${id} starts after its eventDate`);
}

function assertReadinessCurrent({ checkIns }: Snapshot) {
  for (const checkIn of checkIns)
    assert.equal(checkIn.readinessComputed, computeReadiness(checkIn, checkIns));
}

function assertFiniteNumbers(values: unknown) {
  JSON.stringify(values, (key, value) => {
    assert.ok(typeof value !== 'number' || Number.isFinite(value), `${key} is not finite`);
    return value;
  });
}

async function assertEqualToFreshLoad(app: SimulatedApp, records: Snapshot) {
  const freshStores = await app.loadStores(() => toLocalNoon(app.stores.clock.today));
  assert.deepEqual(records, readStoreRecords(freshStores));
  const freshValues = computed(() => readDerivedValues(freshStores), { keepAlive: true });
  assert.deepEqual(app.derivedValues.get(), freshValues.get());
}

function assertBackupReadable({ now }: SimulatedApp, tables: Snapshot) {
  const text = serializeBackup({ createdAt: now.toISOString(), tables });
  assert.equal(parseBackup(strToU8(text)).tables.sessions.length, tables.sessions.length);
}

/** Checks what must hold after any action. `records` are those of `app.stores`. */
export async function assertInvariants(app: SimulatedApp, records: Snapshot) {
  assertOneActiveEvent(records);
  assertNoOrphan(app);
  assertRecoveryDaysAlone(records);
  assertPlansStartByRaceDay(records);
  assertReadinessCurrent(records);
  assertFiniteNumbers(app.derivedValues.get());
  assertBackupReadable(app, records);
  await assertEqualToFreshLoad(app, records);
}

/** Checks that no past, completed or skipped session was changed or removed, and no past one added. */
export function assertHistoryUnchanged(before: Snapshot, after: Snapshot, today: string) {
  const history = before.sessions.filter(
    ({ date, status }) => date < today || status !== 'planned',
  );
  const historyIds = new Set(history.map(({ id }) => id));
  assert.deepEqual(
    after.sessions.filter(({ id, date }) => date < today || historyIds.has(id)),
    history,
  );
}
