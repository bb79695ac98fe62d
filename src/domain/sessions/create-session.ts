import type { WriteContext } from '../model/change-set';
import type { Session } from '../model/session';
import type { GeneratedSession } from '../plan/plan-settings';

type RequiredFields = Pick<Session, 'eventId' | 'date' | 'kind'>;

export function createSession(
  fields: RequiredFields & Partial<Session>,
  context: WriteContext,
): Session {
  return {
    id: context.createId(),
    workoutType: null,
    plannedMinutes: null,
    plannedRpe: null,
    description: null,
    status: 'planned',
    actualMinutes: null,
    actualRpe: null,
    distanceMeters: null,
    adjustedPct: 0,
    generatedDate: null,
    generatedKind: null,
    isUserEdited: false,
    startedAt: null,
    isRpeEstimated: false,
    importBatchId: null,
    createdAt: context.now,
    updatedAt: context.now,
    ...fields,
  };
}

export function createGeneratedSession(
  eventId: string,
  generated: GeneratedSession,
  context: WriteContext,
): Session {
  const { date, kind } = generated;
  if (kind === 'recovery') return createSession({ eventId, date, kind }, context);
  return createSession(
    { ...generated, eventId, generatedDate: date, generatedKind: kind },
    context,
  );
}
