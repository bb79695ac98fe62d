import { groupBy } from '../../domain/collections';
import { toBaselineVolumes } from '../../domain/events/event-changes';
import { listIds, TABLE_NAMES, type Snapshot, type TableName } from '../../domain/model/change-set';
import type { Session } from '../../domain/model/session';
import { toPlanSettings } from '../../domain/plan/plan-settings';
import { findPatternConflict } from '../../domain/plan/weekly-pattern';

function areUnique(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function createReferenceCheck(parents: readonly { id: string }[]): (id: string | null) => boolean {
  const ids = new Set(listIds(parents));
  return (id) => id === null || ids.has(id);
}

function areEventsConsistent({ events, baselineVolumes }: Snapshot): boolean {
  const volumesByEventId = groupBy(baselineVolumes, ({ eventId }) => eventId);
  const toSortedText = (values: readonly string[]): string => [...values].sort().join();
  return (
    events.filter(({ isActive }) => isActive).length <= 1 &&
    events.every((record) => {
      const baselines = volumesByEventId.get(record.id) ?? [];
      const event = { ...record, baselines };
      return (
        toSortedText(record.sports) === toSortedText(baselines.map(({ sport }) => sport)) &&
        listIds(toBaselineVolumes(event)).join() === listIds(baselines).join() &&
        findPatternConflict(toPlanSettings(event)) === null
      );
    })
  );
}

/** Mirrors the check constraints of the sessions table. */
function isSessionConsistent(session: Session): boolean {
  const { kind, status, plannedMinutes } = session;
  if ((plannedMinutes === null) !== (session.plannedRpe === null)) return false;
  if (session.eventId === null && status !== 'completed') return false;
  if (kind === 'recovery') return plannedMinutes === null && status === 'planned';
  return (
    plannedMinutes !== null ||
    (status === 'completed' && session.actualMinutes !== null && session.actualRpe !== null)
  );
}

function canUndoImports({ importBatches, sessions }: Snapshot): boolean {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return importBatches.every(({ id, priorValues }) =>
    priorValues.every((values) => {
      const session = sessionsById.get(values.id);
      return session?.importBatchId !== id || isSessionConsistent({ ...session, ...values });
    }),
  );
}

/** Returns the first table that breaks a rule across columns or rows, given valid columns. */
export function findInconsistentTable(snapshot: Snapshot): TableName | undefined {
  const { baselineVolumes, sessions, checkIns, recoveryNotes, adviceResponses } = snapshot;
  const isEventId = createReferenceCheck(snapshot.events);
  const isBatchId = createReferenceCheck(snapshot.importBatches);
  const hasEvent = ({ eventId }: { eventId: string | null }): boolean => isEventId(eventId);
  const tableChecks: Partial<Record<TableName, () => boolean>> = {
    events: () => areEventsConsistent(snapshot),
    baselineVolumes: () => baselineVolumes.every(hasEvent),
    importBatches: () => canUndoImports(snapshot),
    sessions: () =>
      sessions.every(
        (session) =>
          hasEvent(session) && isBatchId(session.importBatchId) && isSessionConsistent(session),
      ),
    checkIns: () => areUnique(checkIns.map(({ date }) => date)),
    recoveryNotes: () => recoveryNotes.every(hasEvent),
    adviceResponses: () =>
      adviceResponses.every(hasEvent) &&
      areUnique(adviceResponses.map(({ eventId, date, rule }) => eventId + date + rule)),
  };
  return (
    TABLE_NAMES.find((name) => !areUnique(listIds(snapshot[name]))) ??
    TABLE_NAMES.find((name) => tableChecks[name]?.() === false)
  );
}
