import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import type { EventGroups } from '../../domain/events/event-status';
import type { RaceEvent } from '../../domain/model/event';
import { useStores } from '../../stores/store-context';
import { IconButton } from '../../ui/button';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen, ScrollScreen, useContentPadding } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { ActiveEventCard } from './active-event-card';
import { EventCard } from './event-card';
import { NextEventNotice } from './next-event-notice';
import { NoEvents } from './no-events';

/** A string is a section heading. */
type ListItem = string | RaceEvent;

function listItems({ upcoming, past }: EventGroups): ListItem[] {
  return [
    ...(upcoming.length > 0 ? ['Upcoming', ...upcoming] : []),
    ...(past.length > 0 ? ['Past', ...past] : []),
  ];
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item !== 'string') return <EventCard event={item} />;
  return (
    <Text
      variant="label"
      role="heading"
      style={{ padding: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md }}
    >
      {item}
    </Text>
  );
}

const EVENTS_HEADER = (
  <Header
    title="Events"
    trailing={
      <>
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
        <IconButton
          icon="add"
          label="New event"
          variant="primary"
          onPress={() => router.navigate('/event-editor')}
        />
      </>
    }
  />
);

export const EventsScreen = observer(function EventsScreen(): ReactNode {
  const { events } = useStores();
  const padding = useContentPadding();
  const { groups } = events;

  if (events.all.length === 0) {
    return (
      <ScrollScreen header={EVENTS_HEADER}>
        <NoEvents />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={EVENTS_HEADER}>
      <List
        data={listItems(groups)}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: SPACING.md }}>
            {groups.active && <ActiveEventCard key={groups.active.id} event={groups.active} />}
            <NextEventNotice />
          </Column>
        }
      />
    </Screen>
  );
});
