import { buildTextFile } from '../../../test/support/activity-fixtures';
import { TODAY } from '../../../test/support/builders';
import { buildLogFile, toPickedFile } from '../../../test/support/import-steps';
import {
  pressButton,
  renderApp,
  screen,
  selectOption,
  settleApp,
  toggleCheckbox,
  toggleSwitch,
} from '../../../test/support/render-app';

const TWO_ROWS = buildLogFile('2027-05-03,Run,45,5', '2027-05-04,Swim,30');

async function openImport(files, scenario?: string) {
  const app = await renderApp({ url: '/import', scenario });
  app.dependencies.pickFiles.mockResolvedValue(files.map(toPickedFile));
  await pressButton('Choose files');
  const listCompleted = () =>
    app.connection.queryRows("select * from sessions where status = 'completed' order by date");
  return { ...app, listCompleted };
}

test('leads from the empty events screen to the steps for a service', async () => {
  await renderApp();

  await pressButton('Import past training');
  await pressButton('Strava');

  expect(screen.getByText(/choose activities\.csv/)).toBeOnTheScreen();
});

test('names the planned session that an activity completes, and saves it', async () => {
  const { listCompleted } = await openImport([buildLogFile(`${TODAY},Run,50`)], 'one-event');
  expect(screen.getByRole('checkbox', { name: /Run · Today.*Completes your/ })).toBeChecked();

  await pressButton('Import 1 activity');

  expect(screen.getByLabelText('1 activity imported')).toBeOnTheScreen();
  expect(listCompleted()).toMatchObject([{ eventId: expect.any(String), actualMinutes: 50 }]);
});

test('says which rows were left out, and why', async () => {
  await openImport([buildLogFile('2027-05-03,Run,45', '2027-05-04,Run,soon', '2028-01-01,Run,45')]);

  await selectOption('Left out 2');

  expect(screen.getByText('Row 3 of log.csv')).toBeOnTheScreen();
  expect(screen.getByText(/“soon” is not a duration/)).toBeOnTheScreen();
  expect(screen.getByText(/still to come/)).toBeOnTheScreen();
});

test('explains an unreadable file, and accepts another', async () => {
  const { dependencies } = await openImport([buildTextFile('', 'ride.fit')]);
  expect(screen.getByText('This file is empty.')).toBeOnTheScreen();
  dependencies.pickFiles.mockResolvedValue([toPickedFile(TWO_ROWS)]);

  await pressButton('Choose other files');

  expect(screen.getByLabelText('2 activities to import')).toBeOnTheScreen();
});

test('shows progress, and returns to the start on Cancel', async () => {
  const { dependencies } = await renderApp({ url: '/import' });
  const readBytes = () => new Promise((resolve) => setTimeout(resolve, 5000, TWO_ROWS.bytes));
  dependencies.pickFiles.mockResolvedValue([{ ...toPickedFile(TWO_ROWS), readBytes }]);
  await pressButton('Choose files');
  expect(screen.getByText('log.csv')).toBeOnTheScreen();

  await pressButton('Cancel');
  await settleApp(5000);

  expect(screen.getByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
});

test('imports only once the unit, the date order and the sport are answered', async () => {
  const file = buildTextFile('Date,Sport,Duration,Distance\n03/04/2027,Hyrox,45,5');
  const { listCompleted } = await openImport([file]);
  await pressButton('Import 1 activity');
  expect(screen.getByText('Answer the questions above first')).toBeOnTheScreen();

  await selectOption('Miles');
  await selectOption('March 4');
  await pressButton(/^“Hyrox”/);
  await selectOption('Run');
  await pressButton('Import 1 activity');

  expect(listCompleted()).toMatchObject([
    { date: '2027-03-04', kind: 'run', distanceMeters: 8047 },
  ]);
});

test('applies the chosen effort only where none is recorded', async () => {
  const { listCompleted } = await openImport([TWO_ROWS]);

  await pressButton(/^Effort when not recorded/);
  await selectOption('RPE 7 hard');
  await pressButton('Import 2 activities');

  expect(listCompleted()).toMatchObject([
    { actualRpe: 5, isRpeEstimated: 0 },
    { actualRpe: 7, isRpeEstimated: 1 },
  ]);
});

test('ticks every walk with one switch', async () => {
  await openImport([buildLogFile('2027-05-03,Walk,45', '2027-05-04,Hike,90')]);
  expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();

  await toggleSwitch(/^Include walks and the like/);

  expect(screen.getByRole('button', { name: 'Import 2 activities' })).toBeEnabled();
});

test('counts a duplicate only when it is ticked as a separate session', async () => {
  const { listCompleted } = await openImport([TWO_ROWS, TWO_ROWS]);

  await selectOption('Duplicates 2');
  await toggleCheckbox(/^Swim.*Also in log\.csv/);
  await pressButton('Import 3 activities');

  expect(listCompleted().map(({ kind }) => kind)).toEqual(['run', 'swim', 'swim']);
});

test('asks before choices are discarded', async () => {
  const { getDialog } = await openImport([TWO_ROWS]);
  await toggleCheckbox(/^Swim/);

  await pressButton('Close');

  expect(getDialog().title).toBe('Discard your changes?');
});

test('undoes an import from the recent imports, after a confirmation', async () => {
  const { listCompleted, answerDialog } = await openImport([TWO_ROWS]);
  await pressButton('Import 2 activities');
  await pressButton('Done');
  await pressButton('Import past training');

  await pressButton('Undo import of log.csv');
  await answerDialog('Undo import');

  expect(listCompleted()).toEqual([]);
  expect(screen.queryByText('Recent imports')).toBeNull();
});
