import { addDays, isInRange, type DateRange, type LocalDate } from '../dates/local-date';
import { toEasyWorkout } from './easy-workout';
import type { GeneratedSession } from './plan-settings';

export const EASY_DAYS_AFTER_RACE = 3;

/** Returns the dates of a plan that another race on `raceDate` changes. */
export function getRaceImpactRange(raceDate: LocalDate): DateRange {
  return { startDate: addDays(raceDate, -1), endDate: addDays(raceDate, EASY_DAYS_AFTER_RACE) };
}

/** Clears the training `sessions` on and just before `raceDate`, and eases those just after it. */
export function applyRaceImpact(
  sessions: readonly GeneratedSession[],
  raceDate: LocalDate,
): GeneratedSession[] {
  const impactRange = getRaceImpactRange(raceDate);
  return sessions
    .filter(({ date }) => date < impactRange.startDate || date > raceDate)
    .map((session) =>
      isInRange(session.date, impactRange)
        ? { ...session, ...toEasyWorkout(session.kind, session.plannedMinutes, session.plannedRpe) }
        : session,
    );
}
