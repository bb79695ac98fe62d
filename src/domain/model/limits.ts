export interface NumberRange {
  min: number;
  max: number;
}

export const LIMITS = {
  baselineMinutes: { min: 15, max: 1800 },
  taperDays: { min: 3, max: 28 },
  reductionPct: { min: 10, max: 80 },
  buildWeeks: { min: 0, max: 12 },
  plannedMinutes: { min: 1, max: 600 },
  actualMinutes: { min: 1, max: 4320 },
  rpe: { min: 1, max: 10 },
  distanceMeters: { min: 0, max: 2_000_000 },
  adjustmentPct: { min: -50, max: 20 },
  sleepHours: { min: 0, max: 16 },
  scaleAnswer: { min: 1, max: 5 },
  restingHr: { min: 25, max: 220 },
  readiness: { min: 0, max: 100 },
} satisfies Record<string, NumberRange>;

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_EVENT_YEARS_AHEAD = 2;

/** The fitness series has a point for every day since the first date, so the years need a bound. */
export const SUPPORTED_CENTURY_PATTERN = /^(19|20|21)/;
