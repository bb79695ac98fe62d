import { addDays } from '../dates/local-date';
import { sumPlannedMinutes } from '../load/session-load';
import { generatePlan } from './generate-plan';
import { getTaperDayNumber } from './plan-window';
import { getTaperFactor } from './taper-factor';
import { buildWeeklyPattern, findPatternConflict } from './weekly-pattern';

const TODAY = '2027-05-03';
const SUNDAY_RACE = '2027-06-06';
const RACE_DATES = Array.from({ length: 7 }, (_, index) => addDays(SUNDAY_RACE, index));

function buildSettings(overrides = {}) {
  return {
    eventDate: SUNDAY_RACE,
    baselineMinutes: { run: 300 },
    taperDays: 14,
    reductionPct: 40,
    buildWeeks: 0,
    shouldIncludeBaseDays: true,
    ...overrides,
  };
}

function listDay(overrides, date) {
  return generatePlan(buildSettings(overrides), TODAY).filter((session) => session.date === date);
}

test('starts at the build when base days are left out', () => {
  const [first] = generatePlan(
    buildSettings({ buildWeeks: 1, shouldIncludeBaseDays: false }),
    TODAY,
  );

  expect(first.date).toBe('2027-05-16');
});

test('generates nothing for an event that is today', () => {
  expect(generatePlan(buildSettings(), SUNDAY_RACE)).toEqual([]);
});

test('numbers the day of a taper joined late', () => {
  expect(
    getTaperDayNumber({ eventDate: SUNDAY_RACE, taperDays: 21 }, addDays(SUNDAY_RACE, -5)),
  ).toBe(17);
});

test('scales a taper day’s duration linearly and keeps its RPE', () => {
  const settings = { taperDays: 21, reductionPct: 60 };

  // Day index 7 of 21: 140 × (1 − 0.6 × 7 / 20) = 110.6.
  expect(listDay(settings, '2027-05-09')).toMatchObject([{ plannedMinutes: 140, plannedRpe: 4 }]);
  expect(listDay(settings, '2027-05-23')).toMatchObject([{ plannedMinutes: 110, plannedRpe: 4 }]);
});

test.each([
  ['linear', 1, 0.75],
  ['exponential', 1, 0.59],
  ['step', 0.5, 0.5],
])('a %s taper of 50%% runs from %d through %d to 0.5', (taperShape, first, middle) => {
  const settings = buildSettings({ taperShape, taperDays: 11, reductionPct: 50 });

  expect([0, 5, 10].map((index) => getTaperFactor(settings, index))).toEqual([
    first,
    expect.closeTo(middle),
    0.5,
  ]);
});

test('opens with 20 minutes at RPE 6 in each endurance sport', () => {
  const openers = listDay(
    { baselineMinutes: { swim: 90, bike: 200, run: 150, strength: 90 } },
    '2027-06-05',
  );

  expect(openers).toMatchObject(
    ['swim', 'bike', 'run'].map((kind) => ({ kind, plannedMinutes: 20, plannedRpe: 6 })),
  );
});

test('opens a strength-only event with one strength opener', () => {
  expect(listDay({ baselineMinutes: { strength: 180 } }, '2027-06-05')).toMatchObject([
    { kind: 'strength', workoutType: 'opener' },
  ]);
});

test.each(RACE_DATES)('rests two days before a race on %s', (eventDate) => {
  expect(listDay({ eventDate }, addDays(eventDate, -2))).toMatchObject([{ kind: 'recovery' }]);
});

test('moves the recovery day earlier when a short taper’s opener falls on it', () => {
  expect(listDay({ eventDate: '2027-06-08', taperDays: 3 }, '2027-06-06')).toMatchObject([
    { kind: 'recovery' },
  ]);
});

test('trains two days before the race in a short taper', () => {
  expect(listDay({ taperDays: 3 }, '2027-06-04')).toMatchObject([{ kind: 'run' }]);
});

