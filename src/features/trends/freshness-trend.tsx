import { memo, useState, type ReactNode } from 'react';
import {
  describeFreshness,
  FRESHNESS_CHART_PROPS,
  FreshnessFigure,
} from '../../components/freshness';
import { addDays } from '../../domain/dates/local-date';
import { formatDate } from '../../domain/text/format-date';
import { LineChart } from '../../ui/charts/line-chart';
import type { TrainingTrendProps } from './training-trends';
import { MIN_DATA_POINTS, TrendCard } from './trend-card';
import { alignByDate, describeTrainingData, listDateLabels } from './trend-dates';

const EXPLANATION =
  'Last night’s fitness minus fatigue. Between +5 and +25 you’re fresh enough to race.';
const FORECAST_NOTE = 'The dashed line is an estimate, if you follow the plan.';
const UNLOGGED_NOTE = 'Most of last week is unlogged and counts as rest, so this reads too high.';
const BASELINE_NOTE =
  'For now this rests mostly on the usual week you entered, not on logged training.';

export const FreshnessTrend = memo(function FreshnessTrend({
  dates,
  trends,
}: TrainingTrendProps): ReactNode {
  const { event, today, log, forecastPoints, isFreshnessReliable } = trends;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const lastIndex = dates.length - 1;
  const pastPoints = alignByDate(dates, trends.fitnessPoints);
  const points = [...pastPoints, ...forecastPoints.slice(1)];
  const values = points.map((point) => point?.freshness ?? null);
  const shownIndex = selectedIndex ?? lastIndex;
  const shownDate = addDays(trends.endDate, shownIndex - lastIndex);
  const currentValue = values[lastIndex] ?? 0;
  const raceValue = forecastPoints.length > 1 ? forecastPoints.at(-1)?.freshness : undefined;
  const trainingData = describeTrainingData(dates, log);
  const xLabels = listDateLabels(dates, today);
  if (raceValue !== undefined)
    xLabels.push({ index: points.length - 1, text: formatDate(event.eventDate, 'dayMonth') });
  const notes = [
    EXPLANATION,
    raceValue !== undefined && trainingData.dataPointCount >= MIN_DATA_POINTS && FORECAST_NOTE,
    !isFreshnessReliable && event.isActive && UNLOGGED_NOTE,
    trends.isFitnessMostlyEstimated && BASELINE_NOTE,
  ];

  return (
    <TrendCard
      {...trainingData}
      explanation={notes.filter(Boolean).join(' ')}
      figures={
        <>
          <FreshnessFigure
            label="Freshness"
            caption={shownDate === today ? 'This morning' : formatDate(shownDate)}
            value={values[shownIndex] ?? null}
            isUnlabelled={!isFreshnessReliable}
          />
          {raceValue !== undefined && (
            <FreshnessFigure
              label="Race-day estimate"
              caption={formatDate(event.eventDate)}
              value={raceValue}
            />
          )}
        </>
      }
    >
      <LineChart
        {...FRESHNESS_CHART_PROPS}
        summary={`Freshness over ${dates.length / 7} weeks, ending at ${describeFreshness(currentValue)}.${raceValue === undefined ? '' : ` Race-day estimate ${describeFreshness(raceValue)}.`}`}
        pointCount={points.length}
        series={[
          {
            values: values.map((value, index) => (index >= lastIndex ? value : null)),
            color: 'success',
            style: 'dashed',
          },
          { values: values.slice(0, dates.length), color: 'textPrimary' },
        ]}
        xLabels={xLabels}
        restingIndex={lastIndex}
        flag={raceValue === undefined ? undefined : { index: points.length - 1, value: raceValue }}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </TrendCard>
  );
});
