import { z } from 'zod';
import { WEEK_STARTS, WEEKDAYS } from '../../domain/dates/week';
import type { AdviceRule } from '../../domain/model/advice-response';
import type { Records, TableName } from '../../domain/model/change-set';
import { RACE_RATINGS, RACE_TYPES, TAPER_SHAPES } from '../../domain/model/event';
import {
  LIMITS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  SUPPORTED_CENTURY_PATTERN,
  type NumberRange,
} from '../../domain/model/limits';
import { NOTE_TAGS } from '../../domain/model/recovery-note';
import { SESSION_STATUSES, WORKOUT_TYPES } from '../../domain/model/session';
import { ACTIVITY_KINDS, SESSION_KINDS, SPORTS } from '../../domain/model/sport';

function createIntegerSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.int().min(min).max(max);
}

const ADVICE_RULES: { [Rule in AdviceRule]: Rule } = {
  illness: 'illness',
  injury: 'injury',
  afterIllness: 'afterIllness',
  lowReadiness: 'lowReadiness',
  strain: 'strain',
  unlogged: 'unlogged',
  underBand: 'underBand',
  overBand: 'overBand',
  onTrack: 'onTrack',
};

export const instantSchema = z.iso.datetime();
const id = z.string().min(1);
const date = z.iso.date().regex(SUPPORTED_CENTURY_PATTERN);
const shortText = z.string().max(MAX_NAME_LENGTH);
const longText = z.string().max(MAX_NOTE_LENGTH);
const weekday = z.literal(WEEKDAYS);
const rpe = createIntegerSchema(LIMITS.rpe);
const scaleAnswer = createIntegerSchema(LIMITS.scaleAnswer);
const readiness = createIntegerSchema(LIMITS.readiness);

const priorSessionValues = z.strictObject({
  id,
  status: z.enum(SESSION_STATUSES),
  actualMinutes: createIntegerSchema(LIMITS.actualMinutes).nullable(),
  actualRpe: rpe.nullable(),
  distanceMeters: createIntegerSchema(LIMITS.distanceMeters).nullable(),
  isRpeEstimated: z.boolean(),
  startedAt: z.iso.datetime({ local: true }).nullable(),
});

/** The annotation makes a table or a column that is missing here a compile error. */
export const RECORD_SCHEMAS: { [Name in TableName]: z.ZodType<Records[Name]> } = {
  settings: z.strictObject({
    id: z.literal('settings'),
    distanceUnit: z.enum(['km', 'mi']),
    weekStart: z.enum(WEEK_STARTS),
    theme: z.enum(['light', 'dark', 'system']),
    freshnessScale: z.enum(['points', 'raw']),
    lastBackupAt: instantSchema.nullable(),
  }),
  events: z.strictObject({
    id,
    name: shortText.min(1),
    eventDate: date,
    location: shortText.nullable(),
    format: shortText.nullable(),
    sports: z.array(z.enum(SPORTS)).min(1),
    taperDays: createIntegerSchema(LIMITS.taperDays),
    reductionPct: createIntegerSchema(LIMITS.reductionPct),
    buildWeeks: createIntegerSchema(LIMITS.buildWeeks),
    notes: longText.nullable(),
    isActive: z.boolean(),
    planStartDate: date,
    shouldIncludeBaseDays: z.boolean(),
    baselineDailyLoad: z.number().positive(),
    raceType: z.enum(RACE_TYPES),
    taperShape: z.enum(TAPER_SHAPES),
    recoveryWeekday: weekday,
    resultText: shortText.nullable(),
    raceRating: z.enum(RACE_RATINGS).nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  baselineVolumes: z.strictObject({
    id,
    eventId: id,
    sport: z.enum(SPORTS),
    weeklyMinutes: createIntegerSchema(LIMITS.baselineMinutes),
    longWeekday: weekday.nullable(),
    blockedWeekdays: z.array(weekday),
  }),
  importBatches: z.strictObject({
    id,
    importedAt: instantSchema,
    firstFileName: z.string(),
    fileCount: z.int().min(1),
    activityCount: z.int().min(0),
    priorValues: z.array(priorSessionValues),
  }),
  sessions: priorSessionValues.extend({
    eventId: id.nullable(),
    date,
    kind: z.enum(SESSION_KINDS),
    workoutType: z.enum(WORKOUT_TYPES).nullable(),
    plannedMinutes: createIntegerSchema(LIMITS.plannedMinutes).nullable(),
    plannedRpe: rpe.nullable(),
    description: longText.nullable(),
    adjustedPct: z.int(),
    generatedDate: date.nullable(),
    generatedKind: z.enum(SESSION_KINDS).nullable(),
    isUserEdited: z.boolean(),
    importBatchId: id.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  checkIns: z.strictObject({
    id,
    date,
    sleepHours: z.number().min(LIMITS.sleepHours.min).max(LIMITS.sleepHours.max),
    sleepQuality: scaleAnswer,
    fatigue: scaleAnswer,
    soreness: scaleAnswer,
    mood: scaleAnswer,
    energy: scaleAnswer,
    stress: scaleAnswer,
    appetite: scaleAnswer,
    restingHr: createIntegerSchema(LIMITS.restingHr).nullable(),
    isIll: z.boolean(),
    readinessComputed: readiness,
    readinessOverride: readiness.nullable(),
    note: longText.nullable(),
    updatedAt: instantSchema,
  }),
  recoveryNotes: z.strictObject({
    id,
    eventId: id.nullable(),
    date,
    tag: z.enum(NOTE_TAGS).nullable(),
    text: longText,
    updatedAt: instantSchema,
  }),
  sportMappings: z.strictObject({ id, kind: z.enum(ACTIVITY_KINDS) }),
  adviceResponses: z.strictObject({
    id,
    eventId: id,
    date,
    rule: z.enum(ADVICE_RULES),
    response: z.enum(['applied', 'dismissed']),
  }),
};
