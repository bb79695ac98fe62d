import { AppState } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { openMemoryConnection } from '../../../test/support/memory-connection';
import { pressButton, renderApp, screen, settleApp } from '../../../test/support/render-app';
import { openTestStores } from '../../../test/support/test-stores';

async function renderFailing(pattern: RegExp, message: string, connection?) {
  const sqlite = connection ?? (await openMemoryConnection());
  sqlite.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error(message);
  };
  return renderApp({ connection: sqlite });
}

test('opens after Retry once a failed migration can succeed', async () => {
  const { connection } = await renderFailing(/create table sessions/, 'disk I/O error');
  expect(screen.getByText('Couldn’t update your data')).toBeOnTheScreen();
  connection.onStatement = undefined;

  await pressButton('Retry');

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});

test.each([
  ['database is locked', 'Your data is busy'],
  ['database or disk is full', 'Your phone is full'],
  ['database disk image is malformed', 'Your data can’t be read'],
])('explains %p without deleting the database', async (message, title) => {
  const { dependencies } = await renderFailing(/sqlite_master/, message);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(dependencies.deleteDatabase).not.toHaveBeenCalled();
});

test('recognizes a file that is not a database as corrupt', async () => {
  await renderApp({ connection: await openMemoryConnection(new Uint8Array(4096).fill(7)) });

  expect(screen.getByText('Your data can’t be read')).toBeOnTheScreen();
});

test.each([
  [null, 0],
  ['Delete and start over', 1],
])('answering %p to Start over deletes the database %d times', async (answer, callCount) => {
  const { dependencies, answerDialog } = await renderFailing(
    /sqlite_master/,
    'database disk image is malformed',
  );

  await pressButton('Start over');
  await answerDialog(answer);

  expect(dependencies.deleteDatabase).toHaveBeenCalledTimes(callCount);
});

test('leaves a database from a newer version untouched', async () => {
  const { connection } = await openTestStores();
  connection.queryRows("insert into schemaVersions values ('9999-future', '2099-01-01')");
  const fileBytes = connection.exportFile();

  await renderApp({ connection });

  expect(screen.getByText('Please update the app')).toBeOnTheScreen();
  expect(connection.exportFile()).toEqual(fileBytes);
});

test('explains corruption that only the history reveals', async () => {
  await renderFailing(
    /"recoveryNotes"/,
    'database disk image is malformed',
    (await openTestStores()).connection,
  );

  await settleApp(1000);

  expect(screen.getByText('Your data can’t be read')).toBeOnTheScreen();
});

test('catches a render fault', async () => {
  const { connection, createEvent } = await openTestStores();
  await createEvent();
  connection.queryRows(`update events set sports = '["unknown"]'`);
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderApp({ connection });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('applies the stored theme at start', async () => {
  const { stores, connection } = await openTestStores();
  await stores.settings.updateSettings({ theme: 'dark' });
  const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');

  const { dependencies } = await renderApp({ connection });

  expect(setTheme).toHaveBeenLastCalledWith('dark');
  expect(dependencies.setSystemTheme).toHaveBeenLastCalledWith('dark');
});

test('advances today when the app stays open past midnight', async () => {
  const { setNow } = await renderApp({ scenario: 'one-event' });
  setNow(new Date(2027, 4, 12, 0, 0));

  await settleApp(60_000);

  expect(screen.getByRole('button', { name: /43 days to go/ })).toBeOnTheScreen();
});

test('advances today on return to the foreground', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  addListener.mockClear();
  const { setNow } = await renderApp({ scenario: 'one-event' });
  setNow(new Date(2027, 4, 15, 9));

  await settleApp(0, () =>
    addListener.mock.calls.forEach(([, notifyListener]) => notifyListener('active')),
  );

  expect(screen.getByRole('button', { name: /40 days to go/ })).toBeOnTheScreen();
});
