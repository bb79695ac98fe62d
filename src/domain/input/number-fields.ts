import { z } from 'zod';
import { LIMITS, type NumberRange } from '../model/limits';
import { clampToRange } from '../numbers';
import {
  formatDuration,
  formatPercent,
  formatQuantity,
  formatSignedPercent,
} from '../text/format-quantity';
import { parseDuration, parseNumber } from './parse-number';

/** One typed quantity, declared once for its stepper and its schema. */
export interface NumberField extends NumberRange {
  step: number;
  /** The value that a stepper sets while the field is empty or unreadable. */
  startValue: number;
  isDuration: boolean;
  errorMessage: string;
  parse: (text: string) => number | null;
  format: (value: number) => string;
  isPrecise: (value: number) => boolean;
}

type FieldOptions = Pick<NumberField, 'startValue' | 'errorMessage'> & Partial<NumberField>;

function defineField(range: NumberRange, options: FieldOptions): NumberField {
  return {
    ...range,
    step: 1,
    isDuration: false,
    parse: (text) => parseNumber(text),
    format: String,
    isPrecise: Number.isInteger,
    ...options,
  };
}

const DURATION_OPTIONS = {
  isDuration: true,
  parse: (text: string) => parseDuration(text),
  format: formatDuration,
};
const parsePercent = (text: string): number | null => parseNumber(text, /%$/);

export const NUMBER_FIELDS = {
  baselineMinutes: defineField(LIMITS.baselineMinutes, {
    ...DURATION_OPTIONS,
    step: 15,
    startValue: 180,
    errorMessage: '15–1,800 minutes a week',
  }),
  taperDays: defineField(LIMITS.taperDays, {
    startValue: 14,
    errorMessage: '3–28 days',
    parse: (text) => parseNumber(text, /d(ays?)?$/i),
    format: (value) => formatQuantity(value, 'day'),
  }),
  reductionPct: defineField(LIMITS.reductionPct, {
    step: 5,
    startValue: 50,
    errorMessage: '10–80%',
    parse: parsePercent,
    format: formatPercent,
  }),
  buildWeeks: defineField(LIMITS.buildWeeks, { startValue: 2, errorMessage: '0–12 weeks' }),
  plannedMinutes: defineField(LIMITS.plannedMinutes, {
    ...DURATION_OPTIONS,
    step: 5,
    startValue: 45,
    errorMessage: '1–600 minutes',
  }),
  actualMinutes: defineField(LIMITS.actualMinutes, {
    ...DURATION_OPTIONS,
    step: 5,
    startValue: 45,
    errorMessage: '1–4,320 minutes',
  }),
  rpe: defineField(LIMITS.rpe, { startValue: 5, errorMessage: 'RPE is 1–10' }),
  adjustmentPct: defineField(LIMITS.adjustmentPct, {
    step: 5,
    startValue: -10,
    errorMessage: '−50% to +20%',
    parse: parsePercent,
    format: formatSignedPercent,
  }),
  sleepMinutes: defineField(
    { min: LIMITS.sleepHours.min * 60, max: LIMITS.sleepHours.max * 60 },
    {
      ...DURATION_OPTIONS,
      step: 15,
      startValue: 450,
      errorMessage: '0–16 hours, in quarter hours',
      parse: (text) => parseDuration(text, 'hours'),
      isPrecise: (minutes) => minutes % 15 === 0,
    },
  ),
  restingHr: defineField(LIMITS.restingHr, {
    startValue: 55,
    errorMessage: '25–220 bpm',
    parse: (text) => parseNumber(text, /bpm$/i),
  }),
  readiness: defineField(LIMITS.readiness, { step: 5, startValue: 50, errorMessage: '0–100' }),
};

/** Returns null when `text` is unreadable or out of range. Values are never clamped. */
export function readField(field: NumberField, text: string): number | null {
  const value = field.parse(text);
  return value !== null && value >= field.min && value <= field.max && field.isPrecise(value)
    ? value
    : null;
}

/** Returns the next multiple of the field's step in `direction`, within its range. */
export function stepField(field: NumberField, value: number, direction: 1 | -1): number {
  const roundToStep = direction === 1 ? Math.floor : Math.ceil;
  return clampToRange((roundToStep(value / field.step) + direction) * field.step, field);
}

export function createNumberSchema(field: NumberField): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => readField(field, text))
    .pipe(z.number(field.errorMessage));
}

/** Reads empty text as null. */
export function createOptionalNumberSchema(field: NumberField): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(createNumberSchema(field).nullable());
}
