import type { RaceEvent } from '../../domain/model/event';
import { isUnplanned, type Session } from '../../domain/model/session';
import { outlineWorkout } from '../../domain/plan/workout-outline';
import { compareSessions } from '../../domain/sessions/session-state';
import { formatDuration } from '../../domain/text/format-quantity';
import { formatRpe, getSessionTitle } from '../../domain/text/session-labels';
import { serializeCalendar, type CalendarEntry } from './icalendar';

function createUid(eventId: string, key: string): string {
  return `${eventId}-${key}@race-taper`;
}

/** A regeneration gives a generated session and a recovery day a new `id`, but the same key. */
function getStableKey({ id, date, kind, generatedDate, generatedKind }: Session): string {
  if (generatedDate !== null && generatedKind !== null) return `${generatedDate}-${generatedKind}`;
  return kind === 'recovery' ? `${date}-recovery` : id;
}

function toCalendarEntry(session: Session, eventId: string): CalendarEntry {
  const { kind, workoutType, plannedMinutes, plannedRpe } = session;
  const title = getSessionTitle(session);
  const steps = plannedMinutes === null ? [] : outlineWorkout(kind, workoutType, plannedMinutes);
  return {
    uid: createUid(eventId, getStableKey(session)),
    date: session.date,
    summary: plannedMinutes === null ? title : `${title}, ${formatDuration(plannedMinutes)}`,
    description: [
      plannedRpe !== null && formatRpe(plannedRpe),
      ...steps.map((step) => `${step.title} (${formatDuration(step.minutes)}): ${step.detail}`),
      session.description,
    ]
      .filter(Boolean)
      .join('\n'),
    isCancelled: session.status === 'skipped',
  };
}

/** `sessions` are those of `event`. */
export function serializePlanCalendar(
  event: RaceEvent,
  sessions: readonly Session[],
  exportedAt: Date,
): string {
  const entries = sessions
    .filter((session) => !isUnplanned(session))
    .sort(compareSessions)
    .map((session) => toCalendarEntry(session, event.id));
  const raceEntry = {
    uid: createUid(event.id, 'race'),
    date: event.eventDate,
    summary: `Race day: ${event.name}`,
    description: [event.format, event.notes].filter(Boolean).join('\n'),
    location: event.location,
  };
  return serializeCalendar(event.name, [...entries, raceEntry], exportedAt);
}
