import type { LocalDate } from '../dates/local-date';
import { listIds, type TableChanges, type WriteContext } from '../model/change-set';
import type { RaceEvent } from '../model/event';
import type { Session } from '../model/session';
import { createSession } from './create-session';

export interface EventPlan {
  event: RaceEvent;
  sessions: readonly Session[];
  otherRaceDates: readonly LocalDate[];
}

/**
 * Extends `changes` so that each plan date that they touch holds either training or exactly one
 * recovery day.
 */
export function reconcileRecoveryDays(
  { event, sessions, otherRaceDates }: EventPlan,
  changes: TableChanges<Session>,
  context: WriteContext,
): TableChanges<Session> {
  const saved = [...(changes.saved ?? [])];
  const deletedIds = [...(changes.deletedIds ?? [])];
  const changedIds = new Set([...listIds(saved), ...deletedIds]);
  const touchedSessions = [...saved, ...sessions.filter(({ id }) => changedIds.has(id))];
  const resultingSessions = [...saved, ...sessions.filter(({ id }) => !changedIds.has(id))];

  for (const date of new Set(touchedSessions.map((session) => session.date))) {
    const daySessions = resultingSessions.filter((session) => session.date === date);
    const recoveryDays = daySessions.filter(({ kind }) => kind === 'recovery');
    const hasTraining = daySessions.length > recoveryDays.length;
    deletedIds.push(...listIds(recoveryDays.slice(hasTraining ? 0 : 1)));

    const isPlanDate =
      date >= event.planStartDate && date < event.eventDate && !otherRaceDates.includes(date);
    if (isPlanDate && daySessions.length === 0) {
      saved.push(createSession({ eventId: event.id, date, kind: 'recovery' }, context));
    }
  }
  return { saved: saved.filter(({ id }) => !deletedIds.includes(id)), deletedIds };
}
