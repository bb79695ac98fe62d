import { LIMITS } from '../model/limits';
import { clampToRange } from '../numbers';

export const DURATION_STEP = 5;
export const DURATION_RANGE = { min: DURATION_STEP, max: LIMITS.plannedMinutes.max };

// Keeps an exact half, such as 75 × 0.7, from rounding down through floating-point error.
const ROUNDING_TOLERANCE = 1e-9;

/** Rounds half up to a multiple of 5, within 5 to 600. */
export function roundDuration(minutes: number): number {
  const stepCount = Math.round(minutes / DURATION_STEP + ROUNDING_TOLERANCE);
  return clampToRange(stepCount * DURATION_STEP, DURATION_RANGE);
}
