import { buildCheckIn, buildEvent, buildSession, TODAY } from '../../../test/support/builders';
import { addDays } from '../dates/local-date';
import { forecastRaceMorning } from '../forecast/forecast';
import { listSteps } from '../numbers';
import { getAdvice } from './get-advice';
import { shortenSessions } from './session-remedies';

const EVENT = buildEvent({ eventDate: addDays(TODAY, 6) });
const getDate = (day) => addDays(TODAY, day);

/** The defaults forecast fresh. */
function buildInput({ fitness = 300, fatigue = 300, ...overrides } = {}) {
  return {
    today: TODAY,
    event: EVENT,
    pendingSessions: [0, 1, 3].map((day) =>
      buildSession({ date: getDate(day), plannedMinutes: 60, plannedRpe: day === 0 ? 7 : 4 }),
    ),
    unloggedCount: 0,
    checkIns: [],
    notes: [],
    responses: [],
    basis: {
      startDate: TODAY,
      endDate: EVENT.eventDate,
      initialState: { fitness, fatigue },
      initialLoads: new Map(),
      fixedLoads: new Map(),
      loadPerPoint: 5,
    },
    ...overrides,
  };
}

const buildDays = (firstDay, lastDay, values) =>
  listSteps({ min: firstDay, max: lastDay }).map((day) =>
    buildCheckIn({ date: getDate(day), ...values }),
  );
const buildInjuryNote = (day) => ({ date: getDate(day), tag: 'injury' });
const NORM = buildDays(-20, -3, { readinessComputed: 80, restingHr: 50 });

const CONDITIONS = {
  illness: { checkIns: buildDays(0, 0, { isIll: true }) },
  afterIllness: { checkIns: buildDays(-1, -1, { isIll: true }) },
  lowReadiness: { checkIns: buildDays(0, 0, { readinessComputed: 39 }) },
  strain: { checkIns: [...NORM, ...buildDays(-2, 0, { readinessComputed: 60 })] },
  unlogged: { unloggedCount: 2 },
  underBand: { fatigue: 530 },
  overBand: { fitness: 500, fatigue: 300 },
  onTrack: {},
  injury: { notes: [buildInjuryNote(0)] },
};

test.each(Object.entries(CONDITIONS))('gives %s alone', (rule, condition) => {
  expect(getAdvice(buildInput(condition)).rule).toBe(rule);
});

test.each([
  [
    'illness',
    'lowReadiness',
    { checkIns: buildDays(0, 0, { isIll: true, readinessComputed: 10 }) },
  ],
  ['injury', 'lowReadiness', { ...CONDITIONS.injury, ...CONDITIONS.lowReadiness }],
  [
    'afterIllness',
    'lowReadiness',
    { checkIns: [...CONDITIONS.afterIllness.checkIns, ...CONDITIONS.lowReadiness.checkIns] },
  ],
  [
    'lowReadiness',
    'strain',
    { checkIns: [...NORM, ...buildDays(-2, 0, { readinessComputed: 30 })] },
  ],
  ['strain', 'unlogged', { ...CONDITIONS.strain, ...CONDITIONS.unlogged }],
  ['unlogged', 'underBand', { ...CONDITIONS.unlogged, ...CONDITIONS.underBand }],
  ['unlogged', 'overBand', { ...CONDITIONS.unlogged, ...CONDITIONS.overBand }],
])('ranks %s above %s', (rule, _, condition) => {
  expect(getAdvice(buildInput(condition)).rule).toBe(rule);
});

describe('illness and injury', () => {
  test('advises rest despite a high score', () => {
    const advice = getAdvice(
      buildInput({ checkIns: buildDays(0, 0, { isIll: true, readinessOverride: 100 }) }),
    );

    expect(advice.changedSessions).toMatchObject([{ date: TODAY, status: 'skipped' }]);
  });

  test.each([
    [7, true],
    [8, false],
  ])('%d days out, isRaceWeek is %s', (day, isRaceWeek) => {
    expect(
      getAdvice(
        buildInput({ ...CONDITIONS.illness, event: buildEvent({ eventDate: getDate(day) }) }),
      ),
    ).toMatchObject({ isRaceWeek });
  });

  test.each([
    [-2, 'injury'],
    [-3, 'onTrack'],
    [1, 'onTrack'],
  ])('an injury note on day %d gives %s', (day, rule) => {
    expect(getAdvice(buildInput({ notes: [buildInjuryNote(day)] })).rule).toBe(rule);
  });

  test('advises as many easy days as there were ill days', () => {
    const advice = getAdvice(buildInput({ checkIns: buildDays(-3, -1, { isIll: true }) }));

    expect(advice).toMatchObject({
      illDayCount: 3,
      lastEasyDate: getDate(2),
      changedSessions: [{ plannedRpe: 3 }, { plannedRpe: 3 }],
    });
  });

  test('counts a day without a check-in between two ill days as ill', () => {
    const checkIns = [-3, -1].flatMap((day) => buildDays(day, day, { isIll: true }));

    expect(getAdvice(buildInput({ checkIns })).illDayCount).toBe(3);
  });

  test('ends once the easy days are over', () => {
    expect(getAdvice(buildInput({ checkIns: buildDays(-4, -3, { isIll: true }) })).rule).toBe(
      'onTrack',
    );
  });
});

