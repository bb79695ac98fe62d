import { z } from 'zod';
import type { LocalDate } from '../dates/local-date';
import type { CheckIn, CheckInAnswers, CheckInDraft } from '../model/check-in';
import { LIMITS } from '../model/limits';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  NUMBER_FIELDS,
  readField,
} from './number-fields';
import { dateSchema, optionalLongTextSchema } from './text-fields';

const { sleepMinutes, restingHr, readiness } = NUMBER_FIELDS;
const NEUTRAL_ANSWER = 3;

const scaleSchema = z.int().min(LIMITS.scaleAnswer.min).max(LIMITS.scaleAnswer.max);

const formSchema = z.object({
  date: dateSchema,
  sleepHours: createNumberSchema(sleepMinutes).transform((minutes) => minutes / 60),
  sleepQuality: scaleSchema,
  fatigue: scaleSchema,
  soreness: scaleSchema,
  mood: scaleSchema,
  energy: scaleSchema,
  stress: scaleSchema,
  appetite: scaleSchema,
  restingHr: createOptionalNumberSchema(restingHr),
  isIll: z.boolean(),
  readinessOverride: createNumberSchema(readiness).nullable(),
  note: optionalLongTextSchema,
});

export type CheckInFormValues = z.input<typeof formSchema>;

export function createCheckInSchema(today: LocalDate): z.ZodType<CheckInDraft, CheckInFormValues> {
  return formSchema.refine(({ date }) => date <= today, {
    path: ['date'],
    error: 'Choose today or an earlier date',
  });
}

/** Scales start neutral, and sleep starts at `previousSleepHours`, which is usually close. */
export function createCheckInValues(
  date: LocalDate,
  previousSleepHours: number | undefined,
): CheckInFormValues {
  return {
    date,
    sleepHours: sleepMinutes.format(
      previousSleepHours === undefined ? sleepMinutes.startValue : previousSleepHours * 60,
    ),
    sleepQuality: NEUTRAL_ANSWER,
    fatigue: NEUTRAL_ANSWER,
    soreness: NEUTRAL_ANSWER,
    mood: NEUTRAL_ANSWER,
    energy: NEUTRAL_ANSWER,
    stress: NEUTRAL_ANSWER,
    appetite: NEUTRAL_ANSWER,
    restingHr: '',
    isIll: false,
    readinessOverride: null,
    note: '',
  };
}

/** Reads the form for the live score. An invalid field counts as one that subtracts nothing. */
export function readAnswers(values: CheckInFormValues): CheckInAnswers {
  return {
    ...values,
    sleepHours: (readField(sleepMinutes, values.sleepHours) ?? sleepMinutes.startValue) / 60,
    restingHr: readField(restingHr, values.restingHr),
  };
}

export function toCheckInValues({
  id,
  readinessComputed,
  updatedAt,
  ...draft
}: CheckIn): CheckInFormValues {
  return {
    ...draft,
    sleepHours: sleepMinutes.format(draft.sleepHours * 60),
    restingHr: draft.restingHr === null ? '' : restingHr.format(draft.restingHr),
    readinessOverride:
      draft.readinessOverride === null ? null : readiness.format(draft.readinessOverride),
    note: draft.note ?? '',
  };
}
