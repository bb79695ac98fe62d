import type { LocalDate } from '../../domain/dates/local-date';
import type { TrainingLog } from '../../domain/fitness/training-log';
import { formatDate } from '../../domain/text/format-date';
import type { AxisLabel } from '../../ui/charts/chart-marks';

export interface TrendProps {
  /** The selected range, one entry per day. */
  dates: readonly LocalDate[];
}

const LABEL_POSITIONS = [1, 0, 1 / 3, 2 / 3];

/** Labels the last date, the first, and two evenly spaced between them, in order of priority. */
export function listDateLabels(dates: readonly LocalDate[], today: LocalDate): AxisLabel[] {
  return LABEL_POSITIONS.map((position) => {
    const index = Math.round(position * (dates.length - 1));
    const date = dates[index] ?? today;
    return { index, text: date === today ? 'Today' : formatDate(date, 'dayMonth') };
  });
}

/** Returns the item of each date, or undefined where it has none. */
export function alignByDate<Item extends { date: LocalDate }>(
  dates: readonly LocalDate[],
  items: readonly Item[],
): (Item | undefined)[] {
  const itemsByDate = new Map(items.map((item) => [item.date, item]));
  return dates.map((date) => itemsByDate.get(date));
}

export function describeTrainingData(
  dates: readonly LocalDate[],
  log: TrainingLog,
): { dataPointCount: number; dataPointNames: [string, string] } {
  return {
    dataPointCount: dates.filter((date) => log.dailyLoads.has(date)).length,
    dataPointNames: ['day of logged training', 'days of logged training'],
  };
}
