import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Countdown, describeCountdown } from '../../components/countdown';
import { SportIcons } from '../../components/sport-icons';
import { VolumeBars } from '../../components/volume-bars';
import type { RaceEvent } from '../../domain/model/event';
import type { PlanPhase } from '../../domain/plan/plan-window';
import { formatDateInContext } from '../../domain/text/format-date';
import { EventModel } from '../../stores/event-model';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { InverseCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/touchable';

const STATUS_LABELS: Record<PlanPhase, string> = {
  before: 'Active · Upcoming',
  base: 'Active · Base',
  build: 'Active · Building',
  taper: 'Active · Tapering',
  race: 'Active · Today',
  after: 'Active · Race done',
};

export const ActiveEventCard = observer(function ActiveEventCard({
  event,
}: {
  event: RaceEvent;
}): ReactNode {
  const stores = useStores();
  const [model] = useState(() => new EventModel(stores, event));
  const { today } = model;
  const status = STATUS_LABELS[model.phase];
  const details = [formatDateInContext(event.eventDate, today), event.format, event.location]
    .filter(Boolean)
    .join(' · ');
  const hasCheckedIn = stores.checkIns.byDate.has(today);
  return (
    <InverseCard>
      <Touchable
        label={`${status}, ${event.name}, ${details}, ${describeCountdown(event.eventDate, today).join(' ')}`}
        onPress={() => router.navigate(`/event/${event.id}`)}
        style={{ gap: SPACING.md }}
      >
        <Row isSpread isWrapping>
          <Tag label={status} tone="accent" />
          <SportIcons sports={event.sports} />
        </Row>
        <Column>
          <Text variant="title" numberOfLines={3}>
            {event.name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        </Column>
        <Countdown eventDate={event.eventDate} today={today} />
        <VolumeBars days={model.dailyVolumes} today={today} height={52} />
      </Touchable>
      <Button
        label={hasCheckedIn ? 'Edit today’s check-in' : 'Check in for today'}
        icon={hasCheckedIn ? 'check' : 'checkIn'}
        variant={hasCheckedIn ? 'raised' : 'strong'}
        onPress={() => router.navigate('/check-in')}
      />
    </InverseCard>
  );
});
