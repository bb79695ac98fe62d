import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { addDays } from '../../src/domain/dates/local-date';
import { listOtherRaceDates } from '../../src/domain/events/resolve-event';
import { createCheckInSchema, createCheckInValues } from '../../src/domain/input/check-in-form';
import { createEventSchemas } from '../../src/domain/input/event-form';
import { toEventValues } from '../../src/domain/input/event-form-values';
import { noteSchema } from '../../src/domain/input/note-form';
import { createSessionSchema, toSessionValues } from '../../src/domain/input/session-form';
import { isEventDone, RACE_RATINGS, TAPER_SHAPES } from '../../src/domain/model/event';
import { NOTE_TAGS } from '../../src/domain/model/recovery-note';
import { isPending, SESSION_STATUSES, type Session } from '../../src/domain/model/session';
import { SESSION_KINDS, SPORTS } from '../../src/domain/model/sport';
import { compareSessions } from '../../src/domain/sessions/session-state';
import { EventModel } from '../../src/stores/event-model';
import { buildTextFile } from '../support/activity-fixtures';
import { buildBaselines, buildEventDraft, buildSessionDraft } from '../support/builders';
import { buildLogFile, reviewFiles, toPickedFile } from '../support/import-steps';
import { readStoreRecords } from '../support/store-records';
import type { SimulatedApp } from './simulated-app';

/** Returned by an action that the screens would not offer or accept in the current state. */
export const UNAVAILABLE = Symbol('unavailable');

interface Action<Input> {
  weight: number;
  input: { [Name in keyof Input]: fc.Arbitrary<Input[Name]> };
  /** May resolve to an `Undo`. */
  run: (app: SimulatedApp, input: Input) => Promise<unknown>;
  /** The action must leave past, completed and skipped sessions as they are. */
  isPlanChange?: boolean;
}

const MAX_EVENT_COUNT = 3;
const MILLISECONDS_PER_HOUR = 3_600_000;
const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

const defineAction = <Input>(action: Action<Input>) => action;
const createInteger = (min: number, max: number) => fc.integer({ min, max });
const createOptional = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 2 });

const index = fc.nat(999);
const dayOffset = createInteger(-4, 8);
const text = fc.constantFrom(null, null, 'true', '007', ' two\nlines 🏃 ', '{"a":1}');
const planFields = {
  baselines: fc
    .dictionary(fc.constantFrom(...SPORTS), fc.constantFrom(15, 200, 300), {
      minKeys: 1,
      maxKeys: 2,
    })
    .map(buildBaselines),
  taperDays: createInteger(3, 21),
  reductionPct: createInteger(10, 80),
  buildWeeks: createInteger(0, 1),
  shouldIncludeBaseDays: fc.boolean(),
  taperShape: fc.constantFrom(...TAPER_SHAPES),
  recoveryWeekday: fc.constantFrom(0, 4),
};
const sessionFields = {
  kind: fc.constantFrom(...SESSION_KINDS),
  status: fc.constantFrom(...SESSION_STATUSES),
  plannedMinutes: createInteger(1, 600),
  actualMinutes: createOptional(createInteger(1, 200)),
  actualRpe: createOptional(createInteger(1, 10)),
  distanceMeters: createOptional(createInteger(0, 50_000)),
  description: text,
};

function pickItem<Item>(items: readonly Item[], itemIndex: number): Item | undefined {
  return items[itemIndex % items.length];
}

const getDate = (app: SimulatedApp, dayCount: number) => addDays(app.stores.clock.today, dayCount);

function pickUpcomingEvent({ stores }: SimulatedApp, eventIndex: number) {
  const events = stores.events.all.filter((event) => !isEventDone(event, stores.clock.today));
  return pickItem(events, eventIndex);
}

/** Picks near today, where actions meet each other and the clock. */
function pickSession(app: SimulatedApp, sessionIndex: number, isIncluded = (_: Session) => true) {
  const { sessions, clock } = app.stores;
  const candidates = sessions
    .listInRange({ startDate: getDate(app, -3), endDate: getDate(app, 5) })
    .filter((session) => !sessions.isReadOnly(session, clock.today) && isIncluded(session));
  return pickItem(candidates.sort(compareSessions), sessionIndex);
}

/** Returns the draft that the event editor would submit, or undefined when it shows an error. */
function parseEventForm({ stores }: SimulatedApp, draft, storedEvent?) {
  return createEventSchemas({
    today: stores.clock.today,
    otherRaceDates: listOtherRaceDates(stores.events.all, storedEvent?.id),
    storedDate: storedEvent?.eventDate ?? null,
  }).event.safeParse(toEventValues(draft)).data;
}

