import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState, type ReactNode } from 'react';
import { TabBar, type TabItem } from '../../ui/tab-bar';

export const EVENT_TABS: TabItem[] = [
  { name: 'index', label: 'Today', icon: 'today' },
  { name: 'plan', label: 'Plan', icon: 'calendar' },
  { name: 'trends', label: 'Trends', icon: 'trends' },
  { name: 'notes', label: 'Notes', icon: 'notes' },
];

/** Outlasts the transition into the event, and leaves time for a tap between two tabs. */
const PRELOAD_INTERVAL_MS = 400;

/** Also mounts the other tabs, one at a time, so that the first switch to each is immediate. */
export function EventTabBar({
  state,
  navigation,
  eventId,
}: BottomTabBarProps & { eventId: string }): ReactNode {
  const selectedName = state.routes[state.index]?.name;
  const [mountedNames, setMountedNames] = useState<readonly string[]>([]);
  if (selectedName && !mountedNames.includes(selectedName))
    setMountedNames([...mountedNames, selectedName]);
  const nextName = EVENT_TABS.find(({ name }) => !mountedNames.includes(name))?.name;

  useEffect(() => {
    if (nextName === undefined) return;
    const timer = setTimeout(() => {
      navigation.preload(nextName, { eventId });
      setMountedNames((names) => [...names, nextName]);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [nextName, navigation, eventId]);

  return (
    <TabBar
      tabs={EVENT_TABS}
      selectedName={selectedName}
      onSelect={(name) => navigation.navigate(name, { eventId })}
    />
  );
}
