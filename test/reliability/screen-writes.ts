import { addDays } from '../../src/domain/dates/local-date';
import backup from '../fixtures/backup-v1.json';
import { buildTextFile } from '../support/activity-fixtures';
import { TODAY } from '../support/builders';
import { buildLogFile, toPickedFile } from '../support/import-steps';
import { openMemoryConnection } from '../support/memory-connection';
import {
  fillField,
  longPressButton,
  pickDate,
  pressButton,
  renderApp,
  selectOption,
  toggleCheckbox,
} from '../support/render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

interface ScreenWrite {
  url: string;
  today?: string;
  /** Enters the athlete's input. It runs once, so a retry relies on the screen having retained it. */
  prepare?: (app: App) => Promise<unknown>;
  /** Returns a row only once the write, with all of its input, is stored. */
  resultSql: string;
}

/** A screen or sheet that is submitted with the button `label`. */
interface Form extends ScreenWrite {
  label: string | RegExp;
}

interface TapAction extends ScreenWrite {
  submit: (app: App) => Promise<unknown>;
}

const INTERVALS =
  "sessions where workoutType = 'intervals' and eventId = (select id from events where isActive)";

/** The query of each placeholder in a `url`. */
const ID_QUERIES = {
  eventId: 'select id from events where isActive',
  laterEventId: 'select id from events where not isActive',
  sessionId: `select id from ${INTERVALS}`,
  noteId: 'select id from recoveryNotes',
};
const EVENT_URL = '/event/{eventId}';
const SESSION_URL = '/session?sessionId={sessionId}';

const selectNoRow = (source: string) => `select 1 where not exists (select 1 from ${source})`;
const selectIntervals = (condition: string) => `select 1 from ${INTERVALS} and ${condition}`;

function setPickedFile({ dependencies }: App, file) {
  dependencies.pickFiles.mockResolvedValue([toPickedFile(file)]);
}

export const FORMS: Record<string, Form> = {
  'the new event form': {
    url: '/event-editor?templateId={eventId}',
    today: addDays(TODAY, 10),
    async prepare() {
      await fillField('Name', 'Autumn 10K');
      await pickDate(addDays(TODAY, 20));
      await toggleCheckbox('This is my usual week');
    },
    label: 'Create plan',
    resultSql: "select 1 from events where name = 'Autumn 10K' and isActive",
  },
  'the event editor': {
    url: '/event-editor?eventId={eventId}',
    prepare: () => fillField('Name', 'Renamed'),
    label: 'Save changes',
    resultSql: "select 1 from events where name = 'Renamed'",
  },
  'the session form': {
    url: '/session?eventId={eventId}',
    prepare: () => fillField('Planned duration', '1:35'),
    label: 'Save session',
    resultSql: 'select 1 from sessions where plannedMinutes = 95',
  },
  'the check-in form': {
    url: '/check-in',
    prepare: () => fillField('Note', 'Slept badly'),
    label: 'Update check-in',
    resultSql: "select 1 from checkIns where note = 'Slept badly'",
  },
  'the note form': {
    url: '/note',
    prepare: () => fillField('Note', 'Long flight'),
    label: 'Save note',
    resultSql: "select 1 from recoveryNotes where text = 'Long flight'",
  },
  'the race review': {
    url: '/race-review?eventId={eventId}',
    today: addDays(TODAY, 4),
    prepare: () => fillField('Result', '39:59'),
    label: 'Save review',
    resultSql: "select 1 from events where resultText = '39:59'",
  },
  'the adjust sheet': {
    url: `${EVENT_URL}/plan`,
    async prepare() {
      await pressButton('Adjust week');
      await fillField('Change', '-30');
    },
    label: 'Apply',
    resultSql: selectIntervals('adjustedPct = -30'),
  },
  'the advice sheet': {
    url: EVENT_URL,
    prepare: () => pressButton('Skip today’s training'),
    label: 'Apply',
    resultSql: selectIntervals("status = 'skipped'"),
  },
  'the unlogged sheet': {
    url: EVENT_URL,
    today: addDays(TODAY, 3),
    async prepare() {
      await pressButton(/^Log (past )?sessions?/);
      await pressButton('Untick all');
    },
    label: /^Log 0 done/,
    resultSql: "select 1 from sessions where date = '2027-05-13' and status = 'skipped'",
  },
  'the import review': {
    url: '/import',
    async prepare(app) {
      setPickedFile(app, buildLogFile('2027-04-03,Run,47,5', '2027-04-04,Swim,31'));
      await pressButton('Choose files');
      await toggleCheckbox(/^Swim/);
    },
    label: 'Import 1 activity',
    resultSql: "select 1 from sessions where date like '2027-04%'",
  },
  'the restore preview': {
    url: '/restore',
    async prepare(app) {
      setPickedFile(app, buildTextFile(JSON.stringify(backup)));
      await pressButton('Choose backup file');
    },
    label: 'Replace my data',
    resultSql: 'select 1 where (select count(*) from events) = 1',
  },
  'the erase screen': {
    url: '/erase',
    prepare: () => fillField('Type ERASE to confirm', 'ERASE'),
    label: 'Erase everything',
    resultSql: selectNoRow('events'),
  },
};

