import { MONDAY } from '../dates/week';
import type { EventDraft, RaceType } from '../model/event';
import { SPORTS, type Sport } from '../model/sport';
import { RACE_PRESETS } from '../plan/race-types';
import type { BaselineFormValues, EventFormValues } from './event-form';
import { NUMBER_FIELDS, type NumberField } from './number-fields';

const { baselineMinutes, taperDays, reductionPct, buildWeeks } = NUMBER_FIELDS;

function formatStartValue(field: NumberField): string {
  return field.format(field.startValue);
}

export function createEmptyEventValues(): EventFormValues {
  return {
    name: '',
    eventDate: '',
    location: '',
    format: '',
    notes: '',
    raceType: 'custom',
    baselines: [],
    isBaselineConfirmed: true,
    taperDays: formatStartValue(taperDays),
    reductionPct: formatStartValue(reductionPct),
    buildWeeks: formatStartValue(buildWeeks),
    shouldIncludeBaseDays: null,
    taperShape: 'linear',
    recoveryWeekday: MONDAY,
  };
}

export function toEventValues(event: EventDraft): EventFormValues {
  return {
    name: event.name,
    eventDate: event.eventDate,
    location: event.location ?? '',
    format: event.format ?? '',
    notes: event.notes ?? '',
    raceType: event.raceType,
    baselines: event.baselines.map((baseline) => ({
      ...baseline,
      weeklyMinutes: baselineMinutes.format(baseline.weeklyMinutes),
    })),
    isBaselineConfirmed: true,
    taperDays: taperDays.format(event.taperDays),
    reductionPct: reductionPct.format(event.reductionPct),
    buildWeeks: buildWeeks.format(event.buildWeeks),
    shouldIncludeBaseDays: event.shouldIncludeBaseDays,
    taperShape: event.taperShape,
    recoveryWeekday: event.recoveryWeekday,
  };
}

/** Starts a new event from a past one. The date and the baselines are to be confirmed again. */
export function toRaceAgainValues(event: EventDraft): EventFormValues {
  return {
    ...toEventValues(event),
    eventDate: '',
    notes: '',
    isBaselineConfirmed: false,
    shouldIncludeBaseDays: null,
  };
}

function createBaseline(sport: Sport): BaselineFormValues {
  return { sport, weeklyMinutes: '', longWeekday: null, blockedWeekdays: [] };
}

export function toggleSport(
  baselines: readonly BaselineFormValues[],
  toggledSport: Sport,
): BaselineFormValues[] {
  return SPORTS.flatMap((sport) => {
    const baseline = baselines.find((entry) => entry.sport === sport);
    if (sport !== toggledSport) return baseline ?? [];
    return baseline ? [] : createBaseline(sport);
  });
}

/** Fills in a race type's defaults. A baseline that the athlete has entered or confirmed stays. */
export function applyRaceType(values: EventFormValues, raceType: RaceType): EventFormValues {
  const { defaults } = RACE_PRESETS[raceType];
  if (!defaults) return { ...values, raceType };
  const previousMinutes = RACE_PRESETS[values.raceType].defaults?.baselineMinutes;
  const ownBaselines = values.baselines.filter(
    ({ sport, weeklyMinutes }) =>
      weeklyMinutes !== '' &&
      (values.isBaselineConfirmed ||
        baselineMinutes.parse(weeklyMinutes) !== previousMinutes?.[sport]),
  );
  const baselines = SPORTS.flatMap((sport) => {
    const typicalMinutes = defaults.baselineMinutes[sport];
    if (typicalMinutes === undefined) return [];
    const baseline =
      values.baselines.find((entry) => entry.sport === sport) ?? createBaseline(sport);
    return ownBaselines.includes(baseline)
      ? baseline
      : { ...baseline, weeklyMinutes: baselineMinutes.format(typicalMinutes) };
  });
  return {
    ...values,
    raceType,
    baselines,
    isBaselineConfirmed:
      values.isBaselineConfirmed && baselines.every((baseline) => ownBaselines.includes(baseline)),
    format: defaults.format,
    taperDays: taperDays.format(defaults.taperDays),
    reductionPct: reductionPct.format(defaults.reductionPct),
  };
}
