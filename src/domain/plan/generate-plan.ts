import { groupBy } from '../collections';
import { addDays, getEarlierDate, listDates, type LocalDate } from '../dates/local-date';
import { getWeekday, shiftWeekday } from '../dates/week';
import { WORKOUT_RPE } from '../model/session';
import { roundDuration } from './durations';
import { EASY_DAYS_AFTER_RACE, applyRaceImpact } from './other-races';
import type { GeneratedSession, PlanSettings } from './plan-settings';
import { getPlanStartDate } from './plan-window';
import { RACE_WEEK_DAYS, shapeRaceWeek } from './race-week';
import { getTaperFactor } from './taper-factor';
import { buildWeeklyPattern } from './weekly-pattern';

/** Repeats the weekly pattern over `dates`, which are consecutive and end the day before the event. */
function repeatPattern(settings: PlanSettings, dates: readonly LocalDate[]): GeneratedSession[] {
  const patternByWeekday = groupBy(buildWeeklyPattern(settings), (session) => session.weekday);
  const eventWeekday = getWeekday(settings.eventDate);
  const sessions: GeneratedSession[] = [];
  dates.forEach((date, index) => {
    const daysToEvent = dates.length - index;
    const factor = getTaperFactor(settings, settings.taperDays - daysToEvent);
    const daySessions = patternByWeekday.get(shiftWeekday(eventWeekday, -daysToEvent)) ?? [];
    for (const { sport, workoutType, minutes } of daySessions) {
      sessions.push({
        date,
        kind: sport,
        workoutType,
        plannedMinutes: roundDuration(minutes * factor),
        plannedRpe: WORKOUT_RPE[workoutType],
      });
    }
  });
  return sessions;
}

/** Returns the sessions from the plan's start to the day before the event, in date order. */
export function generatePlan(settings: PlanSettings, today: LocalDate): GeneratedSession[] {
  const { eventDate, otherRaceDates = [] } = settings;
  const startDate = getPlanStartDate(settings, today);
  const raceWeekStartDate = addDays(eventDate, -RACE_WEEK_DAYS);
  // Race week is shaped whole even when it has begun, so that no date depends on `today`.
  const dates = listDates({
    startDate: getEarlierDate(startDate, raceWeekStartDate),
    endDate: addDays(eventDate, -1),
  });
  const tapered = repeatPattern(settings, dates);
  const shaped = [
    ...tapered.filter(({ date }) => date < raceWeekStartDate),
    ...shapeRaceWeek(
      settings,
      tapered.filter(({ date }) => date >= raceWeekStartDate),
    ),
  ];
  const earliestRaceDate = addDays(startDate, -EASY_DAYS_AFTER_RACE);
  const raceDates = otherRaceDates.filter((date) => date >= earliestRaceDate && date < eventDate);
  const sessionsByDate = groupBy(raceDates.reduce(applyRaceImpact, shaped), ({ date }) => date);

  return dates
    .filter((date) => date >= startDate && !raceDates.includes(date))
    .flatMap((date) => sessionsByDate.get(date) ?? createRecoveryDay(date));
}

export function createRecoveryDay(date: LocalDate): GeneratedSession {
  return { date, kind: 'recovery', workoutType: null, plannedMinutes: 0, plannedRpe: 0 };
}
