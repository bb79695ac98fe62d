import { addDays, isInRange } from '../dates/local-date';
import type { RaceEvent } from '../model/event';
import type { TrainingLog } from './training-log';

export type PlanBaseline = Pick<
  RaceEvent,
  'id' | 'isActive' | 'planStartDate' | 'eventDate' | 'baselineDailyLoad' | 'baselines'
>;

const NEARBY_DAYS = 7;

/**
 * True when `event`'s plan starts while the athlete is following another one. Its baseline then
 * says nothing about their training, so it must not restart fitness.
 */
export function isStartSuperseded(
  event: PlanBaseline,
  events: readonly PlanBaseline[],
  log: TrainingLog,
): boolean {
  const { planStartDate } = event;
  return events.some((other) => {
    if (other === event || planStartDate < other.planStartDate || planStartDate > other.eventDate)
      return false;
    if (other.isActive && !log.datesByEventId.has(event.id)) return true;
    const nearbyRange = {
      startDate: addDays(planStartDate, -NEARBY_DAYS),
      endDate: addDays(planStartDate, NEARBY_DAYS),
    };
    return log.datesByEventId.get(other.id)?.some((date) => isInRange(date, nearbyRange));
  });
}
