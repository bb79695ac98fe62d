import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { FRESHNESS_CHART_PROPS } from '../../components/freshness';
import type { RaceEvent } from '../../domain/model/event';
import { COMPARED_DAYS, listFreshnessToRace } from '../../domain/review/race-review';
import { formatQuantity, formatSigned } from '../../domain/text/format-quantity';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/charts/line-chart';
import { LineSwatch, type Series } from '../../ui/charts/line-series';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Lines differ in style as well as color. */
const LINE_STYLES: Omit<Series, 'values'>[] = [
  { color: 'textPrimary', style: 'solid' },
  { color: 'accent', style: 'dashed' },
  { color: 'bike', style: 'thin' },
];

export const MAX_COMPARED_COUNT = LINE_STYLES.length;

const X_LABELS = [0, 1, 2, 3, 4].map((weekCount) => ({
  index: COMPARED_DAYS - 7 * weekCount,
  text: weekCount === 0 ? 'Race' : `−${weekCount} wk`,
}));

export const ComparisonChart = observer(function ComparisonChart({
  events,
}: {
  events: readonly RaceEvent[];
}): ReactNode {
  const { fitness, settings } = useStores();
  const { history } = fitness;
  const { freshnessScale } = settings.current;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const lines = useMemo(
    () =>
      LINE_STYLES.flatMap((style, index) => {
        const event = events[index];
        return event
          ? { ...style, event, values: listFreshnessToRace(event, history, freshnessScale) }
          : [];
      }),
    [events, history, freshnessScale],
  );
  const shownIndex = selectedIndex ?? COMPARED_DAYS;
  const formatValue = (value: number | null = null): string =>
    value === null ? '—' : formatSigned(value);

  return (
    <Card
      title="Freshness"
      accessory={
        <Text variant="caption">
          {shownIndex === COMPARED_DAYS
            ? 'Race morning'
            : `${formatQuantity(COMPARED_DAYS - shownIndex, 'day')} before`}
        </Text>
      }
    >
      <LineChart
        {...FRESHNESS_CHART_PROPS}
        summary={`Freshness over the 4 weeks before each race. On race morning: ${lines.map(({ event, values }) => `${event.name} ${formatValue(values.at(-1))}`).join(', ')}.`}
        pointCount={COMPARED_DAYS + 1}
        series={lines}
        xLabels={X_LABELS}
        restingIndex={COMPARED_DAYS}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {lines.map(({ event, values, color, style }) => (
        <Row key={event.id}>
          <LineSwatch color={color} style={style} />
          <Text numberOfLines={2} style={{ flex: 1 }}>
            {event.name} <Text variant="caption">{event.eventDate.slice(0, 4)}</Text>
          </Text>
          <Text variant="figure">{formatValue(values[shownIndex])}</Text>
        </Row>
      ))}
    </Card>
  );
});
