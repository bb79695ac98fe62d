import { addDays } from '../../domain/dates/local-date';
import { TODAY } from '../../../test/support/builders';
import {
  fillField,
  openActiveEvent,
  openTab,
  pickDate,
  pressButton,
  renderApp,
  screen,
  selectOption,
  settleApp,
  toggleCheckbox,
} from '../../../test/support/render-app';

async function fillMarathon(dayCount = 60) {
  await pressButton('New event');
  await fillField('Name', 'River Marathon');
  await pickDate(addDays(TODAY, dayCount));
  await pressButton(/^Race type/);
  await selectOption('Marathon');
}

async function fillConfirmedMarathon(dayCount?: number) {
  await fillMarathon(dayCount);
  await toggleCheckbox('This is my usual week');
}

async function openEditor() {
  await openActiveEvent();
  await pressButton('Event menu');
  await pressButton('Edit event');
}

const readActiveNames = (connection) =>
  connection.queryRows('select name from events where isActive').map(({ name }) => name);
const readSessions = (connection) => connection.queryRows('select * from sessions order by id');

describe('creating', () => {
  test('needs a race type’s baselines to be confirmed', async () => {
    const { connection } = await renderApp();
    await fillMarathon();

    await pressButton('Create plan');

    expect(screen.getByText(/^Confirm your usual training/)).toBeOnTheScreen();
    expect(readActiveNames(connection)).toEqual([]);
  });

  test('needs only a name, a date, a race type and that confirmation', async () => {
    const { connection } = await renderApp();
    await fillConfirmedMarathon();

    await pressButton('Create plan');

    expect(readActiveNames(connection)).toEqual(['River Marathon']);
  });

  test('shows an error when no sport is chosen', async () => {
    await renderApp({ url: '/event-editor' });

    await pressButton('Create plan');

    expect(screen.getByText('Choose at least one sport')).toBeOnTheScreen();
  });

  test('retains each baseline when a sport is added before it', async () => {
    await renderApp();
    await fillMarathon();

    await toggleCheckbox('Swim');

    expect(screen.getByLabelText('Run per week')).toHaveDisplayValue('5h 00');
    expect(screen.getByLabelText('Swim per week')).toHaveDisplayValue('');
  });

  test('saves no baseline for a sport that was removed', async () => {
    const { connection } = await renderApp();
    await fillConfirmedMarathon();
    await toggleCheckbox('Swim');
    await fillField('Swim per week', '90');

    await toggleCheckbox('Run');
    await pressButton('Create plan');

    expect(connection.queryRows('select sport, weeklyMinutes from baselineVolumes')).toEqual([
      { sport: 'swim', weeklyMinutes: 90 },
    ]);
  });

  test('updates the preview as the numbers change', async () => {
    await renderApp();
    await fillMarathon();

    await fillField('Reduction', '50');

    expect(screen.getByText('5h 00 a week → 2h 30')).toBeOnTheScreen();
  });

  test('previews the estimate that the dashboard then shows', async () => {
    await renderApp();
    await fillConfirmedMarathon();
    const previewLabel = screen.getByLabelText(/^Race-day estimate/).props['aria-label'];

    await pressButton('Create plan');

    expect(screen.getByLabelText(previewLabel)).toBeOnTheScreen();
  });

  test('explains a suggestion and fills in its values', async () => {
    await renderApp();
    await fillMarathon();

    await pressButton('Suggest for me');

    const [length, reduction] = ['Taper length', 'Reduction'].map(
      (label) => screen.getByLabelText(label).props.value,
    );
    expect(screen.getByText(new RegExp(`^${length} at ${reduction} less gives`))).toBeOnTheScreen();
  });

  test('says when no suggestion reaches the fresh band', async () => {
    await renderApp();
    await fillMarathon();
    await fillField('Run per week', '45');

    await pressButton('Suggest for me');

    expect(
      screen.getByText(/^No usual taper for this race gets you into the fresh band/),
    ).toBeOnTheScreen();
  });

  test.each([
    [60, 1],
    [30, 0],
  ])('%d days out, shows %d switch for base days', async (dayCount, switchCount) => {
    await renderApp();

    await fillMarathon(dayCount);

    expect(screen.queryAllByRole('switch', { name: /^Start today/ })).toHaveLength(switchCount);
  });

  test('names the choice that prevents a plan, and blocks saving', async () => {
    const { connection } = await renderApp();
    await fillConfirmedMarathon();
    await pressButton('Shape the plan');

    await selectOption('Long run day: Monday');
    await pressButton('Create plan');

    expect(screen.getByText(/long day, Monday, is also your recovery day/)).toBeOnTheScreen();
    expect(readActiveNames(connection)).toEqual([]);
  });

  test.each([
    ['Make active', 'River Marathon'],
    ['Not now', 'City Marathon'],
  ])('answering %p leaves %s active', async (answer, name) => {
    const { connection, answerDialog } = await renderApp({ scenario: 'one-event' });
    await fillConfirmedMarathon();

    await pressButton('Create plan');
    await answerDialog(answer);

    expect(readActiveNames(connection)).toEqual([name]);
  });

  test.each([
    [null, 1],
    ['Discard', 0],
  ])('answering %p to the discard prompt leaves %d editor open', async (answer, editorCount) => {
    const { answerDialog } = await renderApp();
    await fillMarathon();

    await pressButton('Close');
    await answerDialog(answer);

    expect(screen.queryAllByLabelText('Name')).toHaveLength(editorCount);
  });
});

