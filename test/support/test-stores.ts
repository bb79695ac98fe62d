import { toLocalNoon } from '../../src/domain/dates/local-date';
import { EventModel } from '../../src/stores/event-model';
import { openStores } from '../../src/stores/root-store';
import { buildEventDraft, createSequentialId, TODAY } from './builders';
import { openMemoryConnection, type MemoryConnection } from './memory-connection';

/** Opens the real stores, with the history loaded, on in-memory SQLite and a settable clock. */
export async function openTestStores({
  today = TODAY,
  connection,
}: { today?: string; connection?: MemoryConnection } = {}) {
  const sqlite = connection ?? (await openMemoryConnection());
  let now = toLocalNoon(today);
  const dependencies = {
    getNow: () => now,
    createId: createSequentialId,
    deleteCachedFiles: jest.fn(async () => {}),
  };
  const stores = await openStores(sqlite, dependencies);
  await stores.data.loadHistory();

  function setNow(instant: Date) {
    now = instant;
    stores.clock.refreshToday();
  }

  return {
    stores,
    connection: sqlite,
    dependencies,
    setNow,
    setToday: (date: string) => setNow(toLocalNoon(date)),
    /** Creates an event, active by default, and returns its model. */
    async createEvent(overrides = {}, isActive = true) {
      const eventId = await stores.events.createEvent(buildEventDraft(overrides), isActive);
      return new EventModel(stores, stores.events.getEvent(eventId));
    },
  };
}
