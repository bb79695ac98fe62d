import ICAL from 'ical.js';
import { buildBaselines, buildEventDraft, TODAY } from '../../../test/support/builders';
import { openTestStores } from '../../../test/support/test-stores';
import { isPending } from '../../domain/model/session';

async function openPlan(overrides = {}, today = TODAY) {
  const context = await openTestStores({ today });
  const { event } = await context.createEvent(overrides);
  const readText = async () => (await context.stores.backup.createCalendarFile(event.id)).content;
  const readEntries = async () =>
    new ICAL.Component(ICAL.parse(await readText()))
      .getAllSubcomponents('vevent')
      .map((component) => new ICAL.Event(component));
  return { ...context, event, readText, readEntries };
}

afterEach(() => setTimeZone('UTC'));

test.each([
  ['Europe/London', '2027-03-20', '2027-04-04'],
  ['America/Sao_Paulo', '2018-10-28', '2018-11-11'],
  ['Pacific/Auckland', '2027-03-28', '2027-04-11'],
])(
  'gives each session its own whole day across the clock change in %s',
  async (zone, today, eventDate) => {
    setTimeZone(zone);
    const { stores, readEntries } = await openPlan({ eventDate }, today);

    const entries = await readEntries();

    expect(entries.map(({ startDate }) => startDate.toString())).toEqual([
      ...stores.sessions.all.map(({ date }) => date).sort(),
      eventDate,
    ]);
    for (const { startDate, duration } of entries)
      expect([startDate.isDate, duration.toString()]).toEqual([true, 'P1D']);
  },
);

test('keeps every id, each unique, through a regeneration', async () => {
  const overrides = { baselines: buildBaselines({ swim: 120, bike: 300, run: 200 }) };
  const { stores, event, readEntries } = await openPlan(overrides);
  const listUids = async () => (await readEntries()).map(({ uid }) => uid);
  const uids = await listUids();

  await stores.events.updateEvent(event.id, buildEventDraft(overrides), 'replaceEdits');

  expect(await listUids()).toEqual([...new Set(uids)]);
});

test('updates the entry of a moved session instead of adding one', async () => {
  const { stores, readEntries, setToday } = await openPlan();
  const [original] = await readEntries();
  await stores.sessions.editSession(stores.sessions.all.find(isPending).id, { date: '2027-05-17' });
  setToday('2027-05-12');

  const moved = (await readEntries()).find(({ uid }) => uid === original.uid);

  expect(moved.startDate.toString()).toBe('2027-05-17');
  expect(moved.sequence).toBeGreaterThan(original.sequence);
});

test('cancels the entry of a skipped session', async () => {
  const { stores, readEntries } = await openPlan();
  await stores.sessions.setStatus(stores.sessions.all.find(isPending).id, 'skipped');

  const [entry] = await readEntries();

  expect(entry.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

test('escapes text and folds lines at 75 octets without splitting a character', async () => {
  const name = `Côte; d’Azur, \\ ${'🏁東'.repeat(30)}`;
  const notes = 'Wave 3\nEND:VEVENT';
  const { readText, readEntries } = await openPlan({ name, notes });

  const lines = (await readText()).split('\r\n');

  expect((await readEntries()).at(-1)).toMatchObject({
    summary: `Race day: ${name}`,
    description: notes,
  });
  expect(lines.filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed())).toEqual([]);
});
