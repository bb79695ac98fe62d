import { addDays } from '../../src/domain/dates/local-date';
import { MAX_NOTE_LENGTH } from '../../src/domain/model/limits';
import { isPending } from '../../src/domain/model/session';
import { EventModel } from '../../src/stores/event-model';
import type { RootStore } from '../../src/stores/root-store';
import {
  buildBaselines,
  buildCheckInDraft,
  buildEventDraft,
  buildSessionDraft,
  TODAY,
} from '../support/builders';
import { openFullStores } from '../support/full-database';
import { buildLogFile, reviewFiles } from '../support/import-steps';

type Write = () => Promise<unknown>;

/** Runs the steps that precede a write, and returns the write. */
export type PrepareWrite = (stores: RootStore) => Write | Promise<Write>;

const TOMORROW = addDays(TODAY, 1);
/** Longer than a database page. */
const LONG_TEXT = 'x'.repeat(MAX_NOTE_LENGTH);
const LONG_NOTE = { date: TODAY, tag: null, text: LONG_TEXT };

/** Returns a database file with rows in every table, and a second event whose plan spans the first. */
export async function createStartingFile(): Promise<Uint8Array> {
  const { stores, connection, createEvent } = await openFullStores();
  await createEvent({ eventDate: addDays(TODAY, 9) }, false);
  // Each of these changes whether today's resting HR counts as raised.
  for (const dayCount of [-1, -2, -3]) {
    const date = addDays(TODAY, dayCount);
    await stores.checkIns.saveCheckIn(buildCheckInDraft({ date, restingHr: 38 }));
  }
  return connection.exportFile();
}

const getActiveEvent = ({ events }: RootStore) => events.groups.active;
const getLaterEvent = ({ events }: RootStore) => events.groups.upcoming[0];
const listPendingIds = (stores: RootStore) =>
  stores.events
    .listSessions(getActiveEvent(stores).id)
    .filter(isPending)
    .map(({ id }) => id);

const prepareAdviceResponse =
  (response: 'applied' | 'dismissed'): PrepareWrite =>
  (stores) =>
  () =>
    stores.advice.respondToAdvice(
      new EventModel(stores, getActiveEvent(stores)),
      'injury',
      response,
    );

/** The writes that need new pages, and so fail on a full disk. */
export const GROWING_WRITES: Record<string, PrepareWrite> = {
  'create an event': (stores) => () => stores.events.createEvent(buildEventDraft(), true),
  'move an event': (stores) => () => {
    const event = getActiveEvent(stores);
    const baselines = buildBaselines({ swim: 120, bike: 300 });
    const draft = buildEventDraft({ eventDate: addDays(TODAY, 20), baselines });
    return stores.events.updateEvent(event.id, draft, 'keepEdits');
  },
  'add a session': (stores) => () =>
    stores.sessions.addSession(
      getActiveEvent(stores).id,
      buildSessionDraft({ date: TOMORROW, description: LONG_TEXT }),
    ),
  'save a check-in': (stores) => () =>
    stores.checkIns.saveCheckIn(buildCheckInDraft({ date: addDays(TODAY, -1), note: LONG_TEXT })),
  'add a note': (stores) => () => stores.notes.addNote(null, LONG_NOTE),
  async import(stores) {
    // More rows than one statement holds.
    const rows = Array.from({ length: 201 }, (_, index) => `${addDays(TODAY, -index)},Run,25`);
    const { flow, review } = await reviewFiles(stores, buildLogFile(...rows, `${TODAY},Zork,9`));
    await review.chooseSport(['zork'], 'other');
    return () => flow.saveImport();
  },
  async restore(stores) {
    const tables = await stores.data.readSnapshot();
    const recoveryNotes = tables.recoveryNotes.map((note) => ({ ...note, ...LONG_NOTE }));
    const createdAt = stores.clock.getNow().toISOString();
    return () => stores.backup.restoreBackup({ createdAt, tables: { ...tables, recoveryNotes } });
  },
};

/** Every write of the stores. Each starts from `createStartingFile`. */
export const WRITES: Record<string, PrepareWrite> = {
  ...GROWING_WRITES,
  'regenerate a plan': (stores) => () => {
    const event = getLaterEvent(stores);
    return stores.events.updateEvent(event.id, { ...event, reductionPct: 30 }, 'replaceEdits');
  },
  'activate an event': (stores) => () => stores.events.activateEvent(getLaterEvent(stores).id),
  'review a race': (stores) => () =>
    stores.events.saveReview(getActiveEvent(stores).id, { resultText: null, raceRating: 'flat' }),
  'delete an event': (stores) => () => stores.events.deleteEvent(getActiveEvent(stores).id, false),
  'delete an event and keep its history': (stores) => () =>
    stores.events.deleteEvent(getActiveEvent(stores).id, true),
  'move a session': (stores) => () =>
    stores.sessions.editSession(listPendingIds(stores)[1], { date: TOMORROW }),
  'complete a session': (stores) => () =>
    stores.sessions.setStatus(listPendingIds(stores)[1], 'completed'),
  'duplicate a session': (stores) => () =>
    stores.sessions.duplicateSession(listPendingIds(stores)[0], TOMORROW),
  'delete a session': (stores) => () => stores.sessions.deleteSession(listPendingIds(stores)[1]),
  'log several sessions': (stores) => () =>
    stores.sessions.logSessions(
      getActiveEvent(stores).id,
      new Map(listPendingIds(stores).map((id, index) => [id, index ? 'completed' : 'skipped'])),
    ),
  'adjust the workload': (stores) => () =>
    stores.sessions.adjustWorkload(getActiveEvent(stores).id, {
      range: { startDate: TODAY, endDate: addDays(TODAY, 6) },
      changePct: -30,
      sport: null,
    }),
  'apply advice': prepareAdviceResponse('applied'),
  'dismiss advice': prepareAdviceResponse('dismissed'),
  'undo a move': (stores) =>
    stores.sessions.editSession(listPendingIds(stores)[1], { date: TOMORROW }),
  'delete a check-in': (stores) => () =>
    stores.checkIns.deleteCheckIn(stores.checkIns.byDate.get(addDays(TODAY, -1)).id),
  'edit a note': (stores) => () =>
    stores.notes.editNote(stores.data.tables.recoveryNotes.all[0].id, LONG_NOTE),
  'delete a note': (stores) => () =>
    stores.notes.deleteNote(stores.data.tables.recoveryNotes.all[0].id),
  'change a setting': (stores) => () => stores.settings.updateSettings({ weekStart: 'sun' }),
  'record a backup': (stores) => () => stores.backup.shareBackup(async () => true),
  'undo an import': (stores) => () => stores.imports.undoImport(stores.imports.recentBatches[0].id),
  erase: (stores) => () => stores.settings.eraseAllData(),
};
