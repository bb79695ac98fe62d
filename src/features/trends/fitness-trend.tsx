import { memo, useState, type ReactNode } from 'react';
import { formatRelativeDate } from '../../domain/text/format-date';
import { formatInteger } from '../../domain/text/format-quantity';
import { LineChart } from '../../ui/charts/line-chart';
import { Row } from '../../ui/layout';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import type { TrainingTrendProps } from './training-trends';
import { TrendCard } from './trend-card';
import { alignByDate, describeTrainingData, listDateLabels } from './trend-dates';

const EXPLANATION =
  'Fitness, the thick line, is your last 6 weeks of training. Fatigue, the thin one, is your last week. A good taper sheds fatigue and keeps nearly all the fitness.';

const RESTART_NOTE = 'The step is where a plan began, starting from the usual week you entered.';

export const FitnessTrend = memo(function FitnessTrend({
  dates,
  trends,
}: TrainingTrendProps): ReactNode {
  const { fitnessPoints, restartDates, today, log } = trends;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = alignByDate(dates, fitnessPoints);
  const shownIndex = selectedIndex ?? dates.length - 1;
  const shownDate = dates[shownIndex] ?? today;
  const shownPoint = points[shownIndex];
  const hasRestart = dates.slice(1).some((date) => restartDates.includes(date));
  const fitnessText = shownPoint ? formatInteger(shownPoint.fitness) : '—';
  const fatigueText = shownPoint ? formatInteger(shownPoint.fatigue) : '—';

  return (
    <TrendCard
      {...describeTrainingData(dates, log)}
      explanation={hasRestart ? `${EXPLANATION} ${RESTART_NOTE}` : EXPLANATION}
      figures={
        <>
          <Row gap="xl">
            <Stat label="Fitness" labelColor="info" value={fitnessText} />
            <Stat label="Fatigue" labelColor="bike" value={fatigueText} />
          </Row>
          <Text variant="caption">
            {shownDate === today ? 'Today so far' : formatRelativeDate(shownDate, today)}
          </Text>
        </>
      }
    >
      <LineChart
        summary={`Fitness and fatigue over ${dates.length / 7} weeks. Fitness ${fitnessText}, fatigue ${fatigueText}.`}
        height={130}
        pointCount={dates.length}
        series={[
          { values: points.map((point) => point?.fatigue ?? null), color: 'bike', style: 'thin' },
          { values: points.map((point) => point?.fitness ?? null), color: 'info', style: 'area' },
        ]}
        xLabels={listDateLabels(dates, today)}
        formatTick={formatInteger}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </TrendCard>
  );
});
