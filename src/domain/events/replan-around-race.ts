import { isInRange, type LocalDate } from '../dates/local-date';
import { mergeTableChanges, type TableChanges, type WriteContext } from '../model/change-set';
import { isEventDone, type RaceEvent } from '../model/event';
import type { Session } from '../model/session';
import { getRaceImpactRange } from '../plan/other-races';
import { canYieldToRace, regenerateSessions } from '../sessions/regenerate-sessions';
import { listOtherRaceDates } from './resolve-event';

export interface EventsState {
  events: readonly RaceEvent[];
  getEventSessions: (eventId: string) => readonly Session[];
}

/** A created event has no `oldDate`, and a deleted one has no `newDate`. */
interface RaceDateChange {
  eventId: string;
  oldDate?: LocalDate;
  newDate?: LocalDate;
}

/** Regenerates, in every other event's plan, only the few days that the race affects. */
export function replanAroundRace(
  state: EventsState,
  { eventId, oldDate, newDate }: RaceDateChange,
  context: WriteContext,
): TableChanges<Session> {
  const otherEvents = state.events.filter(({ id }) => id !== eventId);
  return mergeTableChanges(
    otherEvents
      .filter((event) => !isEventDone(event, context.today))
      .map((event) => {
        const ranges = [oldDate, newDate].flatMap((date) =>
          date !== undefined && date < event.eventDate ? getRaceImpactRange(date) : [],
        );
        const otherRaceDates = [
          ...listOtherRaceDates(otherEvents, event.id),
          ...(newDate ? [newDate] : []),
        ];
        return regenerateSessions(
          { event, sessions: state.getEventSessions(event.id), otherRaceDates },
          context,
          {
            isEditReplaced: (session) =>
              newDate !== undefined &&
              canYieldToRace(session) &&
              isInRange(session.date, getRaceImpactRange(newDate)),
            isDateIncluded: (date) => ranges.some((range) => isInRange(date, range)),
          },
        );
      }),
  );
}
