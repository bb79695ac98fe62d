import { SATURDAY, shiftWeekday, SUNDAY, WEEKDAYS, type Weekday } from '../dates/week';
import { HARD_RPE, WORKOUT_RPE, type WorkoutType } from '../model/session';
import type { Sport } from '../model/sport';
import { getRecoveryWeekday, type PatternSettings } from './plan-settings';

export interface Slot {
  sport: Sport;
  workoutType: WorkoutType;
  weekday: Weekday;
}

/** One sport's slots for a week, in the order of its workout types. */
export type Layout = readonly Slot[];

export function isHardSlot(slot: Slot): boolean {
  return WORKOUT_RPE[slot.workoutType] >= HARD_RPE;
}

export function areAdjacent(first: Slot, second: Slot): boolean {
  const distance = Math.abs(first.weekday - second.weekday);
  return distance === 1 || distance === 6;
}

export function listOpenWeekdays(settings: PatternSettings, sport: Sport): Weekday[] {
  const recoveryWeekday = getRecoveryWeekday(settings);
  const blockedWeekdays = settings.blockedWeekdays?.[sport] ?? [];
  return WEEKDAYS.map((offset) => shiftWeekday(recoveryWeekday, offset))
    .slice(1)
    .filter((weekday) => !blockedWeekdays.includes(weekday));
}

export function listLongWeekdays(settings: PatternSettings, sport: Sport): Weekday[] {
  const chosenWeekday = settings.longWeekdays?.[sport] ?? null;
  const weekendDays: Weekday[] = sport === 'run' ? [SUNDAY, SATURDAY] : [SATURDAY, SUNDAY];
  const openWeekdays = listOpenWeekdays(settings, sport);
  return (chosenWeekday === null ? weekendDays : [chosenWeekday]).filter((weekday) =>
    openWeekdays.includes(weekday),
  );
}

function canExtendLayout(layout: Layout, slot: Slot): boolean {
  return layout.every(
    (other) =>
      other.weekday !== slot.weekday &&
      !(areAdjacent(other, slot) && isHardSlot(other) && isHardSlot(slot)) &&
      // Workouts of one type are interchangeable, so one order suffices.
      !(other.workoutType === slot.workoutType && other.weekday > slot.weekday),
  );
}

function buildLayouts(slotsByWorkout: readonly (readonly Slot[])[]): Layout[] {
  let layouts: Layout[] = [[]];
  for (const slots of slotsByWorkout) {
    layouts = layouts.flatMap((layout) =>
      slots.filter((slot) => canExtendLayout(layout, slot)).map((slot) => [...layout, slot]),
    );
  }
  return layouts;
}

// One edit usually changes one sport, so the others' layouts are reused.
const lastLayouts = new Map<Sport, { key: string; layouts: Layout[] }>();

/** Lists every layout that satisfies the rules for `sport` taken alone. */
export function listSportLayouts(
  settings: PatternSettings,
  sport: Sport,
  workoutTypes: readonly WorkoutType[],
): Layout[] {
  const openWeekdays = listOpenWeekdays(settings, sport);
  const slotsByWorkout = workoutTypes.map((workoutType) => {
    const weekdays = workoutType === 'long' ? listLongWeekdays(settings, sport) : openWeekdays;
    return weekdays.map((weekday) => ({ sport, workoutType, weekday }));
  });
  const key = JSON.stringify(slotsByWorkout);
  const last = lastLayouts.get(sport);
  const layouts = last?.key === key ? last.layouts : buildLayouts(slotsByWorkout);
  lastLayouts.set(sport, { key, layouts });
  return layouts;
}
