import { useState, type ReactNode } from 'react';
import { showUndoToast, useWrite } from '../../components/use-write';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  listDates,
  type LocalDate,
} from '../../domain/dates/local-date';
import { getLastSessionDate } from '../../domain/input/session-form';
import { isPending, isUnplanned, type Session } from '../../domain/model/session';
import { formatRelativeDate } from '../../domain/text/format-date';
import { getSessionTitle } from '../../domain/text/session-labels';
import type { Undo } from '../../domain/model/undo';
import { useStores } from '../../stores/store-context';
import { ActionList, type SheetAction } from '../../ui/action-list';
import { Chips } from '../../ui/fields/chips';
import { Sheet, useCloseSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const NEARBY_DAYS = 7;

interface DayChoiceProps {
  session: Session;
  /** The result is a completed session, which can only be today or earlier. */
  isCompleted: boolean;
  onSelect: (date: LocalDate) => void;
}

function DayChoice({ session, isCompleted, onSelect }: DayChoiceProps): ReactNode {
  const { events, clock } = useStores();
  const closeSheet = useCloseSheet();
  const { today } = clock;
  const centerDate = isCompleted ? session.date : getLaterDate(session.date, today);
  const earliestDate = addDays(centerDate, -NEARBY_DAYS);
  const lastDate = getLastSessionDate(
    isCompleted,
    events.findEvent(session.eventId)?.eventDate ?? null,
    today,
  );
  const dates = listDates({
    startDate: isCompleted ? earliestDate : getLaterDate(earliestDate, today),
    endDate: getEarlierDate(addDays(centerDate, NEARBY_DAYS), lastDate),
  });
  if (dates.length === 0)
    return <Text color="textSecondary">There are no days left before the race.</Text>;
  return (
    <Chips
      label="Day"
      fill="surface"
      columnCount={3}
      options={dates.map((date) => ({ value: date, label: formatRelativeDate(date, today) }))}
      selection={session.date}
      onPress={(date) => closeSheet(() => onSelect(date))}
    />
  );
}

export function SessionActionsSheet({ session }: { session: Session }): ReactNode {
  const { sessions, clock } = useStores();
  const { runWrite } = useWrite();
  const [step, setStep] = useState<'actions' | 'move' | 'duplicate'>('actions');
  const title = getSessionTitle(session);

  function writeWithUndo(message: string, write: () => Promise<Undo>): void {
    runWrite(async () => showUndoToast(message, await write()));
  }

  const skipAction: SheetAction = {
    label: 'Skip',
    icon: 'skip',
    onPress: () =>
      writeWithUndo(`${title} skipped`, () => sessions.setStatus(session.id, 'skipped')),
  };
  const actions: SheetAction[] = [
    { label: 'Move to day', icon: 'move', isIntermediate: true, onPress: () => setStep('move') },
    {
      label: 'Duplicate',
      icon: 'duplicate',
      isIntermediate: true,
      onPress: () => setStep('duplicate'),
    },
    ...(isPending(session) ? [skipAction] : []),
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => writeWithUndo(`${title} deleted`, () => sessions.deleteSession(session.id)),
    },
  ];
  const sheetTitles = {
    actions: `${title} · ${formatRelativeDate(session.date, clock.today)}`,
    move: `Move ${title.toLowerCase()} to`,
    duplicate: `Copy ${title.toLowerCase()} to`,
  };

  return (
    <Sheet title={sheetTitles[step]}>
      {step === 'actions' && <ActionList actions={actions} />}
      {step === 'move' && (
        <DayChoice
          session={session}
          isCompleted={session.status === 'completed'}
          onSelect={(date) =>
            writeWithUndo(`${title} moved`, () => sessions.editSession(session.id, { date }))
          }
        />
      )}
      {step === 'duplicate' && (
        <DayChoice
          session={session}
          isCompleted={isUnplanned(session)}
          onSelect={(date) =>
            writeWithUndo(`${title} duplicated`, () => sessions.duplicateSession(session.id, date))
          }
        />
      )}
    </Sheet>
  );
}
