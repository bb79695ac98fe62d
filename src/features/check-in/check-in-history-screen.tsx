import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactNode } from 'react';
import { BackHeader } from '../../components/navigation';
import { describeReadiness, ReadinessRing } from '../../components/readiness';
import { useDependencies } from '../../dependencies';
import { addDays, type LocalDate } from '../../domain/dates/local-date';
import { getReadiness, type CheckIn } from '../../domain/model/check-in';
import { formatRelativeDate } from '../../domain/text/format-date';
import { formatDuration } from '../../domain/text/format-quantity';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { PressableCard } from '../../ui/pressable-card';
import { Screen, useContentPadding } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';

function openCheckIn(date: LocalDate): void {
  router.navigate({ pathname: '/check-in', params: { date } });
}

function CheckInCard({ checkIn, today }: { checkIn: CheckIn; today: LocalDate }): ReactNode {
  const readiness = getReadiness(checkIn);
  const dateText = formatRelativeDate(checkIn.date, today);
  const details = [
    describeReadiness(readiness).word,
    `${formatDuration(checkIn.sleepHours * 60)} sleep`,
    checkIn.restingHr !== null && `${checkIn.restingHr} bpm`,
    checkIn.readinessOverride !== null && 'your own score',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <PressableCard
      label={`Readiness ${readiness}, ${dateText}, ${details}${checkIn.isIll ? ', unwell' : ''}`}
      onPress={() => openCheckIn(checkIn.date)}
      style={{ padding: SPACING.md, marginTop: SPACING.sm }}
    >
      <Row gap="md">
        <ReadinessRing readiness={readiness} isMuted={checkIn.isIll} />
        <Column isFlexible>
          <Text variant="bodyStrong">{dateText}</Text>
          <Text variant="caption">{details}</Text>
        </Column>
        {checkIn.isIll && <Tag label="Unwell" tone="warning" />}
      </Row>
    </PressableCard>
  );
}

function AddDayCard({ today }: { today: LocalDate }): ReactNode {
  const { DatePicker } = useDependencies();
  const [isPicking, setIsPicking] = useState(false);
  const pickedDateRef = useRef<LocalDate | null>(null);

  function openPickedDate(): void {
    setIsPicking(false);
    if (pickedDateRef.current) openCheckIn(pickedDateRef.current);
    pickedDateRef.current = null;
  }

  return (
    <Card isList>
      <ListRow
        label="Add an earlier day"
        icon="add"
        accessory={null}
        aria-expanded={isPicking}
        onPress={() => setIsPicking(!isPicking)}
      />
      {isPicking && (
        <DatePicker
          value={addDays(today, -1)}
          range={{ endDate: today }}
          onChange={(date) => {
            pickedDateRef.current = date;
          }}
          onClose={openPickedDate}
        />
      )}
    </Card>
  );
}

export const CheckInHistoryScreen = observer(function CheckInHistoryScreen(): ReactNode {
  const { checkIns, clock } = useStores();
  const { today } = clock;
  return (
    <Screen header={<BackHeader title="Check-in history" />}>
      <List
        data={checkIns.newestFirst}
        extraData={today}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CheckInCard checkIn={item} today={today} />}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={<AddDayCard today={today} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration name="checkIn" />}
            title="No check-ins yet"
            message="Half a minute each morning shows how you’re coping, and sharpens your daily advice."
          >
            <Button label="Check in for today" onPress={() => openCheckIn(today)} />
          </EmptyState>
        }
      />
    </Screen>
  );
});
