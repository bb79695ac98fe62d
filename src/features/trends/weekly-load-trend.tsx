import { memo, useState, type ReactNode } from 'react';
import { describeCompliance } from '../../domain/text/describe-compliance';
import { formatDate, formatDateRange } from '../../domain/text/format-date';
import { formatInteger } from '../../domain/text/format-quantity';
import { PairedBarChart } from '../../ui/charts/paired-bar-chart';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import type { TrainingTrendProps } from './training-trends';
import { TrendCard } from './trend-card';
import { describeTrainingData } from './trend-dates';

const EXPLANATION =
  'Load is minutes times effort. Outlined bars are what was planned; filled bars are what you completed.';

export const WeeklyLoadTrend = memo(function WeeklyLoadTrend({
  dates,
  trends,
}: TrainingTrendProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const weeks = trends.weeks.slice(-dates.length / 7);
  const shownWeek = weeks[selectedIndex ?? -1] ?? weeks.at(-1);
  if (!shownWeek) return null;

  return (
    <TrendCard
      {...describeTrainingData(dates, trends.log)}
      explanation={EXPLANATION}
      figures={
        <>
          <Stat
            label="Weekly load"
            value={formatInteger(shownWeek.completedLoad)}
            caption={
              shownWeek.plannedLoad === 0
                ? `Nothing planned\n${describeCompliance(shownWeek)}`
                : `of ${formatInteger(shownWeek.plannedLoad)} planned\n${describeCompliance(shownWeek)}`
            }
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
