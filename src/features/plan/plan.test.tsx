import { fireEvent } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  fillField,
  longPressButton,
  openActiveEvent,
  openTab,
  pressButton,
  renderApp,
  screen,
  selectOption,
  settleApp,
} from '../../../test/support/render-app';

async function openPlan(scenario = 'one-event') {
  const app = await renderApp({ scenario });
  await openActiveEvent();
  await openTab('Plan');
  const readDay = (date: string) =>
    app.connection.queryRows('select * from sessions where date = ? order by createdAt, id', [
      date,
    ]);
  return { ...app, readDay };
}

function swipePage(translationX: number) {
  const states = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX: 0 },
  ];
  return settleApp(50, () => fireGestureHandler(getByGestureTestId('page-swipe'), states));
}

test.each([
  [-120, /May 17/],
  [-20, /May 10/],
  [120, /May 10/],
])('a swipe of %d from the first week shows the week of %s', async (translationX, heading) => {
  await openPlan();

  await swipePage(translationX);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('jumps back to today', async () => {
  await openPlan();
  await pressButton('Next week');

  await pressButton('Jump to today');

  expect(screen.getByRole('heading', { name: /May 10/ })).toBeOnTheScreen();
});

test('shows an unlogged past session as missed', async () => {
  await openPlan('unlogged');

  await pressButton('Previous week');

  expect(screen.getByRole('button', { name: /^Long ride, Missed/ })).toBeOnTheScreen();
});

test('moves a session to another day', async () => {
  const { readDay } = await openPlan();
  await longPressButton(/^Long run/);

  await pressButton('Move to day');
  await selectOption('Sat, May 15');

  expect(readDay('2027-05-15')).toMatchObject([{ workoutType: 'long' }]);
});

test('duplicates a session', async () => {
  const { readDay } = await openPlan();
  await longPressButton(/^Long run/);

  await pressButton('Duplicate');
  await selectOption('Tomorrow');

  expect([...readDay('2027-05-12'), ...readDay('2027-05-16')]).toMatchObject([
    { workoutType: 'long' },
    { workoutType: 'long' },
  ]);
});

test('deletes a session and undoes it', async () => {
  const { readDay } = await openPlan();
  const sessions = readDay('2027-05-16');
  await longPressButton(/^Long run/);

  await pressButton('Delete');
  expect(readDay('2027-05-16')).toMatchObject([{ kind: 'recovery' }]);
  await pressButton('Undo');

  expect(readDay('2027-05-16')).toEqual(sessions);
});

test('adds a planned session on a future day', async () => {
  const { readDay } = await openPlan();

  await pressButton('Add a session on Sat, May 15');
  await selectOption('Bike');
  await fillField('Planned duration', '1:30');
  await pressButton('Save session');

  expect(readDay('2027-05-15')).toMatchObject([
    { kind: 'bike', plannedMinutes: 90, status: 'planned' },
  ]);
});

test('logs an unplanned swim on a past day, in metres', async () => {
  const { readDay } = await openPlan();

  await pressButton('Add a session on Mon, May 10');
  await selectOption('Swim');
  await fillField('Distance (m)', '1500');
  await pressButton('Save session');

  expect(readDay('2027-05-10')).toMatchObject([
    { kind: 'swim', plannedMinutes: null, status: 'completed', distanceMeters: 1500 },
  ]);
});

test('updates the workout outline with the duration', async () => {
  await openPlan();
  await pressButton(/^Run intervals/);

  await fillField('Planned duration', '30');

  expect(screen.getByText('3 × 3 min hard with 2 min jog')).toBeOnTheScreen();
});

test('offers no way to change a Done event’s plan', async () => {
  await openPlan('done');
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Adjust week' })).toBeNull();

  await pressButton(/^Run opener/);

  expect(screen.queryByRole('button', { name: 'Save session' })).toBeNull();
});

describe('adjusting', () => {
  test('applies the totals that it previews', async () => {
    await openPlan();
    await pressButton('Adjust week');
    await fillField('Change', '-30');
    const [, previewedTime] = /to (.+)$/.exec(
      screen.getByLabelText(/^Time from/).props['aria-label'],
    );

    await pressButton('Apply');

    expect(screen.getByLabelText(`Time ${previewedTime} planned`)).toBeOnTheScreen();
  });

  test('changes only the chosen sport', async () => {
    const { connection } = await openPlan('build');
    await pressButton('Adjust week');

    await selectOption('Bike');
    await pressButton('Apply');

    expect(
      connection.queryRows('select distinct kind from sessions where adjustedPct != 0'),
    ).toEqual([{ kind: 'bike' }]);
  });

  test('steps the slider through accessibility actions', async () => {
    await openPlan();
    await pressButton('Adjust week');

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByLabelText('Change')).toHaveDisplayValue('−15%');
  });

  test('blocks a value out of range', async () => {
    await openPlan();
    await pressButton('Adjust week');

    await fillField('Change', '35');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test.each([
    ['one-event', 1],
    ['mid-taper', 0],
  ])('in %s, offers taper days only %d times', async (scenario, optionCount) => {
    await openPlan(scenario);

    await pressButton('Adjust week');

    expect(screen.queryAllByRole('radio', { name: 'Taper days only' })).toHaveLength(optionCount);
  });

  test('has nothing to adjust in a past week', async () => {
    await openPlan('build');
    await pressButton('Previous week');

    await pressButton('Adjust week');

    expect(screen.getByText('Nothing to adjust')).toBeOnTheScreen();
  });
});
