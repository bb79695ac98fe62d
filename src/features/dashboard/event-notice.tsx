import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWrite } from '../../components/use-write';
import { isInRange } from '../../domain/dates/local-date';
import { getPrecedingRange } from '../../domain/fitness/training-log';
import { useEventModel, useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Says when an upcoming event is not active, or when its log has a gap that advice does not cover. */
export const EventNotice = observer(function EventNotice(): ReactNode {
  const { event, loggingStatus, today } = useEventModel();
  const { events, fitness } = useStores();
  const { runWrite } = useWrite();
  const lastWeek = getPrecedingRange(today, 7);
  const unloggedRace = events.all.find(
    ({ eventDate }) =>
      isInRange(eventDate, lastWeek) &&
      eventDate >= event.planStartDate &&
      !fitness.log.dailyLoads.has(eventDate),
  );

  if (!event.isActive) {
    return (
      <Notice
        icon="star"
        title="Not your active event"
        message="You can look ahead and edit this plan. Daily advice follows the active event."
      >
        <Button
          label="Make active"
          variant="subtle"
          onPress={() => runWrite(() => events.activateEvent(event.id))}
        />
      </Notice>
    );
  }
  if (unloggedRace) {
    return (
      <Notice
        icon="flag"
        color="warning"
        title={`Log ${unloggedRace.name}`}
        message="If you raced, add it. Until then that day counts as rest, and your estimate reads too fresh."
      >
        <Button
          label="Log the race"
          variant="subtle"
          onPress={() =>
            router.navigate({ pathname: '/session', params: { date: unloggedRace.eventDate } })
          }
        />
      </Notice>
    );
  }
  if (!loggingStatus.isLapsed) return null;
  return (
    <Notice
      icon="repeat"
      title="Welcome back"
      message="Nothing has been logged for 4 weeks. Confirm what you train now, and the plan picks up from today."
    >
      <Button
        label="Restart the plan"
        variant="subtle"
        onPress={() =>
          router.navigate({
            pathname: '/event-editor',
            params: { eventId: event.id, mode: 'restart' },
          })
        }
      />
    </Notice>
  );
});
