import type { Dependencies } from '../../dependencies';
import type { RaceEvent } from '../../domain/model/event';
import { formatQuantity } from '../../domain/text/format-quantity';
import type { EventStore } from '../../stores/event-store';
import { showToast } from '../../ui/toasts';

/** Resolves to false when the athlete cancels. */
export async function confirmAndDeleteEvent(
  event: RaceEvent,
  events: EventStore,
  showDialog: Dependencies['showDialog'],
): Promise<boolean> {
  const completedCount = events
    .listSessions(event.id)
    .filter(({ status }) => status === 'completed').length;
  const deleteAction = { label: 'Delete', value: 'delete', isDestructive: true };
  const choice = await showDialog({
    title: `Delete ${event.name}?`,
    message:
      completedCount === 0
        ? 'Its plan is deleted too. Your check-ins and notes stay.'
        : `Its plan and ${formatQuantity(completedCount, 'completed session')} are deleted too, unless you keep what you completed as history. Your check-ins and notes stay.`,
    actions:
      completedCount === 0
        ? [deleteAction]
        : [{ label: 'Delete, keep history', value: 'keepHistory' }, deleteAction],
  });
  if (choice === null) return false;
  await events.deleteEvent(event.id, choice === 'keepHistory');
  showToast({ message: 'Event deleted' });
  return true;
}
