import {
  buildBaselines,
  buildEventDraft,
  buildSessionDraft,
  TODAY,
} from '../../test/support/builders';
import { openTestStores } from '../../test/support/test-stores';
import { addDays } from '../domain/dates/local-date';

const LONG_RUN_DATE = '2027-05-16';

async function openWithEvent(overrides = {}) {
  const context = await openTestStores();
  const model = await context.createEvent(overrides);
  const eventId = model.event.id;
  return {
    ...context,
    model,
    eventId,
    longRun: model.listDaySessions(LONG_RUN_DATE)[0],
    updateEvent: (changes, mode = 'keepEdits') =>
      context.stores.events.updateEvent(
        eventId,
        buildEventDraft({ ...overrides, ...changes }),
        mode,
      ),
  };
}

describe('regenerating', () => {
  test('follows the new baseline from today', async () => {
    const { model, updateEvent } = await openWithEvent();

    await updateEvent({ baselines: buildBaselines({ run: 200 }) });

    expect(model.listDaySessions(LONG_RUN_DATE)).toMatchObject([{ plannedMinutes: 100 }]);
  });

  test('leaves the sessions alone in mode none', async () => {
    const { model, updateEvent } = await openWithEvent();
    const { sessions } = model;

    await updateEvent({ reductionPct: 70 }, 'none');

    expect(model.sessions).toEqual(sessions);
  });

  test('never changes past sessions', async () => {
    const { model, updateEvent, setToday } = await openWithEvent();
    setToday('2027-05-20');
    const listPast = () => model.sessions.filter(({ date }) => date < '2027-05-20');
    const pastSessions = listPast();

    await updateEvent({ taperDays: 28 }, 'replaceEdits');

    expect(listPast()).toEqual(pastSessions);
  });

  test.each(['completed', 'skipped'])('does not generate a %s session again', async (status) => {
    const { stores, model, updateEvent } = await openWithEvent();
    await stores.sessions.setStatus(model.listDaySessions(TODAY)[0].id, status);

    await updateEvent({ reductionPct: 70 }, 'replaceEdits');

    expect(model.listDaySessions(TODAY)).toMatchObject([{ status }]);
  });

  test('does not return a long run that moved to Saturday on Sunday', async () => {
    const { stores, model, longRun, updateEvent } = await openWithEvent();
    await stores.sessions.editSession(longRun.id, { date: '2027-05-15' });

    await updateEvent({ reductionPct: 70 });

    expect(
      ['2027-05-15', LONG_RUN_DATE].flatMap((date) => model.listDaySessions(date)),
    ).toMatchObject([{ id: longRun.id }, { kind: 'recovery' }]);
  });

  test('does not return a run that became a ride', async () => {
    const { stores, model, longRun, updateEvent } = await openWithEvent();
    await stores.sessions.editSession(longRun.id, { kind: 'bike' });

    await updateEvent({ reductionPct: 70 });

    expect(model.listDaySessions(LONG_RUN_DATE)).toMatchObject([{ kind: 'bike' }]);
  });

  test('replaces the athlete’s edits when they choose to', async () => {
    const { stores, model, longRun, updateEvent } = await openWithEvent();
    await stores.sessions.editSession(longRun.id, { plannedMinutes: 33 });

    await updateEvent({ reductionPct: 70 }, 'replaceEdits');

    expect(model.listDaySessions(LONG_RUN_DATE)).toMatchObject([{ plannedMinutes: 140 }]);
  });

  test('leaves no planned session, edited or not, on or after an earlier event date', async () => {
    const { stores, model, longRun, updateEvent } = await openWithEvent();
    await stores.sessions.editSession(longRun.id, { plannedMinutes: 33 });

    await updateEvent({ eventDate: LONG_RUN_DATE }, 'none');

    expect(model.sessions.filter(({ date }) => date >= LONG_RUN_DATE)).toEqual([]);
  });

  test('plans a postponed Done event again from today', async () => {
    const { model, updateEvent, setToday } = await openWithEvent();
    setToday('2027-06-08');

    await updateEvent({ eventDate: '2027-06-20' });

    expect(model.listDaySessions('2027-06-19')).toMatchObject([{ workoutType: 'opener' }]);
  });
});

