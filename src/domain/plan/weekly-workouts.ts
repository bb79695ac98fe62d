import type { WorkoutType } from '../model/session';
import type { Sport } from '../model/sport';
import { clampToRange, sumBy } from '../numbers';
import { DURATION_RANGE, DURATION_STEP, roundDuration } from './durations';

export interface WeeklyWorkout {
  workoutType: WorkoutType;
  minutes: number;
}

/** A workout type and its percentage of the sport's weekly minutes. */
type WorkoutShare = readonly [WorkoutType, number];

/** Indexed by the session count minus 3. */
const BIKE_AND_RUN_SHARES = [
  [
    ['long', 50],
    ['intervals', 26],
    ['easy', 24],
  ],
  [
    ['long', 47],
    ['intervals', 19],
    ['steady', 18],
    ['easy', 16],
  ],
  [
    ['long', 45],
    ['intervals', 15],
    ['tempo', 15],
    ['easy', 13],
    ['easy', 12],
  ],
] as const;

const SWIM_SHARES = [
  [
    ['long', 40],
    ['intervals', 32],
    ['easy', 28],
  ],
  [
    ['long', 32],
    ['intervals', 24],
    ['steady', 24],
    ['easy', 20],
  ],
  [
    ['long', 26],
    ['intervals', 20],
    ['tempo', 20],
    ['steady', 18],
    ['easy', 16],
  ],
] as const;

const MAIN_STRENGTH_SHARES = [
  ['heavy', 37],
  ['heavy', 37],
  ['light', 26],
] as const;
const SUPPORT_STRENGTH_SHARES = [
  ['heavy', 40],
  ['light', 30],
  ['light', 30],
] as const;

function getShares(
  sport: Sport,
  weeklyMinutes: number,
  isStrengthMain: boolean,
): readonly WorkoutShare[] {
  if (sport === 'strength') return isStrengthMain ? MAIN_STRENGTH_SHARES : SUPPORT_STRENGTH_SHARES;
  const [threeSessions, fourSessions, fiveSessions] =
    sport === 'swim' ? SWIM_SHARES : BIKE_AND_RUN_SHARES;
  if (weeklyMinutes < 240) return threeSessions;
  return weeklyMinutes < 420 ? fourSessions : fiveSessions;
}

/** Splits `weeklyMinutes` into sessions that sum to its nearest multiple of 5. */
export function listWeeklyWorkouts(
  sport: Sport,
  weeklyMinutes: number,
  isStrengthMain: boolean,
): WeeklyWorkout[] {
  const shares = getShares(sport, weeklyMinutes, isStrengthMain);
  let remainingMinutes = Math.round(weeklyMinutes / DURATION_STEP) * DURATION_STEP;
  return shares.map(([workoutType, share], index) => {
    const remainingShare = sumBy(shares.slice(index), (entry) => entry[1]);
    const laterCount = shares.length - index - 1;
    const minutes = clampToRange(roundDuration((remainingMinutes * share) / remainingShare), {
      min: remainingMinutes - laterCount * DURATION_RANGE.max,
      max: remainingMinutes - laterCount * DURATION_RANGE.min,
    });
    remainingMinutes -= minutes;
    return { workoutType, minutes };
  });
}
