import { getReadiness } from '../../src/domain/model/check-in';
import { EventModel } from '../../src/stores/event-model';
import type { RootStore } from '../../src/stores/root-store';

function readEventValues(stores: RootStore, model: EventModel) {
  const { id, planStartDate, eventDate } = model.event;
  return {
    id,
    phase: model.phase,
    fitnessPoints: model.fitnessPoints,
    forecastPoints: model.forecastPoints,
    raceFreshness: model.raceFreshness,
    totals: model.computeTotals({ startDate: planStartDate, endDate: eventDate }),
    dailyVolumes: model.dailyVolumes,
    taperOutcome: model.taperOutcome,
    unloggedCount: model.loggingStatus.unloggedSessions.length,
    adviceRule: stores.advice.getAdvice(model)?.rule ?? null,
  };
}

/** Reads the values that the screens compute from the records. */
export function readDerivedValues(stores: RootStore) {
  const { events, checkIns, fitness } = stores;
  return {
    dailyLoads: Object.fromEntries([...fitness.log.dailyLoads].sort()),
    readiness: Object.fromEntries(
      checkIns.newestFirst.map((checkIn) => [checkIn.date, getReadiness(checkIn)]),
    ),
    targetFreshness: fitness.targetFreshness,
    events: events.all.map((event) => readEventValues(stores, new EventModel(stores, event))),
  };
}
