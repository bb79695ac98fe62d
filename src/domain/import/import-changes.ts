import type { ChangeSet, WriteContext } from '../model/change-set';
import type { RaceEvent } from '../model/event';
import type { ImportBatch, PriorSessionValues, SportMapping } from '../model/import-batch';
import type { Session } from '../model/session';
import { createSession } from '../sessions/create-session';
import { resolveRpe } from './estimate-rpe';
import { getSourceSportLabel, type ImportActivity } from './import-activity';
import type { ImportPlan } from './plan-import';

function toPriorValues(session: Session): PriorSessionValues {
  const { id, status, actualMinutes, actualRpe, distanceMeters, isRpeEstimated, startedAt } =
    session;
  return { id, status, actualMinutes, actualRpe, distanceMeters, isRpeEstimated, startedAt };
}

function listSportMappings(activities: readonly ImportActivity[]): SportMapping[] {
  const mappings = new Map<string, SportMapping>();
  for (const { sportQuestion, kind } of activities) {
    if (sportQuestion?.sourceSport && kind)
      mappings.set(sportQuestion.key, { id: sportQuestion.key, kind });
  }
  return [...mappings.values()];
}

/** Returns `plannedSession` as the activity completes it, or else a new session of history. */
function toImportedSession(
  activity: ImportActivity,
  plannedSession: Session | undefined,
  defaultRpe: number,
  context: WriteContext,
): Session {
  const kind = activity.kind ?? 'other';
  const { rpe, source } = resolveRpe(activity, plannedSession, defaultRpe);
  // Cross-training has one title for every sport, so the sport's name is retained.
  const description = kind === 'other' ? getSourceSportLabel(activity) : null;
  const session = plannedSession
    ? { ...plannedSession, updatedAt: context.now }
    : createSession({ eventId: null, date: activity.date, kind, description }, context);
  return Object.assign(session, {
    status: 'completed',
    actualMinutes: activity.minutes,
    actualRpe: rpe,
    isRpeEstimated: source !== 'file',
    distanceMeters: activity.distanceMeters,
    startedAt: activity.startedAt,
  } satisfies Partial<Session>);
}

export function createImportChanges(
  { selected, plannedSessions, enrichedSessions }: ImportPlan,
  batch: Pick<ImportBatch, 'id' | 'firstFileName' | 'fileCount'>,
  defaultRpe: number,
  context: WriteContext,
): ChangeSet {
  const saved = selected.map((activity) =>
    toImportedSession(activity, plannedSessions.get(activity), defaultRpe, context),
  );
  const priorValues = [...plannedSessions.values()].map(toPriorValues);
  for (const [{ originalSession }, enriched] of enrichedSessions) {
    saved.push({ ...enriched, updatedAt: context.now });
    if (originalSession) priorValues.push(toPriorValues(originalSession));
  }
  for (const session of saved) session.importBatchId = batch.id;
  return {
    importBatches: {
      saved: [{ ...batch, importedAt: context.now, activityCount: selected.length, priorValues }],
    },
    sessions: { saved },
    sportMappings: { saved: listSportMappings(selected) },
  };
}

/** Reverts the sessions that still carry the batch's id. An edit clears that id. */
export function revertImport(
  batch: ImportBatch,
  { events, sessions }: { events: readonly RaceEvent[]; sessions: readonly Session[] },
  now: string,
): ChangeSet {
  const priorValuesById = new Map(batch.priorValues.map((values) => [values.id, values]));
  // The event may have moved onto the session's date, where nothing can be planned.
  const isPlannedTooLate = ({ status, eventId, date }: Session): boolean =>
    status === 'planned' && events.some(({ id, eventDate }) => id === eventId && date >= eventDate);

  const saved: Session[] = [];
  const deletedIds: string[] = [];
  for (const session of sessions) {
    if (session.importBatchId !== batch.id) continue;
    const priorValues = priorValuesById.get(session.id);
    const restored = priorValues && {
      ...session,
      ...priorValues,
      importBatchId: null,
      updatedAt: now,
    };
    if (restored && !isPlannedTooLate(restored)) saved.push(restored);
    else deletedIds.push(session.id);
  }
  return { importBatches: { deletedIds: [batch.id] }, sessions: { saved, deletedIds } };
}
