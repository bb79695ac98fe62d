import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { getWeekRange } from '../../domain/dates/week';
import { formatDate, formatDateRange } from '../../domain/text/format-date';
import { formatInteger, formatPercent } from '../../domain/text/format-quantity';
import { useEventModel, useStores } from '../../stores/store-context';
import { PairedBarChart } from '../../ui/charts/paired-bar-chart';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { TrendCard } from './trend-card';
import { describeTrainingData, type TrendProps } from './trend-dates';

const EXPLANATION =
  'Load is minutes times effort. Outlined bars are what was planned; filled bars are what you completed.';

export const WeeklyLoadTrend = observer(function WeeklyLoadTrend({ dates }: TrendProps): ReactNode {
  const model = useEventModel();
  const { settings, fitness } = useStores();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const weeks = dates
    .filter((_, index) => index % 7 === 6)
    .map((date) => getWeekRange(date, settings.current.weekStart))
    .map((range) => ({ range, ...model.computeTotals(range) }));
  const shownWeek = weeks[selectedIndex ?? -1] ?? weeks.at(-1);
  if (!shownWeek) return null;

  return (
    <TrendCard
      {...describeTrainingData(dates, fitness.log)}
      explanation={EXPLANATION}
      figures={
        <>
          <Stat
            label="Weekly load"
            value={formatInteger(shownWeek.completedLoad)}
            caption={`of ${formatInteger(shownWeek.plannedLoad)} planned · ${formatPercent(shownWeek.compliancePct)}`}
          />
          <Text variant="caption">{formatDateRange(shownWeek.range)}</Text>
        </>
      }
    >
      <PairedBarChart
        summary={`Completed against planned load, week by week: ${weeks.map((week) => `${week.completedLoad} of ${week.plannedLoad}`).join(', ')}.`}
        pairs={weeks.map((week) => ({
          label: formatDate(week.range.startDate, 'dayMonth'),
          target: week.plannedLoad,
          actual: week.completedLoad,
        }))}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </TrendCard>
  );
});
