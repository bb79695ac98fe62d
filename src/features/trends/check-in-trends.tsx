import { memo, useState, type ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/local-date';
import { getReadiness, type CheckIn } from '../../domain/model/check-in';
import { computeMean } from '../../domain/numbers';
import { formatRelativeDate } from '../../domain/text/format-date';
import { formatInteger } from '../../domain/text/format-quantity';
import { LineChart } from '../../ui/charts/line-chart';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme/colors';
import { TrendCard } from './trend-card';
import { listDateLabels, type TrendProps } from './trend-dates';

interface Metric {
  label: string;
  unit: string;
  color: ColorName;
  explanation: string;
  dataPointNames: [string, string];
  /** Keeps ordinary variation from filling the chart. */
  getIncludedValues: (mean: number) => number[];
  getValue: (checkIn: CheckIn) => number | null;
}

const READINESS: Metric = {
  label: 'Readiness',
  unit: '',
  color: 'success',
  explanation:
    'How you said you felt, from 0 to 100. One low day means little; several in a row mean ease off. Gaps are days without a check-in.',
  dataPointNames: ['check-in', 'check-ins'],
  getIncludedValues: () => [40, 100],
  getValue: getReadiness,
};

const RESTING_HR: Metric = {
  label: 'Resting HR',
  unit: ' bpm',
  color: 'danger',
  explanation:
    'Your pulse on waking. Several days above your usual can be an early sign of illness or too much training.',
  dataPointNames: ['reading', 'readings'],
  getIncludedValues: (mean) => [mean - 8, mean + 8],
  getValue: ({ restingHr }) => restingHr,
};

interface CheckInTrendProps extends TrendProps {
  today: LocalDate;
  checkInsByDate: ReadonlyMap<LocalDate, CheckIn>;
}

const CheckInTrend = memo(function CheckInTrend({
  dates,
  today,
  checkInsByDate,
  metric,
}: CheckInTrendProps & { metric: Metric }): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const values = dates.map((date) => {
    const checkIn = checkInsByDate.get(date);
    return checkIn ? metric.getValue(checkIn) : null;
  });
  const readings = values.filter((value) => value !== null);
  const mean = computeMean(readings) ?? 0;
  const shownIndex = selectedIndex ?? values.findLastIndex((value) => value !== null);
  const shownValue = values[shownIndex] ?? null;
  const shownDate = dates[shownIndex];

  return (
    <TrendCard
      dataPointCount={readings.length}
      dataPointNames={metric.dataPointNames}
      explanation={metric.explanation}
      figures={
        <>
          <Stat
            label={metric.label}
            value={shownValue === null ? '—' : `${shownValue}${metric.unit}`}
          />
          {shownDate !== undefined && (
            <Text variant="caption">{formatRelativeDate(shownDate, today)}</Text>
          )}
        </>
      }
    >
      <LineChart
        summary={`${metric.label} over ${dates.length / 7} weeks: from ${Math.min(...readings)} to ${Math.max(...readings)}, average ${formatInteger(mean)}.`}
        height={130}
        pointCount={dates.length}
        series={[{ values, color: metric.color, style: 'dotted' }]}
        includedValues={metric.getIncludedValues(mean)}
        xLabels={listDateLabels(dates, today)}
        formatTick={formatInteger}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </TrendCard>
  );
});

export function CheckInTrends(props: CheckInTrendProps): ReactNode {
  return (
    <>
      <CheckInTrend {...props} metric={READINESS} />
      <CheckInTrend {...props} metric={RESTING_HR} />
    </>
  );
}
