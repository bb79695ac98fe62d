import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { FormTextField } from '../../../components/form/form-fields';
import { SubmitFooter } from '../../../components/form/submit-footer';
import { useEditor } from '../../../components/form/use-editor';
import { ModalHeader } from '../../../components/navigation';
import { showUndoToast } from '../../../components/use-write';
import type { LocalDate } from '../../../domain/dates/local-date';
import {
  createSessionSchema,
  toSessionValues,
  type SessionFormValues,
} from '../../../domain/input/session-form';
import type { RaceEvent } from '../../../domain/model/event';
import type { Session } from '../../../domain/model/session';
import type { SessionDraft } from '../../../domain/sessions/edit-session';
import { getSessionTitle } from '../../../domain/text/session-labels';
import type { Undo } from '../../../domain/model/undo';
import { useStores } from '../../../stores/store-context';
import { Card } from '../../../ui/card';
import { FormScreen } from '../../../ui/form-screen';
import { Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { CompletedCard } from './completed-card';
import { PlannedCard, WorkoutCard } from './planned-card';
import { SessionBasicsCard } from './session-basics-card';

export interface SessionFormProps {
  /** Null for a new session. */
  session: Session | null;
  event: RaceEvent | null;
  initialDraft: SessionDraft;
}

const FIELD_LABELS = {
  kind: 'the sport',
  date: 'the date',
  plannedMinutes: 'the planned duration',
  plannedRpe: 'the planned effort',
  actualMinutes: 'the actual duration',
  actualRpe: 'the actual effort',
  distance: 'the distance',
  description: 'the description',
};

export function SessionForm({ session, event, initialDraft }: SessionFormProps): ReactNode {
  const { sessions, settings, clock } = useStores();
  const { distanceUnit } = settings.current;

  function hasOtherTraining(date: LocalDate): boolean {
    const daySessions = sessions.byDate.get(date) ?? [];
    return daySessions.some(
      ({ id, eventId, kind }) => eventId === event?.id && id !== session?.id && kind !== 'recovery',
    );
  }

  const form = useForm<SessionFormValues, unknown, SessionDraft>({
    mode: 'onChange',
    resolver: zodResolver(
      createSessionSchema({
        today: clock.today,
        eventDate: event?.eventDate ?? null,
        distanceUnit,
        session,
        hasOtherTraining,
      }),
    ),
    defaultValues: toSessionValues(initialDraft, distanceUnit),
  });
  const [kind, hasPlan] = useWatch({ control: form.control, name: ['kind', 'hasPlan'] });
  const { runWrite, closeEditor } = useEditor(form.formState.isDirty);

  async function writeAndClose(message: string, write: Promise<Undo>): Promise<void> {
    showUndoToast(message, await write);
    closeEditor();
  }

  function saveSession(draft: SessionDraft): Promise<void> {
    const isMoved = draft.status === 'completed' && draft.date > clock.today;
    const write = session
      ? sessions.editSession(session.id, draft)
      : sessions.addSession(event?.id ?? null, draft);
    return writeAndClose(isMoved ? 'Session saved, and moved to today' : 'Session saved', write);
  }

  async function duplicateSession({ id, date }: Session): Promise<void> {
    showUndoToast('Copy added on the same day', await sessions.duplicateSession(id, date));
  }

  const isTraining = kind !== 'recovery';
  const isExistingTraining = session !== null && session.kind !== 'recovery';
  // The workout and its result come first for a stored session; a new one starts with its sport.
  const basicsCard = <SessionBasicsCard event={event} isNew={session === null} />;
  return (
    <FormProvider {...form}>
      <FormScreen
        header={<ModalHeader title={session ? getSessionTitle(session) : 'New session'} />}
        footer={
          <SubmitFooter<SessionFormValues>
            label="Save session"
            fieldLabels={FIELD_LABELS}
            onPress={() => runWrite(form.handleSubmit(saveSession))}
          />
        }
      >
        {!isExistingTraining && basicsCard}
        {isTraining && hasPlan && isExistingTraining && <WorkoutCard />}
        {isTraining && (isExistingTraining || !hasPlan) && (
          <CompletedCard
            distanceUnit={distanceUnit}
            isRpeEstimated={session?.isRpeEstimated ?? false}
          />
        )}
        {isTraining && hasPlan && <PlannedCard />}
        {isTraining && hasPlan && !isExistingTraining && <WorkoutCard />}
        {isExistingTraining && basicsCard}
        <Card>
          <FormTextField
            name="description"
            label="Description"
            hint="Optional"
            placeholder="Your own words: route, kit, how it felt"
            multiline
          />
        </Card>
        {isExistingTraining && (
          <Card isList>
            <ListRow
              label="Duplicate"
              icon="duplicate"
              accessory={null}
              onPress={() => runWrite(() => duplicateSession(session))}
            />
            <Divider />
            <ListRow
              label="Delete session"
              icon="delete"
              color="danger"
              accessory={null}
              onPress={() =>
                runWrite(() => writeAndClose('Session deleted', sessions.deleteSession(session.id)))
              }
            />
          </Card>
        )}
      </FormScreen>
    </FormProvider>
  );
}
