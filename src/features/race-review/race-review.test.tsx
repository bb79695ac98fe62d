import { addDays } from '../../domain/dates/local-date';
import { TODAY } from '../../../test/support/builders';
import {
  fillField,
  openActiveEvent,
  pickDate,
  pressButton,
  renderApp,
  screen,
  selectOption,
  toggleCheckbox,
} from '../../../test/support/render-app';

async function openDoneEvent() {
  const app = await renderApp({ scenario: 'done' });
  await openActiveEvent();
  return app;
}

async function rateBestEver() {
  await pressButton('Review your race');
  await fillField('Result', '4:58:10');
  await selectOption('Best ever');
  await pressButton('Save review');
}

test('shows the saved result and rating', async () => {
  await openDoneEvent();

  await rateBestEver();

  expect(screen.getByText('4:58:10')).toBeOnTheScreen();
  expect(screen.getByText('Legs: best ever')).toBeOnTheScreen();
});

test('shows the reduction that race week achieved', async () => {
  const { connection } = await openDoneEvent();
  const [{ minutes }] = connection.queryRows(
    "select sum(plannedMinutes) as minutes from sessions where status = 'completed' and date >= ?",
    [addDays(TODAY, -10)],
  );

  expect(
    screen.getByLabelText(`Race-week cut ${Math.round(100 - (100 * minutes) / 570)}% 50% planned`),
  ).toBeOnTheScreen();
});

test('compares past tapers on one chart', async () => {
  await openDoneEvent();

  await pressButton('Compare tapers');

  expect(
    screen.getByRole('img', { name: /On race morning: Lakeside 70.3 \+\d+, Spring Half \+\d+/ }),
  ).toBeOnTheScreen();
});

test('logs the race as history after the plan has become read-only', async () => {
  const { connection } = await openDoneEvent();

  await pressButton('Log the race');
  await fillField('Actual duration', '11h30');
  await pressButton('Save session');

  expect(
    connection.queryRows('select date, actualMinutes from sessions where eventId is null'),
  ).toEqual([{ date: addDays(TODAY, -3), actualMinutes: 690 }]);
});

test('starts a new event from an old one', async () => {
  const { connection } = await openDoneEvent();

  await pressButton('Race again');
  await pickDate(addDays(TODAY, 100));
  await toggleCheckbox('This is my usual week');
  await pressButton('Create plan');

  expect(
    connection.queryRows(
      "select isActive from events where name = 'Lakeside 70.3' order by eventDate",
    ),
  ).toEqual([{ isActive: 0 }, { isActive: 1 }]);
  expect(screen.getByLabelText('100 days to go')).toBeOnTheScreen();
});

test('aims the next suggestion at the race rated best ever', async () => {
  await openDoneEvent();
  await rateBestEver();
  await pressButton('Race again');
  await pickDate(addDays(TODAY, 100));

  await pressButton('Suggest for me');

  expect(screen.getByText(/of your best race, Lakeside 70.3/)).toBeOnTheScreen();
});
