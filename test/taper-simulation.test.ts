import { addDays } from '../src/domain/dates/local-date';
import { sumPlannedLoad } from '../src/domain/load/session-load';
import { isPending } from '../src/domain/model/session';
import { buildCheckInDraft, TODAY } from './support/builders';
import { scaleBaselines } from './support/suggestion-grid';
import { openTestStores } from './support/test-stores';

const LEAD_DAYS = 33;
const WELL = {
  sleepQuality: 4,
  mood: 4,
  energy: 4,
  appetite: 4,
  fatigue: 2,
  soreness: 2,
  stress: 2,
  restingHr: 50,
};
const DRAINED = { ...WELL, energy: 2, mood: 2, fatigue: 4, soreness: 4, restingHr: 57 };
const isBetween = (daysToGo, first, last) => daysToGo <= first && daysToGo >= last;

/** Each returns, for a number of days to go, the morning's answers and what happens to the sessions. */
const BEHAVIORS = {
  'follows the plan': () => ({ answers: WELL, training: 'asPlanned' }),
  'misses a week': (daysToGo) => ({
    answers: WELL,
    training: isBetween(daysToGo, 16, 10) ? 'skipped' : 'asPlanned',
  }),
  overtrains: (daysToGo) => ({
    answers: isBetween(daysToGo, 12, 6) ? DRAINED : WELL,
    training: isBetween(daysToGo, 20, 8) ? 'doubled' : 'asPlanned',
  }),
  'falls ill': (daysToGo) => ({
    answers: isBetween(daysToGo, 12, 10) ? { ...DRAINED, isIll: true } : WELL,
    training: 'asPlanned',
  }),
  'stops logging': (daysToGo) =>
    daysToGo <= 15
      ? { answers: null, training: 'unlogged' }
      : { answers: WELL, training: 'asPlanned' },
};

const ATHLETES = [
  { raceType: 'marathon', hours: 4, taperDays: 21, reductionPct: 60 },
  { raceType: 'olympicTriathlon', hours: 7, taperDays: 10, reductionPct: 50 },
  { raceType: 'fullTriathlon', hours: 15, taperDays: 14, reductionPct: 55 },
];

/** Lives through a taper day by day, applying every action that the advice offers. */
async function simulateTaper({ hours, ...settings }, getBehavior) {
  const { stores, createEvent, setToday } = await openTestStores();
  const model = await createEvent({
    ...settings,
    baselines: scaleBaselines(settings.raceType, hours),
    eventDate: addDays(TODAY, LEAD_DAYS),
  });
  const days = [];
  for (let daysToGo = LEAD_DAYS; daysToGo >= 0; daysToGo -= 1) {
    const date = addDays(TODAY, LEAD_DAYS - daysToGo);
    const { answers, training } = getBehavior(daysToGo);
    setToday(date);
    if (answers) await stores.checkIns.saveCheckIn(buildCheckInDraft({ ...answers, date }));

    const advice = stores.advice.getAdvice(model);
    const sessionsBefore = model.pendingSessions;
    const hasAction = advice.changedSessions.length > 0;
    if (hasAction) await stores.advice.respondToAdvice(model, advice.rule, 'applied');
    days.push({
      daysToGo,
      rule: advice.rule,
      hasAction,
      nextAdvice: stores.advice.getAdvice(model),
      sessionsBefore,
      sessionsAfter: model.pendingSessions,
      date,
    });

    for (const { id, plannedMinutes } of training === 'unlogged'
      ? []
      : model.listDaySessions(date).filter(isPending)) {
      const status = training === 'skipped' ? 'skipped' : 'completed';
      await stores.sessions.editSession(id, {
        status,
        actualMinutes: training === 'doubled' ? plannedMinutes * 2 : null,
      });
    }
  }
  return days;
}

describe.each(ATHLETES)('$raceType on $hours hours', (athlete) => {
  const simulations = {};
  beforeAll(async () => {
    for (const [name, getBehavior] of Object.entries(BEHAVIORS))
      simulations[name] = await simulateTaper(athlete, getBehavior);
  });

  test.each(Object.keys(BEHAVIORS))(
    'advice never raises a session’s load when the athlete %s',
    (name) => {
      const raisedSessions = simulations[name].flatMap(({ sessionsBefore, sessionsAfter }) =>
        sessionsAfter.filter(
          (session) =>
            sumPlannedLoad([session]) >
            sumPlannedLoad(sessionsBefore.filter(({ id }) => id === session.id)),
        ),
      );

      expect(raisedSessions).toEqual([]);
    },
  );

  test.each(Object.keys(BEHAVIORS))(
    'applied advice leads to no further action that day when the athlete %s',
    (name) => {
      expect(
        simulations[name].filter(
          ({ hasAction, nextAdvice }) => hasAction && nextAdvice?.changedSessions.length > 0,
        ),
      ).toEqual([]);
    },
  );

  test.each(Object.keys(BEHAVIORS))(
    'advice never swings between under and over the band when the athlete %s',
    (name) => {
      const rules = simulations[name].map(({ rule }) => rule);

      expect(rules.includes('underBand') && rules.includes('overBand')).toBe(false);
    },
  );

  test('an athlete who follows the plan is on track every day', () => {
    expect(new Set(simulations['follows the plan'].map(({ rule }) => rule))).toEqual(
      new Set(['onTrack']),
    );
  });

  test('an overtrained athlete’s week is reduced once', () => {
    expect(
      simulations.overtrains.filter(({ rule, hasAction }) => rule === 'strain' && hasAction),
    ).toHaveLength(1);
  });

  test('an ill athlete rests for 3 days and goes easy for 3', () => {
    const rules = simulations['falls ill']
      .filter(({ daysToGo }) => isBetween(daysToGo, 12, 7))
      .map(({ rule }) => rule);

    expect(rules).toEqual([...Array(3).fill('illness'), ...Array(3).fill('afterIllness')]);
  });

  test('an ill athlete has no training left on an ill day', () => {
    const illDays = simulations['falls ill'].filter(({ rule }) => rule === 'illness');

    expect(
      illDays.flatMap(({ date, sessionsAfter }) =>
        sessionsAfter.filter((session) => session.date === date),
      ),
    ).toEqual([]);
  });

  test('an athlete who stops logging is asked to log, and the plan stays as it is', () => {
    const lastDays = simulations['stops logging'].slice(-12);

    expect(lastDays.filter(({ rule, hasAction }) => rule !== 'unlogged' || hasAction)).toEqual([]);
  });
});
