import { addDays } from '../src/domain/dates/local-date';
import { buildCheckInDraft, buildSessionDraft, TODAY } from './support/builders';
import {
  fillField,
  openActiveEvent,
  openTab,
  pickDate,
  pressButton,
  renderApp,
  screen,
  selectOption,
  toggleCheckbox,
} from './support/render-app';
import { openTestStores } from './support/test-stores';

const EVENT_DATE = addDays(TODAY, 21);

async function fillRunAndBikeEvent() {
  await pressButton('Create event');
  await fillField('Name', 'Spring Duathlon');
  await pickDate(EVENT_DATE);
  await toggleCheckbox('Run');
  await toggleCheckbox('Bike');
  await fillField('Run per week', '300');
  await fillField('Bike per week', '300');
  await fillField('Taper length', '14');
  await fillField('Reduction', '40');
  await fillField('Build weeks', '0');
}

async function saveNeutralCheckIn() {
  await fillField('Sleep', '5');
  for (const label of [
    'Sleep quality',
    'Fatigue',
    'Soreness',
    'Mood',
    'Energy',
    'Stress',
    'Appetite',
  ]) {
    await selectOption(new RegExp(`^${label} 3,`));
  }
  await pressButton('Save check-in');
}

async function eraseAllData() {
  await pressButton('Settings');
  await pressButton('Erase all data');
  await fillField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');
}

test('check 1, empty start: shows the empty state and holds no sample data', async () => {
  const { connection } = await renderApp();

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
  expect(connection.queryRows('select id from events union all select id from sessions')).toEqual(
    [],
  );
});

test('check 2, create and generate: plans every day, an opener and a race week within 60%', async () => {
  const { connection } = await renderApp();

  await fillRunAndBikeEvent();
  await pressButton('Create plan');

  expect(screen.getByLabelText('Today')).toBeSelected();
  expect(screen.getByLabelText('21 days to go')).toBeOnTheScreen();
  const sessions = connection.queryRows('select * from sessions order by date, kind');
  expect([...new Set(sessions.map(({ date }) => date))]).toEqual(
    Array.from({ length: 21 }, (_, index) => addDays(TODAY, index)),
  );
  expect(sessions.filter(({ date }) => date === addDays(EVENT_DATE, -1))).toMatchObject([
    { kind: 'bike', workoutType: 'opener', plannedMinutes: 20, plannedRpe: 6 },
    { kind: 'run', workoutType: 'opener', plannedMinutes: 20, plannedRpe: 6 },
  ]);
  const [raceWeek] = connection.queryRows(
    'select sum(plannedMinutes) as minutes from sessions where date >= ?',
    [addDays(EVENT_DATE, -7)],
  );
  expect(raceWeek.minutes).toBeLessThanOrEqual(0.6 * 600);
});

test('check 3, validation: a taper of 40 days shows its error and blocks saving', async () => {
  const { connection } = await renderApp();
  await fillRunAndBikeEvent();

  await fillField('Taper length', '40');
  await pressButton('Create plan');

  expect(screen.getByText('3–28 days')).toBeOnTheScreen();
  expect(connection.queryRows('select id from events')).toEqual([]);
});

test('check 4, complete a session: 70 minutes at RPE 6 add 420 and update compliance', async () => {
  const { stores, connection, createEvent } = await openTestStores();
  const model = await createEvent();
  await stores.sessions.addSession(
    model.event.id,
    buildSessionDraft({ plannedMinutes: 60, plannedRpe: 5 }),
  );
  const { plannedLoad } = model.computeTotals({ startDate: '2027-05-10', endDate: '2027-05-16' });
  await renderApp({ connection });
  await openActiveEvent();
  await openTab('Plan');
  expect(screen.getByLabelText('Compliance —')).toBeOnTheScreen();

  await pressButton(/^Run, 1h 00/);
  await selectOption('Completed');
  await fillField('Actual duration', '70');
  await fillField('Actual RPE', '6');
  await pressButton('Save session');

  expect(screen.getByLabelText(/^Load 420 of/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      new RegExp(`^Compliance .* ${Math.round(42_000 / plannedLoad)}% of week$`),
    ),
  ).toBeOnTheScreen();
});

test('check 5, adjust workload: −20% scales future uncompleted sessions only', async () => {
  const { connection } = await renderApp({ scenario: 'all-done-today' });
  const readSessions = () =>
    connection.queryRows('select id, date, status, plannedMinutes from sessions order by id');
  const before = readSessions();
  await openActiveEvent();
  await openTab('Plan');

  await pressButton('Adjust week');
  await selectOption('Rest of the taper');
  await fillField('Change', '-20');
  await pressButton('Apply');

  const expected = before.map((session) =>
    session.status === 'planned' && session.plannedMinutes
      ? { ...session, plannedMinutes: Math.round((session.plannedMinutes * 0.8) / 5) * 5 }
      : session,
  );
  expect(expected).not.toEqual(before);
  expect(readSessions()).toEqual(expected);
});

