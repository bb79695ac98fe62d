import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { FormTextField } from '../../components/form/form-fields';
import { useEditor } from '../../components/form/use-editor';
import { ModalHeader, NotFoundScreen } from '../../components/navigation';
import {
  reviewSchema,
  type ReviewDraft,
  type ReviewFormValues,
} from '../../domain/input/review-form';
import { RACE_RATINGS, type RaceEvent } from '../../domain/model/event';
import { EventModel } from '../../stores/event-model';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chips } from '../../ui/fields/chips';
import { Field } from '../../ui/fields/field';
import { FormScreen } from '../../ui/form-screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toasts';
import { RATING_LABELS, TaperOutcome } from './taper-outcome';

const RATING_OPTIONS = RACE_RATINGS.map((value) => ({ value, label: RATING_LABELS[value] }));

function ReviewForm({ event }: { event: RaceEvent }): ReactNode {
  const stores = useStores();
  const [model] = useState(() => new EventModel(stores, event));
  const form = useForm<ReviewFormValues, unknown, ReviewDraft>({
    mode: 'onChange',
    resolver: zodResolver(reviewSchema),
    defaultValues: { resultText: event.resultText ?? '', raceRating: event.raceRating },
  });
  const { field: rating } = useController({ control: form.control, name: 'raceRating' });
  const { runWrite, closeEditor } = useEditor(form.formState.isDirty);

  async function saveReview(draft: ReviewDraft): Promise<void> {
    await stores.events.saveReview(event.id, draft);
    showToast({ message: 'Review saved' });
    closeEditor();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        header={<ModalHeader title="Race review" />}
        footer={
          <Button label="Save review" onPress={() => runWrite(form.handleSubmit(saveReview))} />
        }
      >
        <Card title={event.name}>
          <FormTextField
            name="resultText"
            label="Result"
            hint="Optional"
            placeholder="Time, place or total"
          />
          <Field label="How did your legs feel?">
            <Chips
              columnCount={3}
              label="How your legs felt"
              options={RATING_OPTIONS}
              selection={rating.value}
              onPress={(value) => rating.onChange(value === rating.value ? null : value)}
            />
          </Field>
          <Text variant="caption">
            Choose “Best ever”, and suggested tapers will aim for the freshness you had that
            morning.
          </Text>
        </Card>
        <Card title="How the taper went">
          <TaperOutcome model={model} />
        </Card>
      </FormScreen>
    </FormProvider>
  );
}

export function RaceReviewScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const event = useStores().events.findEvent(eventId);
  return event ? <ReviewForm event={event} /> : <NotFoundScreen />;
}
