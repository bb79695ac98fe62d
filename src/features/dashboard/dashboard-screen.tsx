import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { EventTabHeader } from '../../components/navigation';
import { useEventModel } from '../../stores/store-context';
import { ScrollScreen } from '../../ui/screen';
import { AdviceCard } from '../advice';
import { NextEventNotice } from '../events';
import { UnloggedSheet } from '../plan';
import { RaceReviewCard } from '../race-review';
import { ConditionCards } from './condition-cards';
import { CountdownCard } from './countdown-card';
import { EventMenu } from './event-menu';
import { EventNotice } from './event-notice';
import { TodayCard } from './today-card';
import { WeekCard } from './week-card';

export const DashboardScreen = observer(function DashboardScreen(): ReactNode {
  const { event, isDone } = useEventModel();
  const [isLogSheetOpen, setIsLogSheetOpen] = useState(false);
  const openLogSheet = (): void => setIsLogSheetOpen(true);

  return (
    <>
      <ScrollScreen
        hasBottomBar
        header={<EventTabHeader title={event.name} trailing={<EventMenu />} />}
      >
        <CountdownCard onLogSessions={openLogSheet} />
        {isDone ? (
          <>
            <RaceReviewCard />
            {event.isActive && <NextEventNotice />}
            <ConditionCards />
          </>
        ) : (
          <>
            <EventNotice />
            <AdviceCard slot="warning" onLogSessions={openLogSheet} />
            <ConditionCards />
            <TodayCard />
            <WeekCard onLogSessions={openLogSheet} />
            <AdviceCard slot="reassurance" onLogSessions={openLogSheet} />
          </>
        )}
      </ScrollScreen>
      {isLogSheetOpen && <UnloggedSheet onClosed={() => setIsLogSheetOpen(false)} />}
    </>
  );
});
