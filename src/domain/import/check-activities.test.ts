import * as fc from 'fast-check';
import { buildSession, TODAY } from '../../../test/support/builders';
import { addDays } from '../dates/local-date';
import type { Session } from '../model/session';
import { checkActivities } from './check-activities';
import { isDuplicate } from './import-activity';
import type { ParsedActivity } from './parsed-activity';

const DATE = '2027-05-04';

function buildActivity(minutes: number, overrides: Partial<ParsedActivity> = {}): ParsedActivity {
  return {
    sport: 'run',
    sportCategory: 'main',
    sourceSport: 'Run',
    date: DATE,
    startedAt: null,
    isTimeZoneAssumed: false,
    durationSeconds: minutes * 60,
    distanceMeters: null,
    rpe: null,
    averageHeartRate: null,
    trainingStressScore: null,
    ...overrides,
  };
}

function buildTimedActivity(minutes: number, time: string, overrides = {}) {
  return buildActivity(minutes, { startedAt: `${DATE}T${time}.000Z`, ...overrides });
}

function buildLogged(actualMinutes: number | null, overrides: Partial<Session> = {}) {
  return buildSession({ date: DATE, status: 'completed', actualMinutes, ...overrides });
}

function checkFiles(files: ParsedActivity[][], sessions: Session[] = []) {
  const sources = files.map((activities, index) => ({ name: `file-${index}`, activities }));
  const steps = checkActivities(sources, new Map(), { sessions, today: TODAY });
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

function listDuplicateFlags(files: ParsedActivity[][], sessions: Session[] = []) {
  return checkFiles(files, sessions).importable.map(isDuplicate);
}

describe('between the files of one import', () => {
  test('takes starts a few seconds apart for one activity, whatever its duration', () => {
    const files = [[buildTimedActivity(225, '07:30:00')], [buildTimedActivity(393, '07:30:06')]];

    expect(listDuplicateFlags(files)).toEqual([false, true]);
  });

  test('takes overlapping recordings from two devices for one activity', () => {
    const files = [[buildTimedActivity(60, '07:30:00')], [buildTimedActivity(55, '07:36:00')]];

    expect(listDuplicateFlags(files)).toEqual([false, true]);
  });

  test('finds two formats of one activity inside one zip', () => {
    const zip = [buildTimedActivity(45, '07:30:00'), buildTimedActivity(47, '07:30:02')];

    expect(listDuplicateFlags([zip])).toEqual([false, true]);
  });

  test('keeps an activity that follows a false start', () => {
    const files = [[buildTimedActivity(0.2, '07:30:00')], [buildTimedActivity(60, '07:30:30')]];

    expect(listDuplicateFlags(files)).toEqual([false, false]);
  });

  test('keeps two equal commutes of one day', () => {
    const files = [[buildTimedActivity(30, '08:00:00')], [buildTimedActivity(30, '17:00:00')]];

    expect(listDuplicateFlags(files)).toEqual([false, false]);
  });

  test('keeps two equal rows of one file that have no start', () => {
    expect(listDuplicateFlags([[buildActivity(30), buildActivity(30)]])).toEqual([false, false]);
  });

  test('keeps two sports of one file that share a placeholder start', () => {
    const rows = [
      buildTimedActivity(30, '12:00:00'),
      buildTimedActivity(30, '12:00:00', { sport: 'swim' }),
    ];

    expect(listDuplicateFlags([rows])).toEqual([false, false]);
  });

  test('lets a row without a start account for only one of two recordings', () => {
    const files = [
      [buildActivity(30)],
      [buildTimedActivity(30, '08:00:00')],
      [buildTimedActivity(30, '17:00:00')],
    ];

    expect(listDuplicateFlags(files)).toEqual([true, false, false]);
  });

  test('takes the sport and the RPE that only a copy states', () => {
    const unnamed = { sport: 'other', sportCategory: 'missing', sourceSport: null };
    const files = [
      [buildTimedActivity(30, '08:00:00', unnamed)],
      [buildTimedActivity(30, '08:00:00', { sport: 'swim', rpe: 6 })],
    ];

    expect(checkFiles(files).importable[0]).toMatchObject({
      kind: 'swim',
      rpe: 6,
      sportQuestion: null,
    });
  });
});

describe('against stored sessions', () => {
  test.each([
    ['a similar duration', buildLogged(60), true],
    ['half the duration', buildLogged(26), false],
    ['another sport', buildLogged(52, { kind: 'bike' }), false],
    ['a clearly different distance', buildLogged(52, { distanceMeters: 14_000 }), false],
    ['the same distance and a longer time', buildLogged(80, { distanceMeters: 10_100 }), true],
    ['the day before', buildLogged(52, { date: addDays(DATE, -1) }), false],
    ['one tap and another duration', buildLogged(null, { plannedMinutes: 80 }), true],
    ['one tap and three times the duration', buildLogged(null, { plannedMinutes: 160 }), false],
    ['no completion', buildSession({ date: DATE }), false],
  ])('compares a 52-minute 10 km run with a session that has %s', (_, session, expected) => {
    const activity = buildTimedActivity(52, '07:30:00', { distanceMeters: 10_000 });

    expect(listDuplicateFlags([[activity]], [session])).toEqual([expected]);
  });

  test('gives a logged session to the closer of two activities', () => {
    const files = [[buildTimedActivity(52, '08:00:00')], [buildTimedActivity(59, '17:00:00')]];

    expect(listDuplicateFlags(files, [buildLogged(60)])).toEqual([false, true]);
  });

  test('leaves an activity of another duration to the day’s second planned session', () => {
    const sessions = [buildLogged(null), buildSession({ date: DATE, plannedMinutes: 35 })];

    expect(listDuplicateFlags([[buildActivity(35)]], sessions)).toEqual([false]);
  });

  test('matches a session logged on the other side of midnight', () => {
    const session = buildLogged(45, { date: addDays(DATE, -1) });

    expect(listDuplicateFlags([[buildTimedActivity(44, '01:10:00')]], [session])).toEqual([true]);
  });

  test('recognizes an imported session whose date and duration were edited', () => {
    const session = buildLogged(20, { date: '2027-04-01', startedAt: `${DATE}T07:30:00.000Z` });

    expect(listDuplicateFlags([[buildTimedActivity(45, '07:30:00')]], [session])).toEqual([true]);
  });

  test.each([
    ['5:45 hours ahead', `${DATE}T13:15:04`, true],
    ['8 hours behind, on the day before', '2027-05-03T23:30:00', true],
    ['no whole number of quarter hours away', `${DATE}T13:22:00`, false],
    ['a whole day earlier', '2027-05-03T07:30:00', false],
  ])('compares an instant with a wall-clock start %s', (_, startedAt, expected) => {
    const session = buildLogged(45, { startedAt, date: startedAt.slice(0, 10) });

    expect(listDuplicateFlags([[buildTimedActivity(45, '07:30:00')]], [session])).toEqual([
      expected,
    ]);
  });

  test('matches one-to-one on a day with thousands of equal sessions', () => {
    const sessions = Array.from({ length: 3000 }, () => buildLogged(45));
    const rows = Array.from({ length: 3001 }, () => buildActivity(45));

    expect(listDuplicateFlags([rows], sessions).filter(Boolean)).toHaveLength(3000);
  });
});

test('sets aside an activity dated after today', () => {
  const { importable, future } = checkFiles([[buildActivity(30, { date: addDays(TODAY, 1) })]]);

  expect([importable.length, future.length]).toEqual([0, 1]);
});

test('finds nothing new in any file whose new activities are already stored', () => {
  const rowArbitrary = fc
    .record({
      day: fc.integer({ min: 0, max: 2 }),
      minuteOfDay: fc.option(fc.integer({ min: 0, max: 1439 }), { freq: 2 }),
      isTimeZoneAssumed: fc.boolean(),
      minutes: fc.integer({ min: 1, max: 120 }),
      sport: fc.constantFrom('run', 'bike' as const),
    })
    .map(({ day, minuteOfDay, minutes, ...fields }) => {
      const date = addDays(DATE, day);
      const startedAt =
        minuteOfDay === null ? null : new Date(Date.parse(date) + minuteOfDay * 6e4).toISOString();
      return buildActivity(minutes, { ...fields, date, startedAt });
    });

  fc.assert(
    fc.property(fc.array(rowArbitrary, { maxLength: 120, size: 'max' }), (rows) => {
      const sessions = checkFiles([rows])
        .importable.filter((activity) => !isDuplicate(activity))
        .map(({ minutes, date, kind, startedAt }) =>
          buildLogged(minutes, { date, kind, startedAt }),
        );

      expect(listDuplicateFlags([rows], sessions)).not.toContain(false);
    }),
    { seed: 5, numRuns: 300 },
  );
});
