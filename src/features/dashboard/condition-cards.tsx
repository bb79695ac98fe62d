import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { describeFreshness, FreshnessFigure } from '../../components/freshness';
import { describeReadiness, ReadinessRing } from '../../components/readiness';
import { getReadiness } from '../../domain/model/check-in';
import { formatDate, formatRelativeDate } from '../../domain/text/format-date';
import { formatSigned } from '../../domain/text/format-quantity';
import { useEventModel, useStores } from '../../stores/store-context';
import { Sparkline } from '../../ui/charts/sparkline';
import { Column, Row } from '../../ui/layout';
import { PressableCard } from '../../ui/pressable-card';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/use-is-compact';

const SPARKLINE_DAYS = 42;
const CARD_STYLE = { flexGrow: 1, justifyContent: 'flex-start' } as const;

const ReadinessCard = observer(function ReadinessCard(): ReactNode {
  const { checkIns, clock } = useStores();
  const checkIn = checkIns.findLatest(clock.today);
  const readiness = checkIn ? getReadiness(checkIn) : null;
  const isCurrent = checkIn?.date === clock.today;
  const lastDateText =
    checkIn && !isCurrent
      ? `Last: ${formatRelativeDate(checkIn.date, clock.today, 'dayMonth')}`
      : null;
  const word = checkIn?.isIll ? 'Unwell' : describeReadiness(readiness ?? 0).word;
  const [headline, caption] = isCurrent ? [word, 'Today'] : ['Check in', 'for today'];
  return (
    <PressableCard
      label={['Readiness', readiness, headline, caption, lastDateText]
        .filter((part) => part !== null)
        .join(', ')}
      onPress={() => router.navigate('/check-in')}
      style={CARD_STYLE}
    >
      <Text variant="label">Readiness</Text>
      <Row gap="md" style={{ flexGrow: 1 }}>
        <ReadinessRing readiness={readiness} isMuted={!isCurrent || checkIn.isIll} />
        <Column isFlexible>
          <Text variant="bodyStrong" color={isCurrent ? 'textPrimary' : 'accent'}>
            {headline}
          </Text>
          <Text variant="caption">{caption}</Text>
        </Column>
      </Row>
      {lastDateText !== null && <Text variant="caption">{lastDateText}</Text>}
    </PressableCard>
  );
});

const FreshnessCard = observer(function FreshnessCard(): ReactNode {
  const { fitnessPoints, event, today, isFreshnessReliable } = useEventModel();
  const point = fitnessPoints.at(-1);
  const openTrends = (): void => router.navigate(`/event/${event.id}/trends`);
  if (!point) {
    return (
      <PressableCard
        label="Freshness, starts with your plan. Open trends"
        onPress={openTrends}
        style={CARD_STYLE}
      >
        <Text variant="label">Freshness</Text>
        <Text variant="title">—</Text>
        <Text variant="caption">Starts with your plan</Text>
      </PressableCard>
    );
  }

  const caption = point.date === today ? 'This morning' : formatDate(point.date, 'dayMonth');
  const shownCaption = isFreshnessReliable || !event.isActive ? caption : 'Likely too high';
  const valueText = isFreshnessReliable
    ? describeFreshness(point.freshness)
    : formatSigned(point.freshness);
  return (
    <PressableCard
      label={`Freshness ${valueText}, ${shownCaption}. Open trends`}
      onPress={openTrends}
      style={[CARD_STYLE, { gap: 0 }]}
    >
      <FreshnessFigure
        label="Freshness"
        value={point.freshness}
        isUnlabelled={!isFreshnessReliable}
      />
      <Sparkline
        values={fitnessPoints.slice(-SPARKLINE_DAYS).map(({ freshness }) => freshness)}
        summary="Freshness over the last 6 weeks"
      />
      <Text variant="caption" style={{ marginTop: 'auto' }}>
        {shownCaption}
      </Text>
    </PressableCard>
  );
});

export function ConditionCards(): ReactNode {
  const isCompact = useIsCompact();
  const Container = isCompact ? Column : Row;
  return (
    <Container gap="md" align="stretch">
      <Column isFlexible={!isCompact}>
        <ReadinessCard />
      </Column>
      <Column isFlexible={!isCompact}>
        <FreshnessCard />
      </Column>
    </Container>
  );
}
