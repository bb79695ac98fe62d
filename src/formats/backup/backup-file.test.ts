import * as fc from 'fast-check';
import { strToU8 } from 'fflate';
import versionOne from '../../../test/fixtures/backup-v1.json';
import { openTestStores } from '../../../test/support/test-stores';
import { BackupError, parseBackup } from './backup-file';

const BACKUP_TEXT = JSON.stringify(versionOne);

function getRefusal(bytes: Uint8Array) {
  try {
    parseBackup(bytes);
    return null;
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    return error.refusal;
  }
}

function editBackup(editTables) {
  const backup = JSON.parse(BACKUP_TEXT);
  editTables(backup.tables);
  return strToU8(JSON.stringify(backup));
}

test('reads a backup that an editor saved with a byte-order mark and CRLF', () => {
  const text = `\ufeff${JSON.stringify(versionOne, null, 2).replaceAll('\n', '\r\n')}`;

  expect(parseBackup(strToU8(text)).tables).toEqual(versionOne.tables);
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a CSV file', 'Date,Duration\n2027-05-01,45', 'notBackup'],
  ['other JSON', '{"version":1,"tables":{}}', 'notBackup'],
  ['a later version', '{"format":"race-taper-backup","version":2}', 'newer'],
  ['a file without a version', '{"format":"race-taper-backup"}', 'damaged'],
  ['a truncated file', BACKUP_TEXT.slice(0, -40), 'damaged'],
])('refuses %s', (_, text, expected) => {
  expect(getRefusal(strToU8(text))).toBe(expected);
});

test.each([
  ['a missing table', (tables) => delete tables.checkIns],
  ['an unknown table', (tables) => (tables.shoes = [])],
  ['a missing column', ({ sessions }) => delete sessions[0].status],
  ['an unknown column', ({ sessions }) => (sessions[0].cadence = 90)],
  ['an unknown race type', ({ events }) => (events[0].raceType = 'regatta')],
  ['an unknown workout type', ({ sessions }) => (sessions[0].workoutType = 'fartlek')],
  ['an unknown advice rule', ({ adviceResponses }) => (adviceResponses[0].rule = 'nap')],
  ['a date that does not exist', ({ checkIns }) => (checkIns[0].date = '2027-02-30')],
  ['a date centuries ago', ({ sessions }) => (sessions[0].date = '0027-05-11')],
  ['a value out of range', ({ events }) => (events[0].taperDays = 40)],
  ['a repeated id', ({ sessions }) => sessions.push(sessions[0])],
  ['two check-ins on one date', ({ checkIns }) => checkIns.push({ ...checkIns[0], id: 'other' })],
  ['a session of a missing event', ({ sessions }) => (sessions[0].eventId = 'missing')],
  ['a note of a missing event', ({ recoveryNotes }) => (recoveryNotes[0].eventId = 'missing')],
  ['a session of a missing import', (tables) => (tables.importBatches = [])],
  ['an event without baselines', (tables) => (tables.baselineVolumes = [])],
  ['a planned duration without RPE', ({ sessions }) => (sessions[0].plannedRpe = null)],
  [
    'weekday choices that leave no plan',
    ({ baselineVolumes }) => (baselineVolumes[0].blockedWeekdays = [1, 2, 3, 4, 6]),
  ],
  [
    'two active events',
    ({ events, baselineVolumes }) => {
      events.push({ ...events[0], id: 'other' });
      baselineVolumes.push({ ...baselineVolumes[0], id: 'other:run', eventId: 'other' });
    },
  ],
  [
    'an import whose undo would leave history uncompleted',
    ({ importBatches: [{ priorValues }], sessions }) =>
      priorValues.push({ ...priorValues[0], id: sessions.find(({ eventId }) => !eventId).id }),
  ],
])('refuses %s as damaged', (_, editTables) => {
  expect(getRefusal(editBackup(editTables))).toBe('damaged');
});

test('either refuses a mutated file or accepts one that the database can store', async () => {
  const { stores } = await openTestStores();
  const original = strToU8(BACKUP_TEXT);
  const mutation = fc.tuple(fc.nat(original.length - 1), fc.constantFrom(...strToU8('019-."aZé')));

  await fc.assert(
    fc.asyncProperty(mutation, async ([index, byte]) => {
      const bytes = original.slice();
      bytes[index] = byte;
      if (getRefusal(bytes) === null) await stores.backup.restoreBackup(parseBackup(bytes));
    }),
    { seed: 5, numRuns: 2000 },
  );
});
