import { compareText } from '../collections';
import type { LocalDate } from '../dates/local-date';
import { isEventDone, type RaceEvent } from '../model/event';

export interface EventGroups {
  active: RaceEvent | null;
  /** Soonest first. */
  upcoming: RaceEvent[];
  /** Latest first. */
  past: RaceEvent[];
}

export function groupEvents(events: readonly RaceEvent[], today: LocalDate): EventGroups {
  const others = events
    .filter(({ isActive }) => !isActive)
    .sort((first, second) => compareText(first.eventDate, second.eventDate));
  return {
    active: events.find(({ isActive }) => isActive) ?? null,
    upcoming: others.filter((event) => !isEventDone(event, today)),
    past: others.filter((event) => isEventDone(event, today)).reverse(),
  };
}
