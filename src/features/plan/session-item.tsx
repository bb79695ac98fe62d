import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { SessionRow } from '../../components/session-row';
import { showUndoToast, useWrite } from '../../components/use-write';
import { useDependencies } from '../../dependencies';
import { isPending, type Session } from '../../domain/model/session';
import { outlineWorkout, summarizeOutline } from '../../domain/plan/workout-outline';
import { getSessionState } from '../../domain/sessions/session-state';
import { getSessionTitle } from '../../domain/text/session-labels';
import { useStores } from '../../stores/store-context';
import { useSetSheet } from '../../ui/sheet-host';
import { SessionActionsSheet } from './session-actions-sheet';

interface SessionItemProps {
  session: Session;
  hasOutline?: boolean;
}

/** A session's row with its actions: open, complete and long-press. */
export const SessionItem = observer(function SessionItem({
  session,
  hasOutline = false,
}: SessionItemProps): ReactNode {
  const { sessions, events, settings, clock } = useStores();
  const { triggerHaptic } = useDependencies();
  const { runWrite } = useWrite();
  const setSheet = useSetSheet();
  // The record whose write is in progress. Its mark changes at once, and reverts if the write fails.
  const [toggledSession, setToggledSession] = useState<Session | null>(null);
  const isEditable = session.kind !== 'recovery' && !sessions.isReadOnly(session, clock.today);
  const title = getSessionTitle(session);

  function openEditor(): void {
    router.navigate({ pathname: '/session', params: { sessionId: session.id } });
  }

  async function writeCompletion(): Promise<void> {
    if (session.status === 'completed') {
      showUndoToast(`${title} marked as not done`, await sessions.setStatus(session.id, 'planned'));
      return;
    }
    const undo = await sessions.setStatus(session.id, 'completed');
    triggerHaptic('success');
    showUndoToast(
      session.date > clock.today ? `${title} done, and moved to today` : `${title} done`,
      undo,
    );
  }

  function toggleCompletion(): Promise<void> {
    setToggledSession(session);
    return writeCompletion().finally(() => setToggledSession(null));
  }

  function openActions(): void {
    triggerHaptic('selection');
    setSheet(<SessionActionsSheet session={session} />);
  }

  // One tap must not discard values that were typed or imported, so those open the editor.
  const hasActualValues =
    (session.actualMinutes ?? session.actualRpe ?? session.distanceMeters) !== null;
  const handleToggle = hasActualValues ? openEditor : (): void => runWrite(toggleCompletion);
  const steps =
    hasOutline && isPending(session)
      ? outlineWorkout(session.kind, session.workoutType, session.plannedMinutes ?? 0)
      : [];
  return (
    <SessionRow
      session={session}
      state={getSessionState(session, clock.today, events.activeEventId)}
      distanceUnit={settings.current.distanceUnit}
      outline={summarizeOutline(steps)}
      isToggling={toggledSession === session}
      onPress={openEditor}
      onLongPress={isEditable ? openActions : undefined}
      onToggle={isEditable ? handleToggle : undefined}
    />
  );
});
