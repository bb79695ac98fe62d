import { addDays } from '../../domain/dates/local-date';
import { TODAY } from '../../../test/support/builders';
import { buildLogFile, toPickedFile } from '../../../test/support/import-steps';
import {
  fillField,
  pressButton,
  renderApp,
  screen,
  toggleCheckbox,
} from '../../../test/support/render-app';

async function importRows(...rows: string[]) {
  const app = await renderApp({ url: '/import' });
  app.dependencies.pickFiles.mockResolvedValue([toPickedFile(buildLogFile(...rows))]);
  await pressButton('Choose files');
  await pressButton(/^Import \d/);
  return app;
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /Completed$/ })
    .map(({ props }) => props.accessibilityLabel);
}

test('lists the newest session first', async () => {
  await importRows('2027-04-30,Swim,30,3', '2027-05-03,Run,45,5');

  await pressButton('See your training log');

  expect(listRowLabels()).toEqual([expect.stringMatching(/^Run/), expect.stringMatching(/^Swim/)]);
});

test('shows an edit of imported history', async () => {
  await importRows('2027-05-03,Run,45,5');
  await pressButton('See your training log');

  await pressButton(/^Run, 45 min/);
  await fillField('Actual duration', '50');
  await pressButton('Save session');

  expect(listRowLabels()).toEqual([expect.stringMatching(/^Run, 50 min/)]);
});

test('logs a session by hand as history', async () => {
  const { connection } = await renderApp({ url: '/settings' });
  await pressButton('Training log');

  await pressButton('Log one by hand');
  await pressButton('Save session');

  expect(connection.queryRows('select eventId, date, status from sessions')).toEqual([
    { eventId: null, date: TODAY, status: 'completed' },
  ]);
});

describe('the event editor', () => {
  async function openEditorWithHistory() {
    await importRows(`${addDays(TODAY, -42)},Run,600`, `${addDays(TODAY, -2)},Swim,360`);
    await pressButton('Done');
    await pressButton('Create event');
  }

  test('fills in every logged sport from the last 6 weeks', async () => {
    await openEditorWithHistory();

    await pressButton(/^Use my last 6 weeks/);

    expect(screen.getByLabelText('Run per week')).toHaveDisplayValue('1h 40');
    expect(screen.getByLabelText('Swim per week')).toHaveDisplayValue('1h 00');
  });

  test('fills in only the sports that are chosen', async () => {
    await openEditorWithHistory();
    await toggleCheckbox('Run');

    await pressButton(/^Use my last 6 weeks/);

    expect(screen.getByLabelText('Run per week')).toHaveDisplayValue('1h 40');
    expect(screen.queryByLabelText('Swim per week')).toBeNull();
  });

  test('offers nothing without history', async () => {
    await renderApp({ url: '/event-editor' });

    expect(screen.queryByRole('button', { name: /^Use my last/ })).toBeNull();
  });
});
