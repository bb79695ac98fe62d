import type { FreshnessScale } from '../model/settings';

export type FreshnessBand = 'strained' | 'training' | 'fresh' | 'detrained';

export const STRAINED_LIMIT = -20;
export const FRESH_RANGE = { min: 5, max: 25 };

const MIN_LOAD_PER_POINT = 5;
const MAX_BASELINE_POINTS = 60;

/** The band follows the rounded value, so the label always agrees with the number on screen. */
export function getFreshnessBand(freshness: number): FreshnessBand {
  const rounded = Math.round(freshness);
  if (rounded < STRAINED_LIMIT) return 'strained';
  if (rounded < FRESH_RANGE.min) return 'training';
  return rounded <= FRESH_RANGE.max ? 'fresh' : 'detrained';
}

export function getLoadPerPoint(
  baselineDailyLoad: number,
  scale: FreshnessScale = 'points',
): number {
  return scale === 'raw'
    ? 1
    : Math.max(MIN_LOAD_PER_POINT, baselineDailyLoad / MAX_BASELINE_POINTS);
}