/** Returns the draft that the session editor would submit, or undefined when it shows an error. */
function parseSessionForm({ stores }: SimulatedApp, draft, event, session: Session | null) {
  const { distanceUnit } = stores.settings.current;
  return createSessionSchema({
    today: stores.clock.today,
    eventDate: event?.eventDate ?? null,
    distanceUnit,
    session,
    hasOtherTraining: (date) =>
      (stores.sessions.byDate.get(date) ?? []).some(
        ({ id, eventId, kind }) =>
          eventId === event?.id && id !== session?.id && kind !== 'recovery',
      ),
  }).safeParse(toSessionValues(draft, distanceUnit)).data;
}

const EVENT_ACTIONS = {
  createEvent: defineAction({
    weight: 8,
    isPlanChange: true,
    input: { ...planFields, raceDay: createInteger(0, 16), isActive: fc.boolean(), notes: text },
    async run(app, { raceDay, isActive, ...fields }) {
      const { events } = app.stores;
      if (events.all.length >= MAX_EVENT_COUNT) return UNAVAILABLE;
      const eventDate = getDate(app, raceDay);
      const draft = parseEventForm(app, buildEventDraft({ ...fields, eventDate }));
      if (!draft) return UNAVAILABLE;
      await events.createEvent(draft, isActive || !pickUpcomingEvent(app, 0));
    },
  }),
  updateEvent: defineAction({
    weight: 10,
    isPlanChange: true,
    input: {
      index,
      fields: fc.record(planFields, { requiredKeys: [] }),
      raceDay: createOptional(createInteger(0, 16)),
      mode: fc.constantFrom('none', 'keepEdits', 'replaceEdits', 'restart'),
    },
    async run(app, { index, fields, raceDay, mode }) {
      const event = pickItem(app.stores.events.all, index);
      if (!event) return UNAVAILABLE;
      const eventDate = raceDay === null ? event.eventDate : getDate(app, raceDay);
      const draft = parseEventForm(app, { ...event, ...fields, eventDate }, event);
      return draft ? app.stores.events.updateEvent(event.id, draft, mode) : UNAVAILABLE;
    },
  }),
  activateEvent: defineAction({
    weight: 3,
    isPlanChange: true,
    input: { index },
    async run(app, { index }) {
      const event = pickUpcomingEvent(app, index);
      return event ? app.stores.events.activateEvent(event.id) : UNAVAILABLE;
    },
  }),
  saveReview: defineAction({
    weight: 2,
    input: { index, resultText: text, raceRating: fc.constantFrom(null, ...RACE_RATINGS) },
    async run({ stores: { events, clock } }, { index, ...review }) {
      const raced = events.all.filter(({ eventDate }) => eventDate <= clock.today);
      const event = pickItem(raced, index);
      return event ? events.saveReview(event.id, review) : UNAVAILABLE;
    },
  }),
  deleteEvent: defineAction({
    weight: 2,
    input: { index, shouldKeepHistory: fc.boolean() },
    async run({ stores: { events } }, { index, shouldKeepHistory }) {
      const event = pickItem(events.all, index);
      return event ? events.deleteEvent(event.id, shouldKeepHistory) : UNAVAILABLE;
    },
  }),
};

