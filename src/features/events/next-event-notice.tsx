import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWrite } from '../../components/use-write';

import { isEventDone } from '../../domain/model/event';
import { formatCountdown } from '../../domain/text/format-date';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toasts';

/** Leads on to the next event whenever no upcoming event is active. */
export const NextEventNotice = observer(function NextEventNotice(): ReactNode {
  const { events, clock } = useStores();
  const { runWrite } = useWrite();
  const { groups } = events;
  if (groups.active && !isEventDone(groups.active, clock.today)) return null;

  const [nextEvent] = groups.upcoming;
  if (!nextEvent) {
    return (
      <Notice
        icon="flag"
        color="accent"
        title="What’s next?"
        message="Add your next race. The fitness you’ve built carries over."
      >
        <Button
          label="Create event"
          variant="subtle"
          onPress={() => router.navigate('/event-editor')}
        />
      </Notice>
    );
  }

  async function activateEvent(eventId: string): Promise<void> {
    await events.activateEvent(eventId);
    showToast({ message: 'Active event changed' });
  }

  return (
    <Notice
      icon="flag"
      color="accent"
      title={`Next up: ${nextEvent.name}`}
      message={`${formatCountdown(nextEvent.eventDate, clock.today)}. Make it your active event to follow its plan and get daily advice.`}
    >
      <Button
        label="Make active"
        variant="subtle"
        onPress={() => runWrite(() => activateEvent(nextEvent.id))}
      />
    </Notice>
  );
});
