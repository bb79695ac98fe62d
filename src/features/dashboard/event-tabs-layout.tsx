import { useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { NotFoundScreen } from '../../components/navigation';
import { EventModel } from '../../stores/event-model';
import { EventModelContext, useStores } from '../../stores/store-context';
import { SheetHost } from '../../ui/sheet-host';
import { TabBar, type TabItem } from '../../ui/tab-bar';

const TABS: TabItem[] = [
  { name: 'index', label: 'Today', icon: 'today' },
  { name: 'plan', label: 'Plan', icon: 'calendar' },
  { name: 'trends', label: 'Trends', icon: 'trends' },
  { name: 'notes', label: 'Notes', icon: 'notes' },
];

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
          tabBar={({ state, navigation }) => (
            <TabBar
              tabs={TABS}
              selectedName={state.routes[state.index]?.name}
              onSelect={(name) => navigation.navigate(name, { eventId })}
            />
          )}
        >
          {TABS.map(({ name }) => (
            <Tabs.Screen key={name} name={name} />
          ))}
        </Tabs>
      </SheetHost>
    </EventModelContext>
  );
}
