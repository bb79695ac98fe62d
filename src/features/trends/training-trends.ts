import { addDays, type DateRange, type LocalDate } from '../../domain/dates/local-date';
import { getWeekRange } from '../../domain/dates/week';
import type { FitnessPoint } from '../../domain/fitness/compute-fitness-series';
import { listRestartDates } from '../../domain/fitness/fitness-history';
import type { TrainingLog } from '../../domain/fitness/training-log';
import type { LoadTotals } from '../../domain/load/load-totals';
import type { RaceEvent } from '../../domain/model/event';
import { listSteps } from '../../domain/numbers';
import { TREND_WEEKS, type EventModel } from '../../stores/event-model';
import type { RootStore } from '../../stores/root-store';
import type { TrendProps } from './trend-dates';

/** What the training charts show over the longest range, as plain values. */
interface TrainingTrends {
  event: RaceEvent;
  today: LocalDate;
  endDate: LocalDate;
  log: TrainingLog;
  fitnessPoints: readonly FitnessPoint[];
  forecastPoints: readonly FitnessPoint[];
  restartDates: readonly LocalDate[];
  isFreshnessReliable: boolean;
  isFitnessMostlyEstimated: boolean;
  /** Oldest first. */
  weeks: readonly (LoadTotals & { range: DateRange })[];
}

export interface TrainingTrendProps extends TrendProps {
  trends: TrainingTrends;
}

export function readTrainingTrends(
  model: EventModel,
  { fitness, settings }: RootStore,
): TrainingTrends {
  const endDate = model.trendEndDate;
  return {
    event: model.event,
    today: model.today,
    endDate,
    log: fitness.log,
    fitnessPoints: model.fitnessPoints,
    forecastPoints: model.forecastPoints,
    restartDates: listRestartDates(fitness.history, endDate),
    isFreshnessReliable: model.isFreshnessReliable,
    isFitnessMostlyEstimated: model.isFitnessMostlyEstimated,
    weeks: listSteps({ min: 1 - TREND_WEEKS, max: 0 })
      .map((offset) => getWeekRange(addDays(endDate, 7 * offset), settings.current.weekStart))
      .map((range) => ({ range, ...model.computeTotals(range) })),
  };
}
