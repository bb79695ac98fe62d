import {
  fillField,
  pressButton,
  renderApp,
  screen,
  selectOption,
  settleApp,
  toggleSwitch,
} from '../../../test/support/render-app';

const readCheckIns = (connection) => connection.queryRows('select * from checkIns order by date');

test('updates the score and its reasons as the athlete answers', async () => {
  await renderApp({ url: '/check-in' });

  await selectOption('Mood 5, Great');
  await selectOption('Soreness 4, Sore');

  expect(screen.getByText('Readiness 54 · Fair')).toBeOnTheScreen();
  expect(screen.getByText('Good mood lifts it. Soreness holds it back.')).toBeOnTheScreen();
});

test('stores illness without changing the score', async () => {
  const { connection } = await renderApp({ url: '/check-in' });

  await toggleSwitch('I feel ill');
  await pressButton('Save check-in');

  expect(readCheckIns(connection)).toMatchObject([{ isIll: 1, readinessComputed: 50 }]);
});

test('stores an override of 0', async () => {
  const { connection } = await renderApp({ url: '/check-in' });

  await pressButton('Set my own score');
  await fillField('My score', '0');
  await pressButton('Save check-in');

  expect(readCheckIns(connection)).toMatchObject([{ readinessOverride: 0, readinessComputed: 50 }]);
});

test('drops an override that is switched off again', async () => {
  const { connection } = await renderApp({ url: '/check-in' });
  await pressButton('Set my own score');

  await pressButton('Score it from my answers');
  await pressButton('Save check-in');

  expect(readCheckIns(connection)).toMatchObject([{ readinessOverride: null }]);
});

test('shows the error of a resting heart rate out of range', async () => {
  await renderApp({ url: '/check-in' });

  await fillField('Resting HR', '300');

  expect(screen.getByText('25–220 bpm')).toBeOnTheScreen();
});

test('adds an earlier day from the history', async () => {
  const { connection } = await renderApp({ url: '/check-in' });
  await pressButton('Check-in history');

  await pressButton('Add an earlier day');
  await fillField('Picked date', '2027-05-03');
  await pressButton('Save check-in');

  expect(readCheckIns(connection)).toMatchObject([{ date: '2027-05-03' }]);
  expect(screen.getByRole('button', { name: /^Readiness 50, Mon, May 3/ })).toBeOnTheScreen();
});

test('deletes an earlier day from the history', async () => {
  const { connection } = await renderApp({ scenario: 'build', url: '/check-in-history' });

  await pressButton(/, Yesterday, /);
  await pressButton('Delete check-in');

  expect(readCheckIns(connection).at(-1).date).toBe('2027-05-09');
});

test.each([
  ['untouched', false, '2027-05-12'],
  ['edited', true, '2027-05-11'],
])('dates a form left %s overnight', async (_, isEdited, date) => {
  const { connection, setNow } = await renderApp({ url: '/check-in' });
  if (isEdited) await selectOption('Mood 5, Great');
  setNow(new Date(2027, 4, 12, 7));
  await settleApp(60_000);

  await pressButton('Save check-in');

  expect(readCheckIns(connection)).toMatchObject([{ date }]);
});
