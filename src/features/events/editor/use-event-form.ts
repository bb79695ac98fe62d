import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { EventFormValues } from '../../../domain/input/event-form';

interface EventForm extends UseFormReturn<EventFormValues> {
  /** Sets fields as the athlete would: the form becomes dirty and visible errors are rechecked. */
  updateValues: (values: Partial<EventFormValues>) => void;
}

export function useEventForm(): EventForm {
  const form = useFormContext<EventFormValues>();
  return {
    ...form,
    updateValues(values) {
      for (const name of Object.keys(values) as (keyof EventFormValues)[]) {
        const value = values[name];
        if (value === undefined) continue;
        form.setValue(name, value, {
          shouldDirty: true,
          shouldValidate: form.getFieldState(name).invalid,
        });
      }
    },
  };
}
