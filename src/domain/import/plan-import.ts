import { groupBy } from '../collections';
import type { LocalDate } from '../dates/local-date';
import { getCompletedMinutes, getCompletedRpe } from '../load/session-load';
import { isEventDone, type RaceEvent } from '../model/event';
import { isPending, type Session } from '../model/session';
import { isDuplicate, type ImportActivity, type SportChoice } from './import-activity';
import { pairClosest } from './pair-closest';

/** The athlete's answers in the review that decide which activities are imported. */
export interface ImportSelection {
  sportChoices: ReadonlyMap<string, SportChoice>;
  shouldIncludeLight: boolean;
  /** Keyed by activity id. Takes precedence over every default. */
  overrides: ReadonlyMap<number, boolean>;
}

export interface ImportTarget {
  events: readonly RaceEvent[];
  sessions: readonly Session[];
  today: LocalDate;
}

export interface ImportPlan {
  /** Each of these completes a planned session or becomes history. */
  selected: ImportActivity[];
  plannedSessions: ReadonlyMap<ImportActivity, Session>;
  /** For a duplicate of a session that the athlete logged, that session with the added values. */
  enrichedSessions: ReadonlyMap<ImportActivity, Session>;
}

export function isSelected(activity: ImportActivity, selection: ImportSelection): boolean {
  const override = selection.overrides.get(activity.id);
  if (override !== undefined) return override;
  if (isDuplicate(activity)) return false;
  if (activity.isLight) return selection.shouldIncludeLight;
  const { sportQuestion } = activity;
  return !sportQuestion || selection.sportChoices.get(sportQuestion.key) !== 'leaveOut';
}

function matchPlannedSessions(
  activities: readonly ImportActivity[],
  { events, sessions, today }: ImportTarget,
): Map<ImportActivity, Session> {
  const event = events.find(({ isActive }) => isActive);
  if (!event || isEventDone(event, today)) return new Map();
  const pendingByDate = groupBy(
    sessions.filter((session) => session.eventId === event.id && isPending(session)),
    ({ date }) => date,
  );
  return pairClosest(
    activities,
    ({ date }) => pendingByDate.get(date) ?? [],
    ({ kind, minutes }, session) =>
      kind === session.kind ? Math.abs(minutes - (session.plannedMinutes ?? 0)) : null,
  );
}

/**
 * Fills only the values that the athlete left empty, and returns null when that changes nothing.
 * The start keeps a second activity of that day from being taken for this session later.
 */
function enrichSession(session: Session, activity: ImportActivity): Session | null {
  const enriched = {
    ...session,
    startedAt: activity.startedAt,
    actualMinutes: session.actualMinutes ?? activity.minutes,
    actualRpe: session.actualRpe ?? activity.rpe,
    distanceMeters: session.distanceMeters ?? activity.distanceMeters,
  };
  const isChanged =
    enriched.startedAt !== null ||
    enriched.distanceMeters !== session.distanceMeters ||
    getCompletedMinutes(enriched) !== getCompletedMinutes(session) ||
    getCompletedRpe(enriched) !== getCompletedRpe(session);
  return isChanged ? enriched : null;
}

export function planImport(
  activities: readonly ImportActivity[],
  selection: ImportSelection,
  target: ImportTarget,
): ImportPlan {
  const doneEventIds = new Set<string | null>(
    target.events.filter((event) => isEventDone(event, target.today)).map(({ id }) => id),
  );
  const canEnrich = ({ startedAt, importBatchId, eventId }: Session): boolean =>
    startedAt === null && importBatchId === null && !doneEventIds.has(eventId);

  const selected: ImportActivity[] = [];
  const enrichedSessions = new Map<ImportActivity, Session>();
  for (const activity of activities) {
    const { originalSession } = activity;
    if (isSelected(activity, selection)) {
      selected.push(activity);
    } else if (originalSession && canEnrich(originalSession)) {
      const enriched = enrichSession(originalSession, activity);
      if (enriched) enrichedSessions.set(activity, enriched);
    }
  }
  return { selected, plannedSessions: matchPlannedSessions(selected, target), enrichedSessions };
}
