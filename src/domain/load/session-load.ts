import type { Session } from '../model/session';
import { sumBy } from '../numbers';

type PlannedValues = Pick<Session, 'plannedMinutes' | 'plannedRpe'>;

/** Independent of status: a skipped or missed session stays in planned load. */
export function getPlannedLoad(session: PlannedValues): number {
  return (session.plannedMinutes ?? 0) * (session.plannedRpe ?? 0);
}

export function getCompletedMinutes(session: Session): number {
  return session.status === 'completed'
    ? (session.actualMinutes ?? session.plannedMinutes ?? 0)
    : 0;
}

export function getCompletedRpe(session: Session): number {
  return session.actualRpe ?? session.plannedRpe ?? 0;
}

export function getCompletedLoad(session: Session): number {
  return getCompletedMinutes(session) * getCompletedRpe(session);
}

export function sumPlannedMinutes(sessions: readonly PlannedValues[]): number {
  return sumBy(sessions, (session) => session.plannedMinutes ?? 0);
}

export function sumPlannedLoad(sessions: readonly PlannedValues[]): number {
  return sumBy(sessions, getPlannedLoad);
}
