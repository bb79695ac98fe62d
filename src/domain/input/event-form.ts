import { z } from 'zod';
import { addCalendarYears, type DateRange, type LocalDate } from '../dates/local-date';
import { WEEKDAYS, type Weekday } from '../dates/week';
import { shouldDefaultToBaseDays } from '../events/resolve-event';
import {
  RACE_TYPES,
  TAPER_SHAPES,
  type EventDraft,
  type EventPlanFields,
  type RaceType,
  type TaperShape,
} from '../model/event';
import { MAX_EVENT_YEARS_AHEAD } from '../model/limits';
import { SPORTS, type Sport } from '../model/sport';
import { toPlanSettings } from '../plan/plan-settings';
import { findPatternConflict } from '../plan/weekly-pattern';
import { describeConflict } from '../text/describe-conflict';
import { createNumberSchema, NUMBER_FIELDS } from './number-fields';
import {
  dateSchema,
  nameSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
} from './text-fields';

export interface BaselineFormValues {
  sport: Sport;
  weeklyMinutes: string;
  longWeekday: Weekday | null;
  blockedWeekdays: Weekday[];
}

export interface PlanFormValues {
  eventDate: string;
  raceType: RaceType;
  baselines: BaselineFormValues[];
  taperDays: string;
  reductionPct: string;
  buildWeeks: string;
  /** Null until the athlete chooses; the default then follows the date. */
  shouldIncludeBaseDays: boolean | null;
  taperShape: TaperShape;
  recoveryWeekday: Weekday;
}

export interface EventFormValues extends PlanFormValues {
  name: string;
  location: string;
  format: string;
  notes: string;
  /** False while the baselines are a race type's typical values that the athlete has not confirmed. */
  isBaselineConfirmed: boolean;
}

export interface EventFormContext {
  today: LocalDate;
  otherRaceDates: readonly LocalDate[];
  /** The stored date of the event being edited, which stays valid after it has passed. */
  storedDate: LocalDate | null;
}

export function getEventDateRange(today: LocalDate): DateRange {
  return { startDate: today, endDate: addCalendarYears(today, MAX_EVENT_YEARS_AHEAD) };
}

const weekdaySchema = z.literal(WEEKDAYS);

const baselineSchema = z.object({
  sport: z.enum(SPORTS),
  weeklyMinutes: createNumberSchema(NUMBER_FIELDS.baselineMinutes),
  longWeekday: weekdaySchema.nullable(),
  blockedWeekdays: z.array(weekdaySchema),
});

const planObject = z.object({
  eventDate: dateSchema,
  raceType: z.enum(RACE_TYPES),
  baselines: z.array(baselineSchema).min(1, 'Choose at least one sport'),
  taperDays: createNumberSchema(NUMBER_FIELDS.taperDays),
  reductionPct: createNumberSchema(NUMBER_FIELDS.reductionPct),
  buildWeeks: createNumberSchema(NUMBER_FIELDS.buildWeeks),
  shouldIncludeBaseDays: z.boolean().nullable(),
  taperShape: z.enum(TAPER_SHAPES),
  recoveryWeekday: weekdaySchema,
});

function createEventDateSchema({ today, storedDate }: EventFormContext): z.ZodString {
  const { startDate, endDate } = getEventDateRange(today);
  return dateSchema
    .refine((date) => date >= startDate || date === storedDate, 'Choose today or a later date')
    .refine((date) => date <= endDate || date === storedDate, 'Choose a date within 2 years');
}

export interface EventSchemas {
  /** Validates only what decides the plan, for the live preview. */
  plan: z.ZodType<EventPlanFields, PlanFormValues>;
  event: z.ZodType<EventDraft, EventFormValues>;
}

/** A conflict between weekday choices is reported on `recoveryWeekday`. */
export function createEventSchemas(context: EventFormContext): EventSchemas {
  const datedPlanObject = planObject.extend({ eventDate: createEventDateSchema(context) });

  function resolvePlan<Values extends z.output<typeof planObject>>(
    values: Values,
    refinement: z.RefinementCtx,
  ): Values & EventPlanFields {
    const shouldIncludeBaseDays =
      values.shouldIncludeBaseDays ??
      shouldDefaultToBaseDays(values.eventDate, context.otherRaceDates, context.today);
    const fields = { ...values, shouldIncludeBaseDays };
    const conflict = findPatternConflict(toPlanSettings(fields));
    if (conflict)
      refinement.addIssue({
        code: 'custom',
        path: ['recoveryWeekday'],
        message: describeConflict(conflict),
      });
    return fields;
  }

  const eventObject = datedPlanObject.extend({
    name: nameSchema,
    location: optionalShortTextSchema,
    format: optionalShortTextSchema,
    notes: optionalLongTextSchema,
    isBaselineConfirmed: z
      .boolean()
      .refine(Boolean, 'Confirm your usual training, as the whole plan is built on it'),
  });
  return {
    plan: datedPlanObject.transform(resolvePlan),
    event: eventObject.transform(({ isBaselineConfirmed, ...values }, refinement) =>
      resolvePlan(values, refinement),
    ),
  };
}