describe('editing', () => {
  test('saves a new name without asking to regenerate', async () => {
    const { connection } = await renderApp({ scenario: 'one-event' });
    await openEditor();

    await fillField('Name', 'Renamed');
    await pressButton('Save changes');

    expect(readActiveNames(connection)).toEqual(['Renamed']);
  });

  test.each([
    ['Keep current plan', true],
    ['Regenerate', false],
  ])('answering %p leaves the sessions unchanged: %s', async (answer, isUnchanged) => {
    const { connection, answerDialog } = await renderApp({ scenario: 'one-event' });
    const sessions = JSON.stringify(readSessions(connection));
    await openEditor();

    await pressButton('Increase Reduction');
    await pressButton('Save changes');
    await answerDialog(answer);

    expect(JSON.stringify(readSessions(connection)) === sessions).toBe(isUnchanged);
  });

  test('offers only to regenerate for a changed date', async () => {
    const { getDialog } = await renderApp({ scenario: 'one-event' });
    await openEditor();

    await pickDate(addDays(TODAY, 30));
    await pressButton('Save changes');

    expect(getDialog().actions).toMatchObject([{ label: 'Regenerate' }]);
  });

  test('asks about the athlete’s own changes before regenerating', async () => {
    const { getDialog, answerDialog } = await renderApp({ scenario: 'mixed-week' });
    await openEditor();
    await pressButton('Increase Reduction');
    await pressButton('Save changes');

    await answerDialog('Regenerate');

    expect(getDialog().title).toBe('Keep your own changes?');
  });

  test('counts completed sessions in the delete prompt and can keep them', async () => {
    const { connection, getDialog, answerDialog } = await renderApp({ scenario: 'build' });
    const completedCount = readSessions(connection).filter(
      ({ status }) => status === 'completed',
    ).length;
    await openEditor();

    await pressButton('Delete event');
    expect(getDialog().message).toContain(`${completedCount} completed sessions`);
    await answerDialog('Delete, keep history');

    expect(readSessions(connection)).toHaveLength(completedCount);
  });

  test('restarts a lapsed plan from today once the baseline is confirmed', async () => {
    const { connection } = await renderApp({ scenario: 'lapsed' });
    await openActiveEvent();

    await pressButton('Restart the plan');
    await toggleCheckbox('This is my usual week');
    await pressButton('Restart from today');

    expect(connection.queryRows('select planStartDate from events')).toEqual([
      { planStartDate: TODAY },
    ]);
  });
});

describe('switching', () => {
  test('activates an event from its dashboard', async () => {
    const { connection } = await renderApp({ scenario: 'mid-taper' });
    await pressButton(/Harbour Swim/);

    await pressButton('Make active');

    expect(readActiveNames(connection)).toEqual(['Harbour Swim']);
  });

  test('offers the next event after a race', async () => {
    const { connection, setNow } = await renderApp({ scenario: 'mid-taper' });
    setNow(new Date(2027, 4, 21, 9));
    await settleApp(60_000);

    await pressButton('Make active');

    expect(readActiveNames(connection)).toEqual(['Harbour Swim']);
  });

  test('shows each tab for the event that was opened', async () => {
    await renderApp({ scenario: 'mid-taper' });
    await openActiveEvent();
    await pressButton('All events');

    await pressButton(/Spring Half/);
    await openTab('Plan');

    expect(screen.getByText('Race week · Read-only')).toBeOnTheScreen();
  });
});
