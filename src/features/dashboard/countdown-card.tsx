import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Countdown } from '../../components/countdown';
import { FreshnessFigure } from '../../components/freshness';
import { VolumeBars } from '../../components/volume-bars';
import { getTaperDayNumber, getTaperRange } from '../../domain/plan/plan-window';
import { formatDate, formatDateInContext } from '../../domain/text/format-date';
import type { EventModel } from '../../stores/event-model';
import { useEventModel } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { InverseCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { useSetSheet } from '../../ui/sheet-host';
import { Text } from '../../ui/text';
import { UnloggedSheet } from '../plan';
import { SPACING } from '../../ui/theme/metrics';
import { RaceDayCard } from './race-day-card';

function describePhase({ event, phase, today }: EventModel): string {
  switch (phase) {
    case 'before':
      return `Plan starts ${formatDate(event.planStartDate, 'dayMonth')}`;
    case 'base':
    case 'build':
      return `${phase === 'base' ? 'Base' : 'Build'} · taper starts ${formatDate(getTaperRange(event).startDate, 'dayMonth')}`;
    case 'taper':
      return `Taper · day ${getTaperDayNumber(event, today)} of ${event.taperDays}`;
    case 'race':
    case 'after':
      return formatDateInContext(event.eventDate, today);
  }
}

export const CountdownCard = observer(function CountdownCard(): ReactNode {
  const model = useEventModel();
  const setSheet = useSetSheet();
  const { event, today, raceFreshness, isDone } = model;
  const logPrompt = event.isActive && !model.isFreshnessReliable && (
    <>
      <Text color="textSecondary">
        Unlogged sessions count as rest. Log last week’s to see your race-day estimate.
      </Text>
      <Button
        label="Log past sessions"
        icon="checklist"
        variant="strong"
        onPress={() => setSheet(<UnloggedSheet />)}
      />
    </>
  );
  if (model.phase === 'race') return <RaceDayCard>{logPrompt}</RaceDayCard>;
  return (
    <InverseCard>
      <Text variant="label" style={{ marginBottom: -SPACING.md }}>
        {describePhase(model)}
      </Text>
      <Row isSpread isWrapping align="flex-end">
        <Countdown eventDate={event.eventDate} today={today} />
        {!isDone && raceFreshness !== null && (
          <Column style={{ paddingBottom: 4, flexShrink: 1 }}>
            <FreshnessFigure label="Race-day estimate" value={raceFreshness} />
          </Column>
        )}
      </Row>
      <VolumeBars days={model.dailyVolumes} today={today} height={42} isInteractive />
      {logPrompt}
    </InverseCard>
  );
});
