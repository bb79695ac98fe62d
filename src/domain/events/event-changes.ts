import { addDays } from '../dates/local-date';
import type { AdviceResponse } from '../model/advice-response';
import { listIds, mergeTableChanges, type ChangeSet, type WriteContext } from '../model/change-set';
import {
  isEventDone,
  type BaselineVolume,
  type EventDraft,
  type EventRecord,
  type RaceEvent,
} from '../model/event';
import type { RecoveryNote } from '../model/recovery-note';
import type { Session } from '../model/session';
import { convertToHistory } from '../sessions/edit-session';
import { canYieldToRace, regenerateSessions } from '../sessions/regenerate-sessions';
import { replanAroundRace, type EventsState } from './replan-around-race';
import { listOtherRaceDates, resolveEventFields } from './resolve-event';

/** `restart` begins the plan again from today, at the draft's baseline. */
export type RegenerationMode = 'none' | 'keepEdits' | 'replaceEdits' | 'restart';

export function toEventRecord({ baselines, ...record }: RaceEvent): EventRecord {
  return { ...record, sports: baselines.map(({ sport }) => sport) };
}

export function toBaselineVolumes({ id, baselines }: RaceEvent): BaselineVolume[] {
  return baselines.map((baseline) => ({ ...baseline, id: `${id}:${baseline.sport}`, eventId: id }));
}

function listDeactivations(events: readonly RaceEvent[], now: string): EventRecord[] {
  return events
    .filter(({ isActive }) => isActive)
    .map((event) => toEventRecord({ ...event, isActive: false, updatedAt: now }));
}

export function createEvent(
  state: EventsState,
  fields: EventDraft & Pick<RaceEvent, 'id' | 'isActive'>,
  context: WriteContext,
): ChangeSet {
  const { now, today } = context;
  const event: RaceEvent = {
    ...resolveEventFields(fields, null, today),
    sports: [],
    resultText: null,
    raceRating: null,
    createdAt: now,
    updatedAt: now,
  };
  const otherRaceDates = listOtherRaceDates(state.events, event.id);
  return {
    events: {
      saved: [
        ...(event.isActive ? listDeactivations(state.events, now) : []),
        toEventRecord(event),
      ],
    },
    baselineVolumes: { saved: toBaselineVolumes(event) },
    sessions: mergeTableChanges([
      regenerateSessions({ event, sessions: [], otherRaceDates }, context),
      replanAroundRace(state, { eventId: event.id, newDate: event.eventDate }, context),
    ]),
  };
}

/** A changed date regenerates the plan whatever `mode` is. Otherwise a Done event's plan stays. */
export function updateEvent(
  state: EventsState,
  previous: RaceEvent,
  draft: EventDraft,
  mode: RegenerationMode,
  context: WriteContext,
): ChangeSet {
  const sessions = state.getEventSessions(previous.id);
  const stored = mode === 'restart' ? null : { event: previous, sessions };
  const isDateChanged = draft.eventDate !== previous.eventDate;
  const shouldRegenerate = isDateChanged || (mode !== 'none' && !isEventDone(draft, context.today));
  const event = {
    ...previous,
    ...resolveEventFields(draft, stored, context.today),
    updatedAt: context.now,
  };
  if (!shouldRegenerate) event.planStartDate = previous.planStartDate;

  if (isDateChanged) Object.assign(event, { resultText: null, raceRating: null });

  // The opener and the last two days belong to the race's date, so they move with it.
  const isTiedToRaceDate = (session: Session): boolean =>
    canYieldToRace(session) &&
    (session.workoutType === 'opener' || session.date >= addDays(event.eventDate, -2));
  const isEditReplaced = (session: Session): boolean =>
    mode === 'replaceEdits' || (isDateChanged && isTiedToRaceDate(session));
  const baselineVolumes = toBaselineVolumes(event);
  const plan = { event, sessions, otherRaceDates: listOtherRaceDates(state.events, event.id) };
  const dateChange = { eventId: event.id, oldDate: previous.eventDate, newDate: event.eventDate };
  return {
    events: { saved: [toEventRecord(event)] },
    baselineVolumes: {
      saved: baselineVolumes,
      deletedIds: listIds(toBaselineVolumes(previous)).filter(
        (id) => !listIds(baselineVolumes).includes(id),
      ),
    },
    sessions: mergeTableChanges([
      shouldRegenerate ? regenerateSessions(plan, context, { isEditReplaced }) : {},
      isDateChanged ? replanAroundRace(state, dateChange, context) : {},
    ]),
  };
}

export function activateEvent(
  events: readonly RaceEvent[],
  event: RaceEvent,
  now: string,
): ChangeSet {
  if (event.isActive) return {};
  return {
    events: {
      saved: [
        ...listDeactivations(events, now),
        toEventRecord({ ...event, isActive: true, updatedAt: now }),
      ],
    },
  };
}

/** Returns `event.notes` as a recovery note, which outlives the event. */
function convertEventNotes(
  { notes }: RaceEvent,
  { today, now, createId }: WriteContext,
): RecoveryNote[] {
  if (notes === null) return [];
  return [{ id: createId(), eventId: null, date: today, tag: null, text: notes, updatedAt: now }];
}

export function deleteEvent(
  state: EventsState & {
    notes: readonly RecoveryNote[];
    adviceResponses: readonly AdviceResponse[];
  },
  event: RaceEvent,
  shouldKeepHistory: boolean,
  context: WriteContext,
): ChangeSet {
  const sessions = state.getEventSessions(event.id);
  const history = shouldKeepHistory ? sessions.filter(({ status }) => status === 'completed') : [];
  const isOwned = ({ eventId }: { eventId: string | null }): boolean => eventId === event.id;
  return {
    events: { deletedIds: [event.id] },
    baselineVolumes: { deletedIds: listIds(toBaselineVolumes(event)) },
    sessions: mergeTableChanges([
      {
        saved: history.map((session) => convertToHistory(session, context.now)),
        deletedIds: listIds(sessions.filter((session) => !history.includes(session))),
      },
      replanAroundRace(state, { eventId: event.id, oldDate: event.eventDate }, context),
    ]),
    recoveryNotes: {
      saved: [
        ...state.notes.filter(isOwned).map((note) => ({ ...note, eventId: null })),
        ...convertEventNotes(event, context),
      ],
    },
    adviceResponses: { deletedIds: listIds(state.adviceResponses.filter(isOwned)) },
  };
}
