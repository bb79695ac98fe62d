import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { EventTabHeader } from '../../components/navigation';
import { useEventModel } from '../../stores/store-context';
import { ScrollScreen } from '../../ui/screen';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { AdviceCard } from '../advice';
import { NextEventNotice } from '../events';
import { RaceReviewCard } from '../race-review';
import { ConditionCards } from './condition-cards';
import { CountdownCard } from './countdown-card';
import { EventMenu } from './event-menu';
import { EventNotice } from './event-notice';
import { TodayCard } from './today-card';
import { WeekCard } from './week-card';

export const DashboardScreen = observer(function DashboardScreen(): ReactNode {
  const { event, isDone, phase } = useEventModel();
  const isCompact = useIsCompact();
  return (
    <ScrollScreen
      hasBottomBar
      header={<EventTabHeader title={event.name} trailing={<EventMenu />} />}
    >
      <CountdownCard />
      {isDone ? (
        <>
          <RaceReviewCard />
          {event.isActive && <NextEventNotice />}
          <ConditionCards />
        </>
      ) : (
        <>
          <AdviceCard slot="warning" />
          {phase === 'race' && <AdviceCard slot="reassurance" />}
          <EventNotice />
          {!isCompact && <ConditionCards />}
          <TodayCard />
          {/* Stacked, these cards would push today's session off the first screen. */}
          {isCompact && <ConditionCards />}
          <WeekCard />
          {phase !== 'race' && <AdviceCard slot="reassurance" />}
        </>
      )}
    </ScrollScreen>
  );
});
