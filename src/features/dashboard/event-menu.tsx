import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { goToEvents } from '../../components/navigation';
import { useWrite } from '../../components/use-write';
import { useDependencies } from '../../dependencies';
import { useEventModel, useStores } from '../../stores/store-context';
import { MenuSheet, type SheetAction } from '../../ui/action-list';
import { IconButton } from '../../ui/button';
import { useSetSheet } from '../../ui/sheet-host';
import { useCalendarExport } from '../backup';
import { confirmAndDeleteEvent, confirmAndRegenerate } from '../events';

export const EventMenu = observer(function EventMenu(): ReactNode {
  const { event, isDone, today } = useEventModel();
  const { events } = useStores();
  const { showDialog } = useDependencies();
  const { runWrite } = useWrite();
  const setSheet = useSetSheet();
  const exportCalendar = useCalendarExport();

  async function deleteEvent(): Promise<void> {
    if (await confirmAndDeleteEvent(event, events, showDialog)) goToEvents();
  }

  const actions: (SheetAction | false)[] = [
    {
      label: 'Edit event',
      icon: 'edit',
      onPress: () => router.navigate({ pathname: '/event-editor', params: { eventId: event.id } }),
    },
    !isDone &&
      !event.isActive && {
        label: 'Make active',
        icon: 'star',
        onPress: () => runWrite(() => events.activateEvent(event.id)),
      },
    !isDone && {
      label: 'Regenerate plan',
      icon: 'repeat',
      onPress: () => runWrite(() => confirmAndRegenerate(event, events, today, showDialog)),
    },
    { label: 'Export to calendar', icon: 'calendar', onPress: () => exportCalendar(event.id) },
    {
      label: 'Delete event',
      icon: 'delete',
      isDestructive: true,
      onPress: () => runWrite(deleteEvent),
    },
  ];
  return (
    <IconButton
      icon="menu"
      label="Event menu"
      onPress={() =>
        setSheet(
          <MenuSheet title={event.name} actions={actions.filter((action) => action !== false)} />,
        )
      }
    />
  );
});
