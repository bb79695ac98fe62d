import { useWatch } from 'react-hook-form';
import type { PreviewContext } from '../../../domain/forecast/preview-plan';
import type {
  EventFormValues,
  EventSchemas,
  PlanFormValues,
} from '../../../domain/input/event-form';
import type { EventPlanFields } from '../../../domain/model/event';
import { useEventForm } from './use-event-form';

export interface PlanSectionProps {
  context: PreviewContext;
  schema: EventSchemas['plan'];
}

interface PlanFieldsResult {
  /** Null while any plan field is missing or invalid. */
  fields: EventPlanFields | null;
  /** Explains which weekday choice prevents a plan. */
  conflictMessage: string | undefined;
}

function selectPlanValues({
  name,
  location,
  format,
  notes,
  isBaselineConfirmed,
  ...planValues
}: EventFormValues): PlanFormValues {
  return planValues;
}

/** Re-renders its caller when a plan field changes, but not when a name or note does. */
export function usePlanFields(schema: EventSchemas['plan']): PlanFieldsResult {
  const { control } = useEventForm();
  const result = schema.safeParse(useWatch({ control, compute: selectPlanValues }));
  return {
    fields: result.data ?? null,
    conflictMessage: result.error?.issues.find(({ path }) => path[0] === 'recoveryWeekday')
      ?.message,
  };
}
