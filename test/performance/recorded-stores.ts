import { generateHistory } from '../../dev/scenarios/generate-history';
import { addDays, toLocalNoon } from '../../src/domain/dates/local-date';
import { isPending } from '../../src/domain/model/session';
import { openStores, type RootStore } from '../../src/stores/root-store';
import { buildCheckInDraft, buildEventDraft, createSequentialId, TODAY } from '../support/builders';
import { openTestStores } from '../support/test-stores';

export interface Statement {
  sql: string;
  parameters: (string | number | null)[];
}

/** Starts the stores on `yearCount` years of stored data, and records every statement from then on. */
export async function startRecordedStores(yearCount: number) {
  const { stores: fillingStores, connection } = await openTestStores();
  await fillingStores.data.replaceAll(generateHistory(TODAY, yearCount));
  const statements: Statement[] = [];
  connection.onStatement = (sql, parameters) => statements.push({ sql, parameters } as Statement);
  const stores = await openStores(connection, {
    getNow: () => toLocalNoon(TODAY),
    createId: createSequentialId,
    deleteCachedFiles: async () => {},
  });
  return { stores, connection, statements };
}

function findPendingSession({ events }: RootStore) {
  return events.listSessions(events.activeEventId).find(isPending);
}

/** Each acts on the active event or on today. */
export const ACTIONS: Record<string, (stores: RootStore) => Promise<unknown>> = {
  'completing a session': (stores) =>
    stores.sessions.setStatus(findPendingSession(stores).id, 'completed'),
  'moving a session': (stores) =>
    stores.sessions.editSession(findPendingSession(stores).id, { date: addDays(TODAY, 3) }),
  'deleting a session': (stores) => stores.sessions.deleteSession(findPendingSession(stores).id),
  'undoing a completion': async (stores) =>
    (await stores.sessions.setStatus(findPendingSession(stores).id, 'completed'))(),
  'adjusting a week': ({ sessions, events }) =>
    sessions.adjustWorkload(events.activeEventId, {
      range: { startDate: TODAY, endDate: addDays(TODAY, 6) },
      changePct: -10,
      sport: null,
    }),
  'saving a check-in': ({ checkIns }) => checkIns.saveCheckIn(buildCheckInDraft()),
  'adding a note': ({ notes }) => notes.addNote(null, { date: TODAY, tag: null, text: 'Fine' }),
  'changing a setting': ({ settings }) => settings.updateSettings({ distanceUnit: 'mi' }),
  'creating an event': ({ events }) => events.createEvent(buildEventDraft(), true),
  'regenerating a plan': ({ events }) =>
    events.updateEvent(events.activeEventId, events.getEvent(events.activeEventId), 'keepEdits'),
  'deleting an event': ({ events }) => events.deleteEvent(events.activeEventId, true),
};
