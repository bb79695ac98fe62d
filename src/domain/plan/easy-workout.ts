import { WORKOUT_RPE, type WorkoutType } from '../model/session';
import type { SessionKind } from '../model/sport';

const MAX_EASY_MINUTES = 60;

interface EasyWorkout {
  workoutType: WorkoutType;
  plannedMinutes: number;
  plannedRpe: number;
}

/** Returns the easy version of a session. Neither its duration nor its RPE rises. */
export function toEasyWorkout(kind: SessionKind, minutes: number, rpe: number): EasyWorkout {
  const workoutType = kind === 'strength' ? 'light' : 'easy';
  return {
    workoutType,
    plannedMinutes: Math.min(minutes, MAX_EASY_MINUTES),
    plannedRpe: Math.min(rpe, WORKOUT_RPE[workoutType]),
  };
}
