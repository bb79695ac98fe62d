import { Platform } from 'react-native';
import { readAllRows } from '../support/import-steps';
import type { MemoryConnection } from '../support/memory-connection';
import { fillField, pressButton, screen, settleApp } from '../support/render-app';
import { FORMS, openScreenWrite, TAP_ACTIONS } from './screen-writes';
import { createStartingFile } from './store-writes';

let startingFile: Uint8Array;

beforeAll(async () => {
  startingFile = await createStartingFile();
});

async function runWithFailingCommit(connection: MemoryConnection, submit: () => Promise<unknown>) {
  connection.onStatement = (sql) => {
    if (sql === 'commit') throw new Error('database or disk is full');
  };
  await submit();
  connection.onStatement = undefined;
}

/** A phone delivers taps during a closing animation, when a test has already unmounted the button. */
function getPressHandler(name: string | RegExp): () => void {
  let element = screen.getByRole('button', { name });
  while (!element.props.onPress) element = element.parent;
  return element.props.onPress;
}

/** No write depends on the platform, so the iOS and Android projects each run half of `cases`. */
function selectPlatformCases<Case>(cases: Case[]): Case[] {
  return cases.filter((_, index) => index % 2 === (Platform.OS === 'ios' ? 0 : 1));
}

const FORM_SUBMISSIONS = Object.entries(FORMS).map(
  ([name, form]) => [name, { ...form, submit: () => pressButton(form.label) }] as const,
);

test.each(selectPlatformCases([...FORM_SUBMISSIONS, ...Object.entries(TAP_ACTIONS)]))(
  '%s shows a failed write, and stores the same input on a retry',
  async (_, write) => {
    const app = await openScreenWrite(startingFile, write);
    await runWithFailingCommit(app.connection, () => write.submit(app));
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(app.countResults()).toBe(0);

    await write.submit(app);

    expect(app.countResults()).toBe(1);
  },
);

test.each(selectPlatformCases(Object.entries(FORMS)))(
  '%s writes once for taps during and just after the write',
  async (_, form) => {
    const { connection, getDialog } = await openScreenWrite(startingFile, form);
    const tapButton = getPressHandler(form.label);
    connection.onStatement = jest.fn();

    await settleApp(50, () => {
      tapButton();
      tapButton();
    });
    await settleApp(50, tapButton);

    const statements = jest.mocked(connection.onStatement).mock.calls.map(([sql]) => sql);
    expect(statements.filter((sql) => sql === 'commit')).toHaveLength(1);
    expect(getDialog()).toBeNull();
  },
);

describe('Undo', () => {
  async function deleteNote() {
    const write = TAP_ACTIONS['deleting a note'];
    const app = await openScreenWrite(startingFile, write);
    const rows = readAllRows(app.connection);
    await write.submit(app);
    return { ...app, rows };
  }

  test('shows its own failure, and reverts the write on Retry', async () => {
    const { connection, rows } = await deleteNote();
    await runWithFailingCommit(connection, () => pressButton('Undo'));
    expect(screen.getByText('Couldn’t undo')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(readAllRows(connection)).toEqual(rows);
  });

  test('says that it is too late, and changes nothing, after a later edit', async () => {
    const write = TAP_ACTIONS['completing a session'];
    const app = await openScreenWrite(startingFile, write);
    await write.submit(app);
    const tapUndo = getPressHandler('Undo');
    await pressButton(/^Run intervals/);
    await fillField('Actual duration', '33');
    await pressButton('Save session');

    await settleApp(50, tapUndo);

    expect(screen.getByText('Too late to undo')).toBeOnTheScreen();
    expect(
      app.connection.queryRows('select status from sessions where actualMinutes = 33'),
    ).toEqual([{ status: 'completed' }]);
  });
});