export const TAP_ACTIONS: Record<string, TapAction> = {
  'completing a session': {
    url: EVENT_URL,
    submit: () => toggleCheckbox('Run intervals done'),
    resultSql: selectIntervals("status = 'completed'"),
  },
  'moving a session': {
    url: EVENT_URL,
    async submit() {
      await longPressButton(/^Run intervals/);
      await pressButton('Move to day');
      await selectOption('Tomorrow');
    },
    resultSql: selectIntervals("date = '2027-05-12'"),
  },
  'duplicating a session': {
    url: SESSION_URL,
    submit: () => pressButton('Duplicate'),
    resultSql: selectIntervals('isUserEdited'),
  },
  'deleting a session': {
    url: SESSION_URL,
    submit: () => pressButton('Delete session'),
    resultSql: selectNoRow(INTERVALS),
  },
  'dismissing advice': {
    url: EVENT_URL,
    submit: () => pressButton('Dismiss'),
    resultSql: "select 1 from adviceResponses where rule = 'injury'",
  },
  'regenerating a plan': {
    url: EVENT_URL,
    prepare: async ({ setNow }) => setNow(new Date(`${TODAY}T13:00`)),
    async submit({ answerDialog }) {
      await pressButton('Event menu');
      await pressButton('Regenerate plan');
      await answerDialog('Regenerate');
    },
    resultSql: selectIntervals('createdAt > (select max(createdAt) from events)'),
  },
  'deleting an event': {
    url: '/event-editor?eventId={eventId}',
    async submit({ answerDialog }) {
      await pressButton('Delete event');
      await answerDialog('Delete');
    },
    resultSql: selectNoRow('events where isActive'),
  },
  'activating an event': {
    url: '/event/{laterEventId}',
    submit: () => pressButton('Make active'),
    resultSql: "select 1 from events where isActive and name = 'City Marathon'",
  },
  'deleting a check-in': {
    url: '/check-in',
    submit: () => pressButton('Delete check-in'),
    resultSql: selectNoRow(`checkIns where date = '${TODAY}'`),
  },
  'deleting a note': {
    url: '/note?noteId={noteId}',
    submit: () => pressButton('Delete note'),
    resultSql: selectNoRow('recoveryNotes'),
  },
  'changing a setting': {
    url: '/settings',
    submit: () => selectOption('Sunday'),
    resultSql: "select 1 from settings where weekStart = 'sun'",
  },
  'undoing an import': {
    url: '/import',
    async submit({ answerDialog }) {
      await pressButton('Undo import of log.csv');
      await answerDialog('Undo import');
    },
    resultSql: selectNoRow('importBatches'),
  },
};

/** Renders the write's screen on a copy of `createStartingFile`'s result, and enters its input. */
export async function openScreenWrite(
  startingFile: Uint8Array,
  { url, today, prepare, resultSql }: ScreenWrite,
) {
  const connection = await openMemoryConnection(startingFile.slice());
  const readId = (_: string, name: string) => String(connection.queryRows(ID_QUERIES[name])[0].id);
  const app = await renderApp({ url: url.replace(/{(\w+)}/, readId), today, connection });
  await prepare?.(app);
  return { ...app, countResults: () => connection.queryRows(resultSql).length };
}
