import type { Weekday } from '../dates/week';
import { WORKOUT_RPE, type WorkoutType } from '../model/session';
import type { Sport } from '../model/sport';
import { sumBy } from '../numbers';
import { combineLayouts } from './combine-layouts';
import { getRecoveryWeekday, isStrengthMainSport, type PatternSettings } from './plan-settings';
import {
  listLongWeekdays,
  listOpenWeekdays,
  listSportLayouts,
  type Layout,
  type Slot,
} from './sport-layouts';
import { listWeeklyWorkouts, type WeeklyWorkout } from './weekly-workouts';

export type PatternSession = Slot & WeeklyWorkout;

/** The athlete's choice that makes the plan rules unsatisfiable. */
export type PatternConflict =
  | { reason: 'tooFewDays'; sport: Sport; sessionCount: number; openDayCount: number }
  | { reason: 'longDayIsRecovery' | 'longDayIsBlocked'; sport: Sport; weekday: Weekday }
  | { reason: 'noWeekendDay' | 'consecutiveHardDays'; sport: Sport }
  | { reason: 'crowdedDays' };

interface SportWeek {
  sport: Sport;
  workouts: WeeklyWorkout[];
}

type Schedule = { slots: Layout; conflict?: never } | { slots?: never; conflict: PatternConflict };

function listSportWeeks(settings: PatternSettings): SportWeek[] {
  const isStrengthMain = isStrengthMainSport(settings);
  // Earlier sports get the better weekdays.
  const sports: Sport[] = isStrengthMain
    ? ['strength', 'run', 'bike', 'swim']
    : ['run', 'bike', 'swim', 'strength'];
  return sports.flatMap((sport) => {
    const weeklyMinutes = settings.baselineMinutes[sport];
    if (weeklyMinutes === undefined) return [];
    return { sport, workouts: listWeeklyWorkouts(sport, weeklyMinutes, isStrengthMain) };
  });
}

function listWeekWorkoutTypes({ workouts }: SportWeek): WorkoutType[] {
  return workouts.map((workout) => workout.workoutType);
}

function explainSportConflict(
  settings: PatternSettings,
  { sport, workouts }: SportWeek,
): PatternConflict {
  const openDayCount = listOpenWeekdays(settings, sport).length;
  if (openDayCount < workouts.length) {
    return { reason: 'tooFewDays', sport, sessionCount: workouts.length, openDayCount };
  }
  if (sport === 'strength' || listLongWeekdays(settings, sport).length > 0) {
    return { reason: 'consecutiveHardDays', sport };
  }
  const weekday = settings.longWeekdays?.[sport] ?? null;
  if (weekday === null) return { reason: 'noWeekendDay', sport };
  const isRecovery = weekday === getRecoveryWeekday(settings);
  return { reason: isRecovery ? 'longDayIsRecovery' : 'longDayIsBlocked', sport, weekday };
}

function solveSchedule(settings: PatternSettings, sportWeeks: readonly SportWeek[]): Schedule {
  const layoutsBySport: Layout[][] = [];
  for (const sportWeek of sportWeeks) {
    const layouts = listSportLayouts(settings, sportWeek.sport, listWeekWorkoutTypes(sportWeek));
    if (layouts.length === 0) return { conflict: explainSportConflict(settings, sportWeek) };
    layoutsBySport.push(layouts);
  }
  const slots = combineLayouts(layoutsBySport);
  return slots ? { slots } : { conflict: { reason: 'crowdedDays' } };
}

// A live preview changes durations far more often than weekdays, so the last search is reused.
let lastSolution: { key: string; schedule: Schedule } | undefined;

function getSchedule(settings: PatternSettings, sportWeeks: readonly SportWeek[]): Schedule {
  const key = JSON.stringify([
    sportWeeks.map((sportWeek) => [sportWeek.sport, listWeekWorkoutTypes(sportWeek)]),
    settings.recoveryWeekday,
    settings.longWeekdays,
    settings.blockedWeekdays,
  ]);
  if (lastSolution?.key !== key)
    lastSolution = { key, schedule: solveSchedule(settings, sportWeeks) };
  return lastSolution.schedule;
}

export function findPatternConflict(settings: PatternSettings): PatternConflict | null {
  return getSchedule(settings, listSportWeeks(settings)).conflict ?? null;
}

/** Returns one week at baseline volume. Throws when `findPatternConflict` finds a conflict. */
export function buildWeeklyPattern(settings: PatternSettings): PatternSession[] {
  const sportWeeks = listSportWeeks(settings);
  const { slots, conflict } = getSchedule(settings, sportWeeks);
  if (conflict) throw new Error(`settings have no valid weekly pattern: ${conflict.reason}`);
  const workouts = sportWeeks.flatMap((sportWeek) => sportWeek.workouts);
  return slots.map((slot, index) => ({ ...slot, minutes: workouts[index]?.minutes ?? 0 }));
}

/** Returns a baseline week's workouts without their weekdays. */
export function listBaselineWorkouts(settings: PatternSettings): WeeklyWorkout[] {
  return listSportWeeks(settings).flatMap((sportWeek) => sportWeek.workouts);
}

export function computeBaselineDailyLoad(settings: PatternSettings): number {
  const workouts = listBaselineWorkouts(settings);
  return sumBy(workouts, (workout) => workout.minutes * WORKOUT_RPE[workout.workoutType]) / 7;
}
