import { SPORTS } from '../model/sport';
import { sumBy } from '../numbers';
import { DURATION_STEP } from './durations';
import type { GeneratedSession } from './plan-settings';

const MIN_CAPPED_MINUTES = 15;

function sumMinutes(sessions: readonly GeneratedSession[]): number {
  return sumBy(sessions, (session) => session.plannedMinutes);
}

/** Removes 5 minutes at a time from the session that retains the largest share of its duration. */
function shortenInProportion(
  sessions: readonly GeneratedSession[],
  maxMinutes: number,
): GeneratedSession[] {
  const entries = sessions.map((session) => ({ session, minutes: session.plannedMinutes }));
  const shortenableEntries = entries.filter(({ session }) => session.workoutType !== 'opener');
  for (let excess = sumMinutes(sessions) - maxMinutes; excess > 0; excess -= DURATION_STEP) {
    let target: (typeof entries)[number] | undefined;
    let targetShare = 0;
    for (const entry of shortenableEntries) {
      const share = (entry.minutes - DURATION_STEP / 2) / entry.session.plannedMinutes;
      if (entry.minutes > MIN_CAPPED_MINUTES && share >= targetShare) {
        target = entry;
        targetShare = share;
      }
    }
    if (!target) break;
    target.minutes -= DURATION_STEP;
  }
  return entries.map(({ session, minutes }) => ({ ...session, plannedMinutes: minutes }));
}

/** Lists the sessions that the cap may drop: easiest first, and among equals the latest first. */
function listDroppable(
  sessions: readonly GeneratedSession[],
  shouldKeepLastLight: boolean,
): GeneratedSession[] {
  const easiestFirst = sessions
    .filter((session) => session.workoutType !== 'opener')
    .sort(
      (first, second) =>
        first.plannedRpe - second.plannedRpe || (first.date < second.date ? 1 : -1),
    );
  const protectedSessions = SPORTS.map((sport) =>
    easiestFirst.filter((session) => session.kind === sport).at(-1),
  );
  if (shouldKeepLastLight)
    protectedSessions.push(easiestFirst.find((session) => session.workoutType === 'light'));
  return easiestFirst.filter((session) => !protectedSessions.includes(session));
}

/** Reduces the training `sessions` of race week to `maxMinutes`, as far as the protected ones allow. */
export function capRaceWeek(
  sessions: readonly GeneratedSession[],
  maxMinutes: number,
  shouldKeepLastLight: boolean,
): GeneratedSession[] {
  let cappedSessions = shortenInProportion(sessions, maxMinutes);
  for (const droppable of listDroppable(cappedSessions, shouldKeepLastLight)) {
    if (sumMinutes(cappedSessions) <= maxMinutes) break;
    cappedSessions = cappedSessions.filter((session) => session !== droppable);
  }
  return cappedSessions;
}
