import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { untracked } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { SubmitFooter } from '../../../components/form/submit-footer';
import { useEditor } from '../../../components/form/use-editor';
import { goToEvents, ModalHeader } from '../../../components/navigation';
import { useDependencies } from '../../../dependencies';
import { listOtherRaceDates } from '../../../domain/events/resolve-event';
import { createEventSchemas, type EventFormValues } from '../../../domain/input/event-form';
import {
  createEmptyEventValues,
  toEventValues,
  toRaceAgainValues,
} from '../../../domain/input/event-form-values';
import type { EventDraft, RaceEvent } from '../../../domain/model/event';
import { useStores } from '../../../stores/store-context';
import { IconButton } from '../../../ui/button';
import { FormScreen } from '../../../ui/form-screen';
import { showToast } from '../../../ui/toasts';
import { confirmAndDeleteEvent } from '../confirm-and-delete-event';
import { BasicsCard } from './basics-card';
import { DetailsCard } from './details-card';
import { PlanSections } from './plan-sections';
import { askRegenerationMode, askWhetherToActivate } from './save-prompts';
import { ConflictMessage } from './shape-card';

interface RouteParams extends Record<string, string | undefined> {
  eventId?: string;
  /** Starts a new event from this one. */
  templateId?: string;
  mode?: 'restart';
}

const FIELD_LABELS = {
  name: 'the name',
  eventDate: 'the date',
  baselines: 'your training',
  isBaselineConfirmed: 'your training',
  taperDays: 'the taper',
  reductionPct: 'the taper',
  buildWeeks: 'the taper',

  location: 'the details',
  format: 'the details',
  notes: 'the details',
};

function getDefaultValues(
  event: RaceEvent | undefined,
  template: RaceEvent | undefined,
  isRestart: boolean,
): EventFormValues {
  if (!event) return template ? toRaceAgainValues(template) : createEmptyEventValues();
  const values = toEventValues(event);
  return isRestart
    ? { ...values, isBaselineConfirmed: false, shouldIncludeBaseDays: true }
    : values;
}

export const EventEditorScreen = observer(function EventEditorScreen(): ReactNode {
  const { eventId, templateId, mode } = useLocalSearchParams() as RouteParams;
  const { events, fitness, clock } = useStores();
  const { showDialog, triggerHaptic } = useDependencies();
  const isRestart = mode === 'restart';
  const { today } = clock;
  // Read once: the preview must not count the event twice while the editor closes after a save.
  const [storedContext] = useState(() =>
    untracked(() => fitness.getPreviewContext(eventId, isRestart)),
  );
  const context = useMemo(() => ({ ...storedContext, today }), [storedContext, today]);
  const event = context.stored?.event;
  const schemas = useMemo(
    () =>
      createEventSchemas({
        today,
        otherRaceDates: listOtherRaceDates(context.events, event?.id),
        storedDate: event?.eventDate ?? null,
      }),
    [today, context, event],
  );
  const form = useForm<EventFormValues, unknown, EventDraft>({
    mode: 'onChange',
    resolver: zodResolver(schemas.event),
    defaultValues: getDefaultValues(event, events.findEvent(templateId), isRestart),
  });
  const { runWrite, closeEditor } = useEditor(form.formState.isDirty);

  async function createEvent(draft: EventDraft): Promise<void> {
    const isActive = await askWhetherToActivate(events.all, today, showDialog);
    if (isActive === null) return;
    const createdId = await events.createEvent(draft, isActive);
    triggerHaptic('success');
    showToast({ message: 'Your plan is ready' });
    closeEditor(() => router.replace(`/event/${createdId}`));
  }

  async function saveEvent(draft: EventDraft): Promise<void> {
    if (!context.stored) return createEvent(draft);
    const regenerationMode = isRestart
      ? 'restart'
      : await askRegenerationMode(context.stored, draft, today, showDialog);
    if (regenerationMode === null) return;
    await events.updateEvent(context.stored.event.id, draft, regenerationMode);
    showToast({ message: regenerationMode === 'none' ? 'Event saved' : 'Plan updated' });
    closeEditor();
  }

  async function deleteEvent(storedEvent: RaceEvent): Promise<void> {
    if (await confirmAndDeleteEvent(storedEvent, events, showDialog)) closeEditor(goToEvents);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <ModalHeader
            title={isRestart ? 'Restart plan' : event ? 'Edit event' : 'New event'}
            trailing={
              event && (
                <IconButton
                  icon="delete"
                  label="Delete event"
                  onPress={() => runWrite(() => deleteEvent(event))}
                />
              )
            }
          />
        }
        footer={
          <>
            <ConflictMessage schema={schemas.plan} />
            <SubmitFooter<EventFormValues>
              label={isRestart ? 'Restart from today' : event ? 'Save changes' : 'Create plan'}
              fieldLabels={FIELD_LABELS}
              onPress={() => runWrite(form.handleSubmit(saveEvent))}
            />
          </>
        }
      >
        <BasicsCard today={today} />
        <PlanSections context={context} schema={schemas.plan} />
        <DetailsCard />
      </FormScreen>
    </FormProvider>
  );
});