describe('baseline daily load', () => {
  test('follows a baseline edit before the first completed session', async () => {
    const { model, updateEvent } = await openWithEvent();

    await updateEvent({ baselines: buildBaselines({ run: 200 }) });

    expect(model.event.baselineDailyLoad).toBeCloseTo((100 * 4 + 50 * 7 + 50 * 3) / 7);
  });

  test('is fixed after the first completed session', async () => {
    const { stores, model, longRun, updateEvent } = await openWithEvent();
    const { baselineDailyLoad } = model.event;
    await stores.sessions.setStatus(longRun.id, 'completed');

    await updateEvent({ baselines: buildBaselines({ run: 200 }) });

    expect(model.event.baselineDailyLoad).toBe(baselineDailyLoad);
  });

  test('starts again from today on a restart', async () => {
    const { stores, model, longRun, updateEvent, setToday } = await openWithEvent({
      eventDate: '2027-08-01',
    });
    await stores.sessions.setStatus(longRun.id, 'completed');
    setToday('2027-06-20');

    await updateEvent({ baselines: buildBaselines({ run: 200 }) }, 'restart');

    expect(model.event).toMatchObject({
      planStartDate: '2027-06-20',
      baselineDailyLoad: expect.closeTo(900 / 7),
    });
  });
});

describe('several events', () => {
  test('deactivates the previous event when a new one is active', async () => {
    const { stores, createEvent } = await openWithEvent();

    const { event } = await createEvent({ eventDate: '2027-09-05' });

    expect(stores.events.all.filter(({ isActive }) => isActive)).toMatchObject([{ id: event.id }]);
  });

  test('clears the day of a race inside the plan', async () => {
    const { model, createEvent } = await openWithEvent();

    await createEvent({ eventDate: LONG_RUN_DATE }, false);

    expect(model.listDaySessions(LONG_RUN_DATE)).toEqual([]);
  });

  test('restores those days when that race is deleted', async () => {
    const { stores, model, createEvent } = await openWithEvent();
    const { event } = await createEvent({ eventDate: LONG_RUN_DATE }, false);

    await stores.events.deleteEvent(event.id, false);

    expect(model.listDaySessions(LONG_RUN_DATE)).toMatchObject([{ workoutType: 'long' }]);
  });

  test('counts a race inside the plan as a hard long session in the forecast', async () => {
    const { model, createEvent } = await openWithEvent();

    await createEvent(
      { eventDate: LONG_RUN_DATE, shouldIncludeBaseDays: false, buildWeeks: 0, taperDays: 3 },
      false,
    );

    expect(model.forecastBasis.fixedLoads.get(LONG_RUN_DATE)).toBe(140 * 8);
  });

  test('carries fitness over to the next event', async () => {
    const { stores, eventId, createEvent, setToday } = await openWithEvent({
      eventDate: '2027-07-04',
    });
    setToday('2027-07-04');
    for (let day = 1; day <= 42; day += 1) {
      await stores.sessions.addSession(
        eventId,
        buildSessionDraft({
          date: addDays('2027-07-04', -day),
          status: 'completed',
          plannedMinutes: 90,
        }),
      );
    }

    const next = await createEvent({ eventDate: '2027-09-05' });

    expect(next.fitnessPoints.at(-1).fitness).toBeGreaterThan(
      (1.5 * next.event.baselineDailyLoad) / 5,
    );
  });

  test('targets the race-morning freshness of a race rated best ever, within the band', async () => {
    const { stores, model, eventId, setToday } = await openWithEvent({
      baselines: buildBaselines({ run: 900 }),
    });
    setToday('2027-06-07');
    await stores.sessions.logSessions(
      eventId,
      new Map(model.loggingStatus.unloggedSessions.map(({ id }) => [id, 'skipped'])),
    );

    await stores.events.saveReview(eventId, { resultText: null, raceRating: 'best' });

    expect(model.raceFreshness).toBeGreaterThan(26);
    expect(stores.fitness.targetFreshness).toEqual({ points: 25, eventName: 'City Marathon' });
  });
});

