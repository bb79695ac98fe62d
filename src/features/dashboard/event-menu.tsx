import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { goToEvents } from '../../components/navigation';
import { useWrite } from '../../components/use-write';
import { useDependencies } from '../../dependencies';
import { useEventModel, useStores } from '../../stores/store-context';
import { ActionList, type SheetAction } from '../../ui/action-list';
import { IconButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { confirmAndDeleteEvent } from '../events';

export const EventMenu = observer(function EventMenu(): ReactNode {
  const { event, isDone } = useEventModel();
  const { events } = useStores();
  const { showDialog } = useDependencies();
  const { runWrite } = useWrite();
  const [isOpen, setIsOpen] = useState(false);

  async function deleteEvent(): Promise<void> {
    if (await confirmAndDeleteEvent(event, events, showDialog)) goToEvents();
  }

  const activateAction: SheetAction = {
    label: 'Make active',
    icon: 'star',
    onPress: () => runWrite(() => events.activateEvent(event.id)),
  };
  const actions: SheetAction[] = [
    {
      label: 'Edit event',
      icon: 'edit',
      onPress: () => router.navigate({ pathname: '/event-editor', params: { eventId: event.id } }),
    },
    ...(event.isActive || isDone ? [] : [activateAction]),
    {
      label: 'Delete event',
      icon: 'delete',
      isDestructive: true,
      onPress: () => runWrite(deleteEvent),
    },
  ];
  return (
    <>
      <IconButton icon="menu" label="Event menu" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={event.name} onClosed={() => setIsOpen(false)}>
          <ActionList actions={actions} />
        </Sheet>
      )}
    </>
  );
});
