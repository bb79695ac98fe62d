import { buildSessionDraft, TODAY } from '../../test/support/builders';
import { openTestStores } from '../../test/support/test-stores';

const REST_DATE = '2027-05-12';
const LONG_RUN_DATE = '2027-05-16';

async function openWithPlan() {
  const context = await openTestStores();
  const model = await context.createEvent();
  const listKinds = (date) =>
    model.sessions.filter((session) => session.date === date).map(({ kind }) => kind);
  return {
    ...context,
    model,
    listKinds,
    sessions: context.stores.sessions,
    longRun: model.listDaySessions(LONG_RUN_DATE)[0],
  };
}

test('moves a future session to today when it is completed, and counts it once', async () => {
  const { sessions, model, longRun } = await openWithPlan();

  await sessions.setStatus(longRun.id, 'completed');

  expect(sessions.findSession(longRun.id).date).toBe(TODAY);
  expect(model.computeTotals({ startDate: TODAY, endDate: LONG_RUN_DATE }).completedLoad).toBe(560);
});

test('replaces a recovery day with a session added to it', async () => {
  const { sessions, model, listKinds } = await openWithPlan();

  await sessions.addSession(model.event.id, buildSessionDraft({ date: REST_DATE }));

  expect(listKinds(REST_DATE)).toEqual(['run']);
});

test('turns a day into a recovery day when its only session is deleted', async () => {
  const { sessions, longRun, listKinds } = await openWithPlan();

  await sessions.deleteSession(longRun.id);

  expect(listKinds(LONG_RUN_DATE)).toEqual(['recovery']);
});

test('duplicates a completed session as an uncompleted one', async () => {
  const { sessions, model, longRun } = await openWithPlan();
  await sessions.editSession(longRun.id, { status: 'completed', actualMinutes: 150 });

  await sessions.duplicateSession(longRun.id, REST_DATE);

  expect(model.listDaySessions(REST_DATE)).toMatchObject([
    { status: 'planned', plannedMinutes: 140, actualMinutes: null },
  ]);
});

test('restores every row when a move is undone', async () => {
  const { sessions, connection, longRun } = await openWithPlan();
  const readRows = () => connection.queryRows('select * from sessions order by id');
  const rows = readRows();
  const undo = await sessions.editSession(longRun.id, { date: REST_DATE });

  await undo();

  expect(readRows()).toEqual(rows);
});

test('refuses an undo that would overwrite a later edit', async () => {
  const { sessions, model, longRun } = await openWithPlan();
  const undo = await sessions.adjustWorkload(model.event.id, {
    range: { startDate: TODAY, endDate: LONG_RUN_DATE },
    changePct: -20,
    sport: null,
  });
  await sessions.editSession(longRun.id, { plannedMinutes: 77 });

  expect(await undo()).toBe(false);
  expect(sessions.findSession(longRun.id).plannedMinutes).toBe(77);
});

test('does not adjust a session that became past while the sheet was open', async () => {
  const { sessions, model, setToday } = await openWithPlan();
  const todaySessions = model.listDaySessions(TODAY);
  setToday(REST_DATE);

  await sessions.adjustWorkload(model.event.id, {
    range: { startDate: TODAY, endDate: LONG_RUN_DATE },
    changePct: -20,
    sport: null,
  });

  expect(model.listDaySessions(TODAY)).toEqual(todaySessions);
});

test('leaves the forecast unchanged when today’s session is completed as planned', async () => {
  const { sessions, model } = await openWithPlan();
  const { raceFreshness } = model;

  await sessions.setStatus(model.listDaySessions(TODAY)[0].id, 'completed');

  expect(model.raceFreshness).toBeCloseTo(raceFreshness, 9);
});

test('leaves today’s fitness unchanged by planned sessions', async () => {
  const { sessions, model } = await openWithPlan();
  const { fitnessPoints } = model;

  await sessions.addSession(model.event.id, buildSessionDraft({ plannedMinutes: 600 }));

  expect(model.fitnessPoints).toEqual(fitnessPoints);
});

test.each([true, false])(
  'leaves the forecast unchanged by one old session, with base days %s',
  async (shouldIncludeBaseDays) => {
    const { stores, createEvent } = await openTestStores();
    const model = await createEvent({ eventDate: '2027-10-03', shouldIncludeBaseDays });
    const { raceFreshness } = model;

    await stores.sessions.addSession(
      null,
      buildSessionDraft({ date: '2025-03-01', status: 'completed' }),
    );

    expect(model.raceFreshness).toBeCloseTo(raceFreshness, 9);
  },
);

test('passes a recovery day’s description to the session that replaces it', async () => {
  const { sessions, model, longRun } = await openWithPlan();
  await sessions.editSession(model.listDaySessions(REST_DATE)[0].id, {
    description: 'Physio 17:00',
  });

  await sessions.editSession(longRun.id, { date: REST_DATE });

  expect(model.listDaySessions(REST_DATE)).toMatchObject([
    { kind: 'run', description: 'Physio 17:00' },
  ]);
});

test('leaves a day emptied by a deletion empty through a regeneration', async () => {
  const { stores, model, longRun, listKinds } = await openWithPlan();
  await stores.sessions.deleteSession(longRun.id);

  await stores.events.updateEvent(model.event.id, model.event, 'keepEdits');

  expect(listKinds(LONG_RUN_DATE)).toEqual(['recovery']);
});
