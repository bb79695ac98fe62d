import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { DateStamp } from '../../components/date-stamp';
import { SportIcons } from '../../components/sport-icons';
import { isEventDone, type RaceEvent } from '../../domain/model/event';
import { formatCountdown, formatDate } from '../../domain/text/format-date';
import { formatList } from '../../domain/text/format-quantity';
import { useStores } from '../../stores/store-context';
import { Column, Row } from '../../ui/layout';
import { PressableCard } from '../../ui/pressable-card';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsCompact } from '../../ui/theme/use-is-compact';

export const EventCard = observer(function EventCard({ event }: { event: RaceEvent }): ReactNode {
  const { today } = useStores().clock;
  const isCompact = useIsCompact();
  const isDone = isEventDone(event, today);
  const status = isDone ? 'Done' : 'Upcoming';
  const countdown = formatCountdown(event.eventDate, today);
  const statusTag = <Tag label={status} tone={isDone ? 'neutral' : 'info'} />;
  return (
    <PressableCard
      label={`${formatDate(event.eventDate, 'month')} ${Number(event.eventDate.slice(8))}, ${event.name}, ${countdown}, ${status}, ${formatList(event.sports)}`}
      onPress={() => router.navigate(`/event/${event.id}`)}
      style={{ marginBottom: SPACING.md }}
    >
      <Row gap="md">
        <DateStamp date={event.eventDate} heading="month" />
        <Column isFlexible gap="xs">
          <Text variant="heading" numberOfLines={2}>
            {event.name}
          </Text>
          <Row isWrapping style={{ rowGap: SPACING.xs }}>
            <SportIcons sports={event.sports} />
            <Text variant="caption">{countdown}</Text>
            {isCompact && statusTag}
          </Row>
        </Column>
        {!isCompact && statusTag}
      </Row>
    </PressableCard>
  );
});