test('check 6, check-in readiness: neutral answers and 5 hours of sleep give 40', async () => {
  await renderApp({ scenario: 'one-event' });
  await openActiveEvent();

  await pressButton(/^Readiness/);
  await saveNeutralCheckIn();

  expect(screen.getByRole('button', { name: /^Readiness, 40, Fair, Today/ })).toBeOnTheScreen();
});

test('check 7, one check-in per day: an existing check-in opens with its values', async () => {
  const { stores, connection, createEvent } = await openTestStores();
  await createEvent();
  await stores.checkIns.saveCheckIn(
    buildCheckInDraft({ sleepHours: 6.25, mood: 5, restingHr: 52, note: 'Slept badly' }),
  );
  await renderApp({ connection });

  await pressButton('Edit today’s check-in');

  expect(screen.getByRole('button', { name: 'Update check-in' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Sleep')).toHaveDisplayValue('6h 15');
  expect(screen.getByRole('radio', { name: /^Mood 5/ })).toBeChecked();
  expect(screen.getByLabelText('Resting HR')).toHaveDisplayValue('52');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept badly');
});

test('check 8, freshness: ten completed days draw the line with the band of today’s value', async () => {
  const { stores, connection, createEvent, setToday } = await openTestStores({
    today: addDays(TODAY, -10),
  });
  const model = await createEvent();
  setToday(TODAY);
  const pastSessions = model.loggingStatus.unloggedSessions;
  await stores.sessions.logSessions(
    model.event.id,
    new Map(pastSessions.map(({ id }) => [id, 'skipped'])),
  );
  for (let day = -10; day < 0; day += 1) {
    await stores.sessions.addSession(
      model.event.id,
      buildSessionDraft({
        date: addDays(TODAY, day),
        status: 'completed',
        plannedMinutes: 100,
        plannedRpe: 5,
      }),
    );
  }
  await renderApp({ connection });
  await openActiveEvent();

  await openTab('Trends');

  // Closed form of the recurrence for a constant load of 500, at 5 load per point.
  const expectedPoints =
    ((500 - model.event.baselineDailyLoad) * ((6 / 7) ** 10 - (41 / 42) ** 10)) / 5;
  const expectedText = `−${-Math.round(expectedPoints)}, Strained`;
  expect(screen.getByLabelText(`Freshness ${expectedText}, This morning`)).toBeOnTheScreen();
  expect(
    screen.getByRole('img', {
      name: new RegExp(`^Freshness over 6 weeks, ending at ${expectedText}`),
    }),
  ).toBeOnTheScreen();
});

test('check 9, offline: every flow works while each network API throws', async () => {
  const useNetwork = jest.fn(() => {
    throw new Error('network is unavailable');
  });
  const originals = {
    fetch: global.fetch,
    XMLHttpRequest: global.XMLHttpRequest,
    WebSocket: global.WebSocket,
  };
  Object.assign(global, { fetch: useNetwork, XMLHttpRequest: useNetwork, WebSocket: useNetwork });
  try {
    await renderApp();

    await fillRunAndBikeEvent();
    await pressButton('Create plan');
    await toggleCheckbox(/ done$/);
    await pressButton(/^Readiness/);
    await saveNeutralCheckIn();
    await openTab('Plan');
    await pressButton('Adjust week');
    await pressButton('Apply');
    await openTab('Trends');
    await pressButton('All events');
    await eraseAllData();

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
    expect(useNetwork).not.toHaveBeenCalled();
  } finally {
    Object.assign(global, originals);
  }
});

test('check 10, delete event: removes the event and its sessions and keeps check-ins', async () => {
  const { connection, answerDialog } = await renderApp({ scenario: 'build' });
  const checkIns = connection.queryRows('select * from checkIns');
  await openActiveEvent();

  await pressButton('Event menu');
  await pressButton('Delete event');
  await answerDialog('Delete');

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
  expect(connection.queryRows('select id from events union all select id from sessions')).toEqual(
    [],
  );
  expect(checkIns).not.toEqual([]);
  expect(connection.queryRows('select * from checkIns')).toEqual(checkIns);
});

test('check 11, erase all: typing ERASE returns the app to the empty state', async () => {
  const { connection } = await renderApp({ scenario: 'mid-taper' });

  await eraseAllData();

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
  expect(
    connection.queryRows(
      'select id from sessions union all select id from checkIns union all select id from recoveryNotes',
    ),
  ).toEqual([]);
});
