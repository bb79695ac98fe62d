import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';
import { FreshnessFigure } from '../../components/freshness';
import { SportIcons } from '../../components/sport-icons';
import { VolumeBars } from '../../components/volume-bars';
import { formatDate } from '../../domain/text/format-date';
import { formatDuration, formatInteger } from '../../domain/text/format-quantity';
import { useEventModel } from '../../stores/store-context';
import { InverseCard } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/use-is-compact';

export const RaceDayCard = observer(function RaceDayCard({
  children,
}: PropsWithChildren): ReactNode {
  const model = useEventModel();
  const { event, raceFreshness } = model;
  const isCompact = useIsCompact();
  const { completedMinutes } = model.computeTotals({
    startDate: event.planStartDate,
    endDate: event.eventDate,
  });
  const sessionCount = model.sessions.filter(
    ({ status, date }) => status === 'completed' && date < event.eventDate,
  ).length;
  const totals = [
    { label: 'Sessions', value: formatInteger(sessionCount) },
    { label: 'Trained', value: formatDuration(completedMinutes) },
  ];
  return (
    <InverseCard>
      <Row isSpread isWrapping>
        <Text variant="label">
          {[formatDate(event.eventDate), event.location].filter(Boolean).join(' · ')}
        </Text>
        <SportIcons sports={event.sports} />
      </Row>
      <Column gap="sm">
        <Text variant="hero" color="accent" role="heading">
          Race day
        </Text>

        <Text color="textSecondary">The work is done. Go and enjoy it.</Text>
      </Column>
      <VolumeBars days={model.dailyVolumes} height={104} isInteractive />
      <Divider />
      <Row isWrapping align="flex-start" gap="lg" isSpread={!isCompact}>
        {raceFreshness !== null && <FreshnessFigure label="This morning" value={raceFreshness} />}
        {sessionCount > 0 &&
          totals.map(({ label, value }) => (
            <Column key={label} accessible role="group" aria-label={`${label} ${value}`}>
              <Text variant="label">{label}</Text>
              <Text variant="title">{value}</Text>
            </Column>
          ))}
      </Row>
      {children}
    </InverseCard>
  );
});
