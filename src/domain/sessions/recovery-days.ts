import type { LocalDate } from '../dates/local-date';
import { listIds, type TableChanges, type WriteContext } from '../model/change-set';
import type { RaceEvent } from '../model/event';
import { MAX_NOTE_LENGTH } from '../model/limits';
import type { Session } from '../model/session';
import { createSession } from './create-session';

export interface EventPlan {
  event: RaceEvent;
  sessions: readonly Session[];
  otherRaceDates: readonly LocalDate[];
}

/** The athlete's text on a recovery day passes to the session that replaces it. */
function inheritDescriptions(session: Session, displacedDays: readonly Session[]): Session {
  const texts = [session, ...displacedDays].flatMap(({ description }) => description ?? []);
  return texts.length === 0
    ? session
    : { ...session, description: texts.join('\n').slice(0, MAX_NOTE_LENGTH) };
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
    const displacedDays = recoveryDays.slice(hasTraining ? 0 : 1);
    deletedIds.push(...listIds(displacedDays));
    const arrivingIndex = saved.findIndex((session) => session.date === date);
    const arriving = saved[arrivingIndex];
    if (arriving) saved[arrivingIndex] = inheritDescriptions(arriving, displacedDays);

    const isPlanDate =
      date >= event.planStartDate && date < event.eventDate && !otherRaceDates.includes(date);
    if (isPlanDate && daySessions.length === 0) {
      // A day that the athlete emptied by deleting stays empty through a regeneration.
      const isUserEdited = sessions.some(
        (session) => session.date === date && deletedIds.includes(session.id),
      );
      saved.push(
        createSession({ eventId: event.id, date, kind: 'recovery', isUserEdited }, context),
      );
    }
  }
  return { saved: saved.filter(({ id }) => !deletedIds.includes(id)), deletedIds };
}
