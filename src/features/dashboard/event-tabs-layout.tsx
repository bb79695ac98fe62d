import { useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { NotFoundScreen } from '../../components/navigation';
import { EventModel } from '../../stores/event-model';
import { EventModelContext, useStores } from '../../stores/store-context';
import { SheetHost } from '../../ui/sheet-host';
import { EVENT_TABS, EventTabBar } from './event-tab-bar';

export function EventTabsLayout(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const stores = useStores();
  const model = useMemo(() => {
    const event = stores.events.findEvent(eventId);
    return event && new EventModel(stores, event);
  }, [stores, eventId]);

  if (!model) return <NotFoundScreen />;
  return (
    <EventModelContext value={model}>
      <SheetHost>
        <Tabs
          key={eventId}
          screenOptions={{ headerShown: false }}
          tabBar={(props) => <EventTabBar {...props} eventId={eventId} />}
        >
          {EVENT_TABS.map(({ name }) => (
            <Tabs.Screen key={name} name={name} />
          ))}
        </Tabs>
      </SheetHost>
    </EventModelContext>
  );
}
