import { buildCheckInDraft, TODAY } from '../../../test/support/builders';
import {
  openActiveEvent,
  pressButton,
  renderApp,
  screen,
  toggleCheckbox,
} from '../../../test/support/render-app';
import { openTestStores } from '../../../test/support/test-stores';
import { formatSigned } from '../../domain/text/format-quantity';

async function openDashboard(scenario: string) {
  const app = await renderApp({ scenario });
  await openActiveEvent();
  const readStatuses = (comparison: string) =>
    app.connection
      .queryRows(
        `select status from sessions where kind != 'recovery' and date ${comparison} ? order by date desc, kind`,
        [TODAY],
      )
      .map(({ status }) => status);
  return { ...app, readStatuses };
}

test('completes a session in one tap, with a haptic', async () => {
  const { readStatuses, dependencies } = await openDashboard('one-event');

  await toggleCheckbox('Run intervals done');

  expect(readStatuses('=')).toEqual(['completed']);
  expect(dependencies.triggerHaptic).toHaveBeenCalledWith('success');
});

test('checks a session’s checkbox while its write is in progress', async () => {
  const { connection } = await openDashboard('one-event');
  jest.spyOn(connection, 'getAllAsync').mockReturnValue(new Promise(() => undefined));

  await toggleCheckbox('Run intervals done');

  expect(screen.getByRole('checkbox', { name: 'Run intervals done' })).toBeChecked();
});

test('unchecks the checkbox when the write fails', async () => {
  const { connection } = await openDashboard('one-event');
  connection.onStatement = (sql) => {
    if (sql === 'commit') throw new Error('database or disk is full');
  };

  await toggleCheckbox('Run intervals done');

  expect(screen.getByRole('checkbox', { name: 'Run intervals done' })).not.toBeChecked();
});

test('undoes a completion', async () => {
  const { readStatuses } = await openDashboard('one-event');
  await toggleCheckbox('Run intervals done');

  await pressButton('Undo');

  expect(readStatuses('=')).toEqual(['planned']);
});

test('tells the athlete what today’s workout is', async () => {
  await openDashboard('one-event');

  expect(
    screen.getByText(/min warm-up\s\d × 3 min hard with 2 min jog\s\d+ min cool-down/),
  ).toBeOnTheScreen();
});

test('shows a prompt in place of the label and the forecast while most sessions are unlogged', async () => {
  await openDashboard('unlogged');

  expect(screen.getByRole('button', { name: 'Log past sessions' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Race-day estimate|Fresh,|Detrained risk/)).toBeNull();
});

test('confirms and skips unlogged sessions together', async () => {
  const { readStatuses } = await openDashboard('unlogged');
  const skippedCount = readStatuses('<').filter((status) => status === 'skipped').length;
  await pressButton('Log past sessions');

  await toggleCheckbox(/^Long ride/);
  await pressButton(/^Log \d+ done, 1 skipped/);

  expect(readStatuses('<').filter((status) => status !== 'completed')).toEqual(
    Array(skippedCount + 1).fill('skipped'),
  );
});

test('shows the date of a readiness that is not today’s', async () => {
  await openDashboard('build');

  expect(
    screen.getByRole('button', { name: /^Readiness, \d+, Check in, for today, Last: Yesterday/ }),
  ).toBeOnTheScreen();
});

test('says when the plan has not started', async () => {
  await openDashboard('before-plan');

  expect(screen.getByText(/^Your plan starts/)).toBeOnTheScreen();
});

describe('advice', () => {
  test('warns an ill athlete in race week not to race with a fever', async () => {
    await openDashboard('ill');

    expect(screen.getByText(/Don’t race with a fever or chest symptoms/)).toBeOnTheScreen();
  });

  test('changes nothing while it is only previewed', async () => {
    const { readStatuses } = await openDashboard('ill');

    await pressButton('Skip today’s training');

    expect(readStatuses('=')).toEqual(['planned', 'planned']);
  });

  test('previews its effect in points under the raw scale', async () => {
    const { stores, connection, createEvent } = await openTestStores();
    const model = await createEvent();
    const pointsText = formatSigned(model.raceFreshness);
    await stores.checkIns.saveCheckIn(buildCheckInDraft({ isIll: true }));
    await stores.settings.updateSettings({ freshnessScale: 'raw' });
    await renderApp({ connection });
    await openActiveEvent();

    await pressButton('Skip today’s training');

    expect(screen.getByText(`${pointsText} →`)).toBeOnTheScreen();
  });

  test('applies on a tap and does not return', async () => {
    const { readStatuses } = await openDashboard('ill');
    await pressButton('Skip today’s training');

    await pressButton('Apply');

    expect(readStatuses('=')).toEqual(['skipped', 'skipped']);
    expect(screen.queryByText('Rest today')).toBeNull();
  });

  test('returns with the sessions when it is undone', async () => {
    const { readStatuses } = await openDashboard('ill');
    await pressButton('Skip today’s training');
    await pressButton('Apply');

    await pressButton('Undo');

    expect(readStatuses('=')).toEqual(['planned', 'planned']);
    expect(screen.getByText('Rest today')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const { connection } = await openDashboard('ill');
    await pressButton('Dismiss');
    screen.unmount();

    await renderApp({ connection });
    await openActiveEvent();

    expect(screen.queryByText('Rest today')).toBeNull();
  });
});