describe('deleting', () => {
  test('retains completed sessions as history on request', async () => {
    const { stores, eventId, longRun } = await openWithEvent();
    await stores.sessions.setStatus(longRun.id, 'completed');

    await stores.events.deleteEvent(eventId, true);

    expect(stores.sessions.all).toMatchObject([
      { id: longRun.id, eventId: null, actualMinutes: 140, actualRpe: 4, plannedMinutes: null },
    ]);
  });

  test('converts the event’s notes field to a recovery note', async () => {
    const { stores, eventId } = await openWithEvent({ notes: 'Start at 7:30' });

    await stores.events.deleteEvent(eventId, false);

    expect(stores.notes.listEntries(null)).toMatchObject([{ text: 'Start at 7:30', date: TODAY }]);
  });

  test('retains the event’s recovery notes', async () => {
    const { stores, eventId } = await openWithEvent();
    await stores.notes.addNote(eventId, { date: TODAY, tag: null, text: 'Calf tight' });

    await stores.events.deleteEvent(eventId, false);

    expect(stores.notes.listEntries(null)).toMatchObject([{ text: 'Calf tight', eventId: null }]);
  });
});

describe('overlapping plans', () => {
  const TRIATHLON = {
    baselines: buildBaselines({ swim: 150, bike: 420, run: 240 }),
    eventDate: '2027-06-27',
  };

  async function followPlanUntil({ stores, model, setToday }, date) {
    setToday(date);
    await stores.sessions.logSessions(
      model.event.id,
      new Map(model.loggingStatus.unloggedSessions.map(({ id }) => [id, 'completed'])),
    );
  }

  test.each([true, false])(
    'an inactive event with base days %s leaves the followed plan’s forecast alone',
    async (shouldIncludeBaseDays) => {
      const context = await openWithEvent();
      const { raceFreshness } = context.model;
      await context.createEvent({ ...TRIATHLON, shouldIncludeBaseDays }, false);

      await followPlanUntil(context, '2027-06-01');

      expect(context.model.raceFreshness).toBeCloseTo(raceFreshness, 6);
    },
  );

  test('activating the next event leaves the past race’s freshness alone', async () => {
    const context = await openWithEvent();
    const { raceFreshness } = context.model;
    const next = await context.createEvent(TRIATHLON, false);
    await followPlanUntil(context, '2027-06-07');

    await context.stores.events.activateEvent(next.event.id);

    expect(context.model.raceFreshness).toBeCloseTo(raceFreshness, 6);
  });
});

describe('after an adjustment', () => {
  async function openAdjusted() {
    const context = await openWithEvent();
    await context.stores.sessions.adjustWorkload(context.eventId, {
      range: { startDate: TODAY, endDate: '2027-06-05' },
      changePct: -10,
      sport: null,
    });
    return context;
  }

  test('a race inside the plan still clears its day', async () => {
    const { model, createEvent } = await openAdjusted();

    await createEvent({ eventDate: LONG_RUN_DATE }, false);

    expect(model.listDaySessions(LONG_RUN_DATE)).toEqual([]);
  });

  test.each(['2027-05-24', '2027-07-04'])(
    'the opener moves with a race date changed to %s',
    async (eventDate) => {
      const { model, updateEvent } = await openAdjusted();

      await updateEvent({ eventDate });

      expect(model.sessions.filter(({ workoutType }) => workoutType === 'opener')).toMatchObject([
        { date: addDays(eventDate, -1) },
      ]);
    },
  );
});

test('a race whose last week is unlogged has no race-morning freshness and sets no target', async () => {
  const { stores, model, eventId, setToday } = await openWithEvent();
  setToday('2027-06-07');

  await stores.events.saveReview(eventId, { resultText: null, raceRating: 'best' });

  expect([model.raceFreshness, stores.fitness.targetFreshness]).toEqual([null, null]);
});
