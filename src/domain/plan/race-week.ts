import { addDays } from '../dates/local-date';
import { getWeekday } from '../dates/week';
import { WORKOUT_RPE } from '../model/session';
import { SPORTS } from '../model/sport';
import { sumBy } from '../numbers';
import {
  getRecoveryWeekday,
  isStrengthMainSport,
  listMainSports,
  type GeneratedSession,
  type PlanSettings,
} from './plan-settings';
import { capRaceWeek } from './race-week-cap';

export const RACE_WEEK_DAYS = 7;
const OPENER_MINUTES = 20;

function listOpeners(settings: PlanSettings): GeneratedSession[] {
  const date = addDays(settings.eventDate, -1);
  const weekday = getWeekday(date);
  return listMainSports(settings)
    .filter((sport) => !settings.blockedWeekdays?.[sport]?.includes(weekday))
    .map((sport) => ({
      date,
      kind: sport,
      workoutType: 'opener',
      plannedMinutes: OPENER_MINUTES,
      plannedRpe: WORKOUT_RPE.opener,
    }));
}

/** Before a strength meet, the last lifting session ahead of the opener is a light one. */
function convertLastStrengthSessionToLight(sessions: GeneratedSession[]): GeneratedSession[] {
  const lastSession = sessions.filter((session) => session.kind === 'strength').at(-1);
  return sessions.map((session) =>
    session === lastSession
      ? { ...session, workoutType: 'light', plannedRpe: WORKOUT_RPE.light }
      : session,
  );
}

/** Applies the opener, the final recovery day and the cap to the last 7 days' training `sessions`. */
export function shapeRaceWeek(
  settings: PlanSettings,
  sessions: readonly GeneratedSession[],
): GeneratedSession[] {
  const { eventDate, taperDays, reductionPct, baselineMinutes, isStrengthMeet = false } = settings;
  const isFullWeek = taperDays >= RACE_WEEK_DAYS;
  const hasFinalRecovery =
    isFullWeek || getWeekday(addDays(eventDate, -1)) === getRecoveryWeekday(settings);
  const lastTrainingDate = addDays(eventDate, hasFinalRecovery ? -3 : -2);
  const lastStrengthDate =
    isFullWeek && !isStrengthMainSport(settings) ? addDays(eventDate, -4) : lastTrainingDate;
  const training = sessions.filter(
    ({ date, kind }) => date <= (kind === 'strength' ? lastStrengthDate : lastTrainingDate),
  );
  const raceWeek = [
    ...(isStrengthMeet ? convertLastStrengthSessionToLight(training) : training),
    ...listOpeners(settings),
  ];
  if (!isFullWeek) return raceWeek;

  const weeklyMinutes = sumBy(SPORTS, (sport) => baselineMinutes[sport] ?? 0);
  return capRaceWeek(raceWeek, (weeklyMinutes * (100 - reductionPct)) / 100, isStrengthMeet);
}
