import type { Session } from '../model/session';
import { toEasyWorkout } from '../plan/easy-workout';
import { adjustWorkload, type Adjustment } from '../sessions/adjust-workload';

export function skipSessions(sessions: readonly Session[]): Session[] {
  return sessions.map((session) => ({ ...session, status: 'skipped' }));
}

/** Returns only the sessions that are not easy already. */
export function makeSessionsEasy(sessions: readonly Session[]): Session[] {
  return sessions.flatMap((session) => {
    const easy = toEasyWorkout(session.kind, session.plannedMinutes ?? 0, session.plannedRpe ?? 0);
    const isUnchanged =
      easy.plannedMinutes === session.plannedMinutes && easy.plannedRpe === session.plannedRpe;
    return isUnchanged ? [] : { ...session, ...easy, isUserEdited: true };
  });
}

/** Returns only the sessions that get shorter. Rounding leaves short ones as long, or longer. */
export function shortenSessions(
  sessions: readonly Session[],
  adjustment: Omit<Adjustment, 'sport'>,
): Session[] {
  return sessions.flatMap((session) =>
    adjustWorkload([session], { ...adjustment, sport: null }).filter(
      (adjusted) => (adjusted.plannedMinutes ?? 0) < (session.plannedMinutes ?? 0),
    ),
  );
}

export function applySessionChanges(
  sessions: readonly Session[],
  changedSessions: readonly Session[],
): Session[] {
  const changedById = new Map(changedSessions.map((session) => [session.id, session]));
  return sessions.map((session) => changedById.get(session.id) ?? session);
}
