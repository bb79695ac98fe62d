import versionOne from '../../../test/fixtures/backup-v1.json';
import { buildTextFile } from '../../../test/support/activity-fixtures';
import { readAllRows, toPickedFile } from '../../../test/support/import-steps';
import { pressButton, renderApp, screen } from '../../../test/support/render-app';

const BACKUP_TEXT = JSON.stringify(versionOne);

function openSettings() {
  return renderApp({ url: '/settings', scenario: 'one-event' });
}

async function chooseBackup(text: string) {
  const app = await openSettings();
  const rows = readAllRows(app.connection);
  app.dependencies.pickFiles.mockResolvedValue([toPickedFile(buildTextFile(text))]);
  await pressButton('Restore from a backup');
  await pressButton('Choose backup file');
  return { ...app, rows };
}

test.each([
  ['Back up now', 'race-taper-backup-2027-05-11.json', 'application/json'],
  ['Sessions as CSV', 'race-taper-sessions-2027-05-11.csv', 'text/csv'],
  ['Check-ins as CSV', 'race-taper-check-ins-2027-05-11.csv', 'text/csv'],
  ['Plan as a calendar', 'race-taper-plan-2027-06-24.ics', 'text/calendar'],
])('%s shares %s', async (label, name, mimeType) => {
  const { dependencies } = await openSettings();

  await pressButton(new RegExp(`^${label}`));

  expect(dependencies.shareFile.mock.calls).toMatchObject([[{ name, mimeType }]]);
});

test.each([
  ['Yes, saved', 'Last backup: Today'],
  [null, 'No backup yet'],
])('answering %p after the share sheet shows %p', async (answer, text) => {
  const { answerDialog } = await openSettings();

  await pressButton('Back up now');
  await answerDialog(answer);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('says so when a backup cannot be shared', async () => {
  const { dependencies } = await openSettings();
  dependencies.shareFile.mockRejectedValue(new Error('no space left on device'));

  await pressButton(/^Back up now/);

  expect(screen.getByText('Couldn’t finish the export')).toBeOnTheScreen();
});

test('previews what a restore replaces, without changing it', async () => {
  const { connection, dependencies, rows } = await chooseBackup(BACKUP_TEXT);

  expect(screen.getByLabelText('Completed sessions from 0 to 2')).toBeOnTheScreen();
  expect(readAllRows(connection)).toEqual(rows);
  expect(dependencies.deleteCachedFiles).toHaveBeenCalled();
});

test.each([
  ['That isn’t a backup', 'Date,Duration'],
  ['This backup is damaged', BACKUP_TEXT.slice(0, 900)],
  ['Update the app first', JSON.stringify({ ...versionOne, version: 99 })],
])('refuses a file with “%s”', async (title, text) => {
  const { connection, rows } = await chooseBackup(text);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(readAllRows(connection)).toEqual(rows);
});