test.each(RACE_DATES)(
  'holds no supporting strength work in the 3 days before a race on %s',
  (eventDate) => {
    const plan = generatePlan(
      buildSettings({ eventDate, baselineMinutes: { run: 300, strength: 120 } }),
      addDays(eventDate, -3),
    );

    expect(plan.filter(({ kind }) => kind === 'strength')).toEqual([]);
  },
);

test.each(RACE_DATES)(
  'keeps the last light session and the opener before a strength meet on %s',
  (eventDate) => {
    const settings = buildSettings({
      eventDate,
      baselineMinutes: { run: 60, strength: 90 },
      reductionPct: 80,
      isStrengthMeet: true,
    });

    const lifts = generatePlan(settings, addDays(eventDate, -7)).filter(
      ({ kind }) => kind === 'strength',
    );

    expect(lifts.slice(-2).map(({ workoutType }) => workoutType)).toEqual(['light', 'opener']);
  },
);

test.each(RACE_DATES)(
  'holds race week to 60%% of baseline for a 40%% taper before %s',
  (eventDate) => {
    const raceWeek = generatePlan(
      buildSettings({ eventDate, baselineMinutes: { run: 300, bike: 300 } }),
      addDays(eventDate, -7),
    );

    expect(sumPlannedMinutes(raceWeek)).toBeLessThanOrEqual(360);
  },
);

test('lets the cap yield to the openers and each sport’s hardest session', () => {
  const raceWeek = generatePlan(
    buildSettings({ baselineMinutes: { run: 60, bike: 60 }, reductionPct: 80 }),
    '2027-05-30',
  );

  expect(raceWeek.flatMap(({ workoutType }) => workoutType ?? [])).toEqual([
    'intervals',
    'intervals',
    'opener',
    'opener',
  ]);
});

test('separates the long run from the long ride', () => {
  const pattern = buildWeeklyPattern({ baselineMinutes: { swim: 180, bike: 480, run: 240 } });

  const longDays = pattern.filter(
    ({ workoutType, sport }) => workoutType === 'long' && sport !== 'swim',
  );

  expect(longDays).toMatchObject([
    { sport: 'run', weekday: 6 },
    { sport: 'bike', weekday: 5 },
  ]);
});

describe('with another race inside the plan', () => {
  const settings = { otherRaceDates: ['2027-05-15'] };

  test('leaves the race day empty', () => {
    expect(listDay(settings, '2027-05-15')).toEqual([]);
  });

  test('rests the day before', () => {
    expect(listDay(settings, '2027-05-14')).toMatchObject([{ kind: 'recovery' }]);
  });

  test('makes the next 3 days easy', () => {
    const sessions = ['2027-05-16', '2027-05-18'].flatMap((date) => listDay(settings, date));

    expect(sessions).toMatchObject([
      { workoutType: 'easy', plannedRpe: 3, plannedMinutes: 60 },
      { workoutType: 'easy', plannedRpe: 3 },
    ]);
  });

  test('resumes on the fourth day', () => {
    expect(listDay({ otherRaceDates: ['2027-05-14'] }, '2027-05-18')).toMatchObject([
      { workoutType: 'intervals' },
    ]);
  });
});

test.each([
  ['tooFewDays', { baselineMinutes: { swim: 300 }, blockedWeekdays: { swim: [1, 2, 3] } }],
  ['longDayIsRecovery', { baselineMinutes: { run: 200 }, longWeekdays: { run: 0 } }],
  [
    'longDayIsBlocked',
    { baselineMinutes: { run: 200 }, longWeekdays: { run: 2 }, blockedWeekdays: { run: [2] } },
  ],
  ['noWeekendDay', { baselineMinutes: { swim: 120 }, blockedWeekdays: { swim: [5, 6] } }],
  [
    'crowdedDays',
    {
      baselineMinutes: { swim: 90, bike: 90, run: 90 },
      blockedWeekdays: { swim: [1, 2, 6], bike: [1, 2, 6], run: [1, 2, 6] },
    },
  ],
])('reports the conflict %s', (reason, settings) => {
  expect(findPatternConflict(settings)).toMatchObject({ reason });
});
