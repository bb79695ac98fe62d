import { UnistylesRuntime } from 'react-native-unistyles';
import { buildSessionDraft } from '../../../test/support/builders';
import {
  fillField,
  openActiveEvent,
  openTab,
  pressButton,
  renderApp,
  screen,
  selectOption,
} from '../../../test/support/render-app';
import { openTestStores } from '../../../test/support/test-stores';

async function changeSetting(option: string) {
  await pressButton('Settings');
  await selectOption(option);
  await pressButton('Back');
  await openActiveEvent();
}

test('shows distances in miles', async () => {
  const { stores, connection, createEvent } = await openTestStores();
  const { event } = await createEvent();
  await stores.sessions.addSession(
    event.id,
    buildSessionDraft({ status: 'completed', distanceMeters: 16_093 }),
  );
  await renderApp({ connection });

  await changeSetting('Miles');

  expect(screen.getByText(/· 10 mi$/)).toBeOnTheScreen();
});

test('starts the plan’s week on Sunday', async () => {
  await renderApp({ scenario: 'one-event' });

  await changeSetting('Sunday');
  await openTab('Plan');

  expect(screen.getByRole('heading', { name: 'May 9 – May 15' })).toBeOnTheScreen();
});

test('shows freshness undivided as raw load', async () => {
  const { connection, createEvent } = await openTestStores();
  const { raceFreshness } = await createEvent();
  await renderApp({ connection });

  await changeSetting('Raw load');

  expect(
    screen.getByLabelText(new RegExp(`^Race-day estimate \\+${Math.round(raceFreshness * 5)},`)),
  ).toBeOnTheScreen();
});

test('switches the theme at once', async () => {
  const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');
  await renderApp({ url: '/settings' });

  await selectOption('Dark');

  expect(setTheme).toHaveBeenLastCalledWith('dark');
});

test.each(['', 'erase', 'ERAS'])('does not allow erasing with %p typed', async (text) => {
  await renderApp({ url: '/erase' });

  await fillField('Type ERASE to confirm', text);

  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});