describe('low readiness', () => {
  test('makes today’s hard session easy', () => {
    expect(getAdvice(buildInput(CONDITIONS.lowReadiness)).changedSessions).toMatchObject([
      { date: TODAY, workoutType: 'easy', plannedRpe: 3 },
    ]);
  });

  test('shortens a day that holds no hard session', () => {
    const advice = getAdvice(
      buildInput({ ...CONDITIONS.lowReadiness, pendingSessions: [buildSession()] }),
    );

    expect(advice.changedSessions).toMatchObject([{ plannedMinutes: 40, plannedRpe: 5 }]);
  });

  test('never lengthens a session of under 5 minutes', () => {
    expect(
      getAdvice(
        buildInput({
          ...CONDITIONS.lowReadiness,
          pendingSessions: [buildSession({ plannedMinutes: 3 })],
        }),
      ).changedSessions,
    ).toEqual([]);
  });

  test('does not apply at exactly 40', () => {
    expect(
      getAdvice(buildInput({ checkIns: buildDays(0, 0, { readinessComputed: 40 }) })).rule,
    ).toBe('onTrack');
  });
});

describe('strain', () => {
  test('detects a raised resting heart rate', () => {
    const checkIns = [...NORM, ...buildDays(-2, 0, { readinessComputed: 80, restingHr: 56 })];

    expect(getAdvice(buildInput({ checkIns }))).toMatchObject({
      signal: 'restingHr',
      recentMean: 56,
      norm: 50,
    });
  });

  test('needs three poor days', () => {
    const checkIns = [
      ...NORM,
      ...buildDays(-2, -2, { readinessComputed: 80 }),
      ...buildDays(-1, 0, { readinessComputed: 50 }),
    ];

    expect(getAdvice(buildInput({ checkIns })).rule).toBe('onTrack');
  });

  test('does not reduce a week twice', () => {
    const responses = [{ rule: 'strain', response: 'applied', date: getDate(-1) }];

    expect(getAdvice(buildInput({ ...CONDITIONS.strain, responses })).changedSessions).toEqual([]);
  });
});

describe('forecast', () => {
  test('offers the smallest reduction that reaches the band', () => {
    const input = buildInput(CONDITIONS.underBand);
    const { remedy } = getAdvice(input);

    const smaller = shortenSessions(input.pendingSessions, {
      range: input.basis,
      changePct: remedy.changePct + 5,
    });

    expect(remedy.freshness).toBeGreaterThanOrEqual(4.5);
    expect(forecastRaceMorning(input.basis, smaller).freshness).toBeLessThan(4.5);
  });

  test('offers no action when no reduction reaches the band', () => {
    expect(getAdvice(buildInput({ fatigue: 2000 }))).toMatchObject({
      rule: 'underBand',
      remedy: null,
      changedSessions: [],
    });
  });

  test('adds no volume when over the band', () => {
    expect(getAdvice(buildInput(CONDITIONS.overBand)).changedSessions).toEqual([]);
  });
});

describe('responses', () => {
  const buildResponse = (rule, day) => [{ rule, response: 'dismissed', date: getDate(day) }];

  test('shows nothing after today’s advice is dismissed', () => {
    expect(
      getAdvice(buildInput({ ...CONDITIONS.illness, responses: buildResponse('illness', 0) })),
    ).toBeNull();
  });

  test('shows advice again the next day', () => {
    expect(
      getAdvice(buildInput({ ...CONDITIONS.illness, responses: buildResponse('illness', -1) }))
        .rule,
    ).toBe('illness');
  });

  test('shows a higher rule after a lower one is dismissed', () => {
    expect(
      getAdvice(buildInput({ ...CONDITIONS.illness, responses: buildResponse('onTrack', 0) })).rule,
    ).toBe('illness');
  });
});
