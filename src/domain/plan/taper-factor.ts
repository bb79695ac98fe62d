import type { PlanSettings } from './plan-settings';

/** At this rate, the fast exponential taper makes two thirds of its cut in its first third. */
const EXPONENTIAL_RATE = 3;

/** Returns the share of baseline duration on `taperDayIndex`, which is negative before the taper. */
export function getTaperFactor(
  { taperDays, reductionPct, taperShape = 'linear' }: PlanSettings,
  taperDayIndex: number,
): number {
  if (taperDayIndex < 0) return 1;
  const progress = taperDayIndex / (taperDays - 1);
  const reduction = reductionPct / 100;
  switch (taperShape) {
    case 'linear':
      return 1 - reduction * progress;
    case 'exponential':
      return (
        1 - (reduction * Math.expm1(-EXPONENTIAL_RATE * progress)) / Math.expm1(-EXPONENTIAL_RATE)
      );
    case 'step':
      return 1 - reduction;
  }
}
