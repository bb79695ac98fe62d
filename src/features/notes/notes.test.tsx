import {
  fillField,
  openActiveEvent,
  openTab,
  pressButton,
  renderApp,
  screen,
  selectOption,
} from '../../../test/support/render-app';

async function openNotes(scenario: string) {
  await renderApp({ scenario });
  await openActiveEvent();
  await openTab('Notes');
}

const listNoteHeadings = () =>
  screen
    .getAllByRole('button', { name: /: / })
    .map(({ props }) => props.accessibilityLabel.split(':')[0]);

test('lists the event’s notes, then recovery and check-in notes, newest first', async () => {
  await openNotes('mid-taper');

  expect(listNoteHeadings()).toEqual([
    'Event notes',
    'Yesterday · Massage',
    'Sun, May 9 · Check-in',
    'Fri, May 7 · Nutrition',
    'Sun, Apr 25 · Injury',
  ]);
});

test('filters by tag', async () => {
  await openNotes('mid-taper');

  await pressButton('Filter by tag');
  await selectOption('Injury');

  expect(listNoteHeadings()).toEqual(['Sun, Apr 25 · Injury']);
});

test('adds a note from the empty state', async () => {
  await openNotes('one-event');

  await pressButton('Add a note');
  await fillField('Note', 'Long flight');
  await selectOption('Travel');
  await pressButton('Save note');

  expect(screen.getByRole('button', { name: 'Today · Travel: Long flight' })).toBeOnTheScreen();
});

test('edits a note', async () => {
  await openNotes('mid-taper');

  await pressButton(/Massage: /);
  await fillField('Note', 'Calves only');
  await pressButton('Save note');

  expect(screen.getByText('Calves only')).toBeOnTheScreen();
});

test('deletes a note', async () => {
  await openNotes('mid-taper');

  await pressButton(/Massage: /);
  await pressButton('Delete note');

  expect(listNoteHeadings()).not.toContain('Yesterday · Massage');
});

test('adds a note to a Done event', async () => {
  await openNotes('done');

  await pressButton('New note');
  await fillField('Note', 'Quads sore');
  await pressButton('Save note');

  expect(screen.getByText('Quads sore')).toBeOnTheScreen();
});
