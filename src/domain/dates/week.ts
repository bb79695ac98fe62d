import { addDays, toEpochDay, type DateRange, type LocalDate } from './local-date';

/** 0 is Monday and 6 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];
export const MONDAY = 0;
export const SATURDAY = 5;
export const SUNDAY = 6;

export const WEEK_STARTS = ['mon', 'sun'] as const;
export type WeekStart = (typeof WEEK_STARTS)[number];

const EPOCH_WEEKDAY = 3;

export function shiftWeekday(weekday: Weekday, dayCount: number): Weekday {
  return ((((weekday + dayCount) % 7) + 7) % 7) as Weekday;
}

export function getWeekday(date: LocalDate): Weekday {
  return shiftWeekday(EPOCH_WEEKDAY, toEpochDay(date));
}

export function listWeekdays(weekStart: WeekStart): Weekday[] {
  return WEEKDAYS.map((weekday) => shiftWeekday(weekday, weekStart === 'mon' ? MONDAY : SUNDAY));
}

export function getWeekRange(date: LocalDate, weekStart: WeekStart): DateRange {
  const startDate = addDays(date, -listWeekdays(weekStart).indexOf(getWeekday(date)));
  return { startDate, endDate: addDays(startDate, 6) };
}