const SESSION_ACTIONS = {
  addSession: defineAction({
    weight: 6,
    input: { ...sessionFields, index: fc.option(index), dayOffset, hasPlan: fc.boolean() },
    async run(app, { index, dayOffset, hasPlan, ...fields }) {
      const event = index === null ? undefined : pickUpcomingEvent(app, index);
      const isPlanned = hasPlan && event !== undefined;
      if (!isPlanned && fields.kind === 'recovery') return UNAVAILABLE;
      const values = buildSessionDraft({
        ...fields,
        ...(isPlanned ? {} : { plannedMinutes: null, actualMinutes: 50, actualRpe: 4 }),
        date: getDate(app, dayOffset),
      });
      const draft = parseSessionForm(app, values, event, null);
      return draft ? app.stores.sessions.addSession(event?.id ?? null, draft) : UNAVAILABLE;
    },
  }),
  editSession: defineAction({
    weight: 12,
    input: {
      index,
      fields: fc.record(sessionFields, { requiredKeys: [] }),
      dayOffset: createOptional(dayOffset),
    },
    async run(app, { index, fields, dayOffset }) {
      const session = pickSession(app, index);
      if (!session) return UNAVAILABLE;
      const date = dayOffset === null ? session.date : getDate(app, dayOffset);
      const values = { ...session, ...fields, date };
      if (session.kind === 'recovery') values.plannedRpe = 4;
      else if (session.plannedMinutes === null) {
        if (values.kind === 'recovery') return UNAVAILABLE;
        values.plannedMinutes = null;
      }
      const event = app.stores.events.findEvent(session.eventId);
      const draft = parseSessionForm(app, values, event, session);
      return draft ? app.stores.sessions.editSession(session.id, draft) : UNAVAILABLE;
    },
  }),
  moveSession: defineAction({
    weight: 5,
    input: { index, dayOffset: createInteger(0, 7) },
    async run(app, { index, dayOffset }) {
      const session = pickSession(app, index, isPending);
      const date = getDate(app, dayOffset);
      if (!session || date >= app.stores.events.getEvent(session.eventId).eventDate)
        return UNAVAILABLE;
      return app.stores.sessions.editSession(session.id, { date });
    },
  }),
  setStatus: defineAction({
    weight: 8,
    input: { index, status: fc.constantFrom('completed', ...SESSION_STATUSES) },
    async run(app, { index, status }) {
      const session = pickSession(app, index, ({ plannedMinutes }) => plannedMinutes !== null);
      return session ? app.stores.sessions.setStatus(session.id, status) : UNAVAILABLE;
    },
  }),
  duplicateSession: defineAction({
    weight: 2,
    input: { index },
    async run(app, { index }) {
      const session = pickSession(app, index, ({ kind }) => kind !== 'recovery');
      return session ? app.stores.sessions.duplicateSession(session.id, session.date) : UNAVAILABLE;
    },
  }),
  deleteSession: defineAction({
    weight: 4,
    input: { index },
    async run(app, { index }) {
      const session = pickSession(app, index, ({ kind }) => kind !== 'recovery');
      return session ? app.stores.sessions.deleteSession(session.id) : UNAVAILABLE;
    },
  }),
  logSessions: defineAction({
    weight: 5,
    input: { skippedIndex: fc.nat(3) },
    async run({ stores }, { skippedIndex }) {
      const event = stores.events.groups.active;
      const unlogged = event ? new EventModel(stores, event).loggingStatus.unloggedSessions : [];
      if (unlogged.length === 0) return UNAVAILABLE;
      const statuses = [...unlogged]
        .sort(compareSessions)
        .map(({ id }, index) => [id, index === skippedIndex ? 'skipped' : 'completed'] as const);
      return stores.sessions.logSessions(event.id, new Map(statuses));
    },
  }),
  adjustWorkload: defineAction({
    weight: 5,
    isPlanChange: true,
    input: {
      index,
      dayOffset,
      changePct: createInteger(-50, 20),
      sport: createOptional(fc.constantFrom(...SPORTS)),
    },
    async run(app, { index, dayOffset, ...adjustment }) {
      const event = pickUpcomingEvent(app, index);
      if (!event) return UNAVAILABLE;
      const range = { startDate: getDate(app, dayOffset), endDate: getDate(app, dayOffset + 6) };
      return app.stores.sessions.adjustWorkload(event.id, { ...adjustment, range });
    },
  }),
  respondToAdvice: defineAction({
    weight: 6,
    isPlanChange: true,
    input: { response: fc.constantFrom('applied', 'applied', 'dismissed') },
    async run({ stores }, { response }) {
      const event = stores.events.groups.active;
      const model = event && new EventModel(stores, event);
      const advice = model && stores.advice.getAdvice(model);
      return advice ? stores.advice.respondToAdvice(model, advice.rule, response) : UNAVAILABLE;
    },
  }),
  undo: defineAction({
    weight: 7,
    input: { age: fc.constantFrom(0, 0, 0, 1, 2) },
    async run({ stores, offeredUndos }, { age }) {
      const offer = offeredUndos[age];
      if (!offer) return UNAVAILABLE;
      const records = readStoreRecords(stores);
      const isUndone = await offer.undo();
      if (isUndone) assert.deepEqual(records, offer.recordsAfter, 'undo overwrote a later edit');
      assert.deepEqual(readStoreRecords(stores), isUndone ? offer.recordsBefore : records);
      return isUndone ? undefined : UNAVAILABLE;
    },
  }),
};

