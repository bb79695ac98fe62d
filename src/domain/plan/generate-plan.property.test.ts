import * as fc from 'fast-check';
import { TODAY } from '../../../test/support/builders';
import {
  planSettingsArbitrary,
  PROPERTY_OPTIONS,
  shapedSettingsArbitrary,
} from '../../../test/support/plan-arbitraries';
import { groupBy } from '../collections';
import { addDays, listDates } from '../dates/local-date';
import { getWeekday } from '../dates/week';
import { sumPlannedMinutes } from '../load/session-load';
import { sumBy } from '../numbers';
import { generatePlan } from './generate-plan';
import { getPlanStartDate } from './plan-window';
import { buildWeeklyPattern, findPatternConflict } from './weekly-pattern';

const solvableSettings = fc.oneof(
  planSettingsArbitrary,
  shapedSettingsArbitrary.filter((settings) => !findPatternConflict(settings)),
);

function checkPlans(assertPlan, arbitrary = solvableSettings) {
  fc.assert(
    fc.property(arbitrary, (settings) => {
      const plan = generatePlan(settings, TODAY);
      assertPlan({
        settings,
        plan,
        training: plan.filter(({ kind }) => kind !== 'recovery'),
        days: [...groupBy(plan, ({ date }) => date).values()],
      });
    }),
    PROPERTY_OPTIONS,
  );
}

function checkSportWeeks(assertWeek, arbitrary = solvableSettings) {
  checkPlans(({ settings }) => {
    for (const [sport, week] of groupBy(buildWeeklyPattern(settings), (session) => session.sport)) {
      assertWeek({ settings, sport, week, baseline: settings.baselineMinutes[sport] });
    }
  }, arbitrary);
}

test('finds a pattern for every mix of sports with the default weekdays', () => {
  checkPlans(
    ({ settings }) => expect(findPatternConflict(settings)).toBeNull(),
    planSettingsArbitrary,
  );
});

test('covers every date from the plan start to the day before the event', () => {
  checkPlans(({ settings, days }) => {
    const expectedDates = listDates({
      startDate: getPlanStartDate(settings, TODAY),
      endDate: addDays(settings.eventDate, -1),
    });
    expect(days.map(([{ date }]) => date)).toEqual(expectedDates);
  });
});

test('never puts a recovery day beside a session', () => {
  checkPlans(({ days }) =>
    expect(
      days.filter((day) => day.length > 1 && day.some(({ kind }) => kind === 'recovery')),
    ).toEqual([]),
  );
});

test('holds at most 3 sessions a day, one per sport', () => {
  checkPlans(({ days }) =>
    expect(
      days.filter(
        (day) => day.length > 3 || new Set(day.map(({ kind }) => kind)).size < day.length,
      ),
    ).toEqual([]),
  );
});

test('holds at most one session at RPE 7 or more a day', () => {
  checkPlans(({ days }) =>
    expect(
      days.filter((day) => day.filter(({ plannedRpe }) => plannedRpe >= 7).length > 1),
    ).toEqual([]),
  );
});

test('never has a sport at RPE 6 or more on consecutive days, openers excepted', () => {
  checkPlans(({ training }) => {
    const hard = training.filter(
      ({ plannedRpe, workoutType }) => plannedRpe >= 6 && workoutType !== 'opener',
    );
    const keys = new Set(hard.map(({ date, kind }) => date + kind));
    expect(hard.filter(({ date, kind }) => keys.has(addDays(date, 1) + kind))).toEqual([]);
  });
});

test('plans nothing but an opener on the recovery weekday', () => {
  checkPlans(({ settings, plan }) => {
    const trainingOnRecoveryWeekday = plan.filter(
      ({ date, kind }) =>
        getWeekday(date) === (settings.recoveryWeekday ?? 0) && kind !== 'recovery',
    );
    expect(trainingOnRecoveryWeekday.filter(({ workoutType }) => workoutType !== 'opener')).toEqual(
      [],
    );
  });
});

test('uses durations that are multiples of 5, from 5 to 600', () => {
  checkPlans(({ training }) =>
    expect(
      training.filter(
        ({ plannedMinutes: minutes }) => minutes % 5 !== 0 || minutes < 5 || minutes > 600,
      ),
    ).toEqual([]),
  );
});

test('never plans a sport on a blocked weekday', () => {
  checkPlans(({ settings, training }) =>
    expect(
      training.filter(({ date, kind }) =>
        settings.blockedWeekdays?.[kind]?.includes(getWeekday(date)),
      ),
    ).toEqual([]),
  );
});

test('only drops earlier dates when today is later', () => {
  checkPlans(({ settings, plan }) => {
    const laterDate = addDays(settings.eventDate, -4);
    if (laterDate >= TODAY)
      expect(generatePlan(settings, laterDate)).toEqual(
        plan.filter(({ date }) => date >= laterDate),
      );
  });
});

test('caps race week unless only protected sessions at their minimum remain', () => {
  checkPlans(({ settings, training }) => {
    if (settings.taperDays < 7) return;
    const raceWeek = training.filter(({ date }) => date >= addDays(settings.eventDate, -7));
    const maxMinutes =
      (sumBy(Object.values(settings.baselineMinutes), Number) * (100 - settings.reductionPct)) /
      100;
    const others = raceWeek.filter(({ workoutType }) => workoutType !== 'opener');
    const isAtMinimum =
      others.every(({ plannedMinutes }) => plannedMinutes <= 15) &&
      new Set(others.map(({ kind }) => kind)).size === others.length;
    expect(sumPlannedMinutes(raceWeek) <= maxMinutes || isAtMinimum).toBe(true);
  }, planSettingsArbitrary);
});

test('sums a week to each baseline within 5 minutes', () => {
  checkSportWeeks(({ week, baseline }) =>
    expect(Math.abs(sumBy(week, ({ minutes }) => minutes) - baseline)).toBeLessThanOrEqual(5),
  );
});

test('sets the session count from the baseline', () => {
  checkSportWeeks(({ sport, week, baseline }) =>
    expect(week).toHaveLength(sport === 'strength' || baseline < 240 ? 3 : baseline < 420 ? 4 : 5),
  );
});

test('gives each endurance sport one long and one intervals session', () => {
  checkSportWeeks(({ sport, week }) => {
    const keyTypes = week
      .map(({ workoutType }) => workoutType)
      .filter((type) => type === 'long' || type === 'intervals');
    expect(keyTypes).toEqual(sport === 'strength' ? [] : ['long', 'intervals']);
  });
});

test('puts a long session on its chosen day, or on the weekend', () => {
  checkSportWeeks(({ settings, sport, week }) => {
    const chosenWeekday = settings.longWeekdays?.[sport];
    for (const { weekday } of week.filter(({ workoutType }) => workoutType === 'long')) {
      expect(chosenWeekday === undefined ? [5, 6] : [chosenWeekday]).toContain(weekday);
    }
  });
});

test('gives the long run or ride about half of the minutes', () => {
  checkSportWeeks(({ sport, week, baseline }) => {
    if ((sport !== 'run' && sport !== 'bike') || baseline < 60 || baseline > 1200) return;
    expect(Math.abs(week[0].minutes / baseline - 0.5)).toBeLessThan(0.07);
  });
});
