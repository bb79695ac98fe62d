import { act, fireEvent } from 'expo-router/testing-library';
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
    const { connection } = await openScreenWrite(startingFile, form);
    const button = screen.getByRole('button', { name: form.label });
    let commitCount = 0;
    connection.onStatement = (sql) => {
      if (sql === 'commit') commitCount += 1;
    };

    // React renders nothing until `act` ends, so the button stays, as in a closing animation.
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
      await jest.advanceTimersByTimeAsync(50);
      expect(commitCount).toBe(1);
      fireEvent.press(button);
      await jest.advanceTimersByTimeAsync(50);
    });

    expect(commitCount).toBe(1);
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
    const undoButton = screen.getByRole('button', { name: 'Undo' });
    await pressButton(/^Run intervals/);
    await fillField('Actual duration', '33');
    const saveButton = screen.getByRole('button', { name: 'Save session' });

    // The later write replaces the toast, so only a tap that lands during it can reach Undo.
    await act(async () => {
      app.connection.onStatement = (sql) => {
        if (sql !== 'commit') return;
        app.connection.onStatement = undefined;
        fireEvent.press(undoButton);
      };
      fireEvent.press(saveButton);
      await jest.advanceTimersByTimeAsync(50);
    });
    await settleApp();

    expect(screen.getByText('Too late to undo')).toBeOnTheScreen();
    expect(
      app.connection.queryRows('select status from sessions where actualMinutes = 33'),
    ).toEqual([{ status: 'completed' }]);
  });
});