const JOURNAL_ACTIONS = {
  saveCheckIn: defineAction({
    weight: 7,
    input: {
      dayOffset: fc.constantFrom(0, 0, 0, -1, -2, -3, -4),
      sleepHours: fc.constantFrom('4:15', '8:00'),
      fatigue: createInteger(1, 5),
      energy: createInteger(1, 5),
      restingHr: fc.constantFrom('', '45', '45', '60'),
      isIll: fc.constantFrom(false, false, false, true),
      readinessOverride: fc.constantFrom(null, null, '0'),
      note: text.map((note) => note ?? ''),
    },
    run(app, { dayOffset, ...answers }) {
      const values = { ...createCheckInValues(getDate(app, dayOffset), undefined), ...answers };
      return app.stores.checkIns.saveCheckIn(createCheckInSchema(getDate(app, 0)).parse(values));
    },
  }),
  deleteCheckIn: defineAction({
    weight: 1,
    input: { index },
    async run({ stores: { checkIns } }, { index }) {
      const checkIn = pickItem(checkIns.newestFirst, index);
      return checkIn ? checkIns.deleteCheckIn(checkIn.id) : UNAVAILABLE;
    },
  }),
  saveNote: defineAction({
    weight: 3,
    input: {
      index,
      dayOffset,
      isNew: fc.boolean(),
      tag: fc.constantFrom(null, ...NOTE_TAGS),
      text,
    },
    run(app, { index, dayOffset, isNew, tag, text }) {
      const { notes, events } = app.stores;
      const draft = noteSchema.parse({ date: getDate(app, dayOffset), tag, text: text ?? 'null' });
      const note = pickItem(readStoreRecords(app.stores).recoveryNotes, index);
      return note && !isNew
        ? notes.editNote(note.id, draft)
        : notes.addNote(pickItem(events.all, index)?.id ?? null, draft);
    },
  }),
  deleteNote: defineAction({
    weight: 1,
    input: { index },
    async run({ stores }, { index }) {
      const note = pickItem(readStoreRecords(stores).recoveryNotes, index);
      return note ? stores.notes.deleteNote(note.id) : UNAVAILABLE;
    },
  }),
  updateSettings: defineAction({
    weight: 1,
    input: {
      distanceUnit: fc.constantFrom('km', 'mi'),
      weekStart: fc.constantFrom('mon', 'sun'),
      freshnessScale: fc.constantFrom('points', 'raw'),
    },
    run: ({ stores }, changes) => stores.settings.updateSettings(changes),
  }),
};

const activityRow = fc.tuple(
  createInteger(-3, 0),
  fc.constantFrom('Run', 'Ride', 'Swim', 'Weight training', 'Zork'),
  fc.constantFrom(20, 50, 120),
  fc.constantFrom('', '6'),
  fc.constantFrom('', '9.5'),
  fc.constantFrom('', '00:10', '23:50'),
);

const FILE_ACTIONS = {
  importFile: defineAction({
    weight: 5,
    input: { rows: fc.array(activityRow, { minLength: 1, maxLength: 4 }) },
    async run(app, { rows }) {
      const lines = rows.map(([dayOffset, ...cells]) => [getDate(app, dayOffset), ...cells].join());
      const { flow, review } = await reviewFiles(app.stores, buildLogFile(...lines));
      if (review.hasOpenQuestion) await review.chooseSport(['zork'], 'other');
      const { importedCount, enrichedCount } = review.summary;
      return importedCount + enrichedCount > 0 ? flow.saveImport() : UNAVAILABLE;
    },
  }),
  undoImport: defineAction({
    weight: 3,
    input: { index },
    async run({ stores }, { index }) {
      const batch = pickItem(readStoreRecords(stores).importBatches, index);
      return batch ? stores.imports.undoImport(batch.id) : UNAVAILABLE;
    },
  }),
  shareBackup: defineAction({
    weight: 2,
    input: {},
    run: (app) =>
      app.stores.backup.shareBackup(async ({ content }) => {
        app.backupText = content;
        return true;
      }),
  }),
  restoreBackup: defineAction({
    weight: 1,
    input: {},
    async run({ stores: { backup }, backupText }) {
      if (backupText === null) return UNAVAILABLE;
      await backup.restoreBackup(await backup.readBackup(toPickedFile(buildTextFile(backupText))));
    },
  }),
  eraseAllData: defineAction({
    weight: 1,
    input: { isConfirmed: fc.constantFrom(false, false, true) },
    run: async ({ stores }, { isConfirmed }) =>
      isConfirmed ? stores.settings.eraseAllData() : UNAVAILABLE,
  }),
};

const PHONE_ACTIONS = {
  restart: defineAction({ weight: 3, input: {}, run: (app) => app.restart() }),
  changeClock: defineAction({
    weight: 12,
    input: {
      hourCount: fc.oneof(createInteger(1, 48), createInteger(-96, 168)),
      timeZone: createOptional(fc.constantFrom(...TIME_ZONES)),
      isNoticed: fc.constantFrom(true, true, false),
    },
    async run(app, { hourCount, timeZone, isNoticed }) {
      app.now = new Date(app.now.getTime() + hourCount * MILLISECONDS_PER_HOUR);
      if (timeZone) setTimeZone(timeZone);
      if (isNoticed) app.stores.clock.refreshToday();
    },
  }),
};

export const ACTIONS: Record<string, Action<Record<string, unknown>>> = {
  ...EVENT_ACTIONS,
  ...SESSION_ACTIONS,
  ...JOURNAL_ACTIONS,
  ...FILE_ACTIONS,
  ...PHONE_ACTIONS,
};
