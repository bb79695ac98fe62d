import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FormDateField } from '../../../components/form/form-fields';
import { toKindOptions } from '../../../components/sport-icons';
import { getLaterDate } from '../../../domain/dates/local-date';
import { NUMBER_FIELDS } from '../../../domain/input/number-fields';
import {
  convertDistanceText,
  getLastSessionDate,
  type SessionFormValues,
} from '../../../domain/input/session-form';
import type { RaceEvent } from '../../../domain/model/event';
import { listWorkoutTypes } from '../../../domain/model/session';
import { ACTIVITY_KINDS, SESSION_KINDS, type SessionKind } from '../../../domain/model/sport';
import { useStores } from '../../../stores/store-context';
import { Card } from '../../../ui/card';
import { Chips } from '../../../ui/fields/chips';
import { Field } from '../../../ui/fields/field';
import { SegmentedControl } from '../../../ui/fields/segmented-control';

const MODE_OPTIONS = [
  { value: true, label: 'Plan it' },
  { value: false, label: 'Already done' },
];

export function SessionBasicsCard({
  event,
  isNew,
}: {
  event: RaceEvent | null;
  isNew: boolean;
}): ReactNode {
  const { clock, settings } = useStores();
  const { today } = clock;
  const { control, getValues, setValue } = useFormContext<SessionFormValues>();
  const { field: kindField, fieldState: kindState } = useController({ control, name: 'kind' });
  const [hasPlan, date] = useWatch({ control, name: ['hasPlan', 'date'] });
  const lastDate = getLastSessionDate(!hasPlan, event?.eventDate ?? null, today);

  function fillEmptyFields(isPlanned: boolean): void {
    const [minutesName, rpeName] = isPlanned
      ? (['plannedMinutes', 'plannedRpe'] as const)
      : (['actualMinutes', 'actualRpe'] as const);
    const { plannedMinutes, rpe } = NUMBER_FIELDS;
    if (getValues(minutesName) === '')
      setValue(minutesName, plannedMinutes.format(plannedMinutes.startValue));
    if (getValues(rpeName) === '') setValue(rpeName, rpe.format(rpe.startValue));
  }

  function selectKind(kind: SessionKind): void {
    const workoutType = getValues('workoutType');
    if (workoutType && !listWorkoutTypes(kind).includes(workoutType)) setValue('workoutType', null);
    setValue('distance', convertDistanceText(getValues(), kind, settings.current.distanceUnit));
    fillEmptyFields(hasPlan);
    kindField.onChange(kind);
  }

  function selectMode(isPlanned: boolean): void {
    setValue('hasPlan', isPlanned, { shouldDirty: true });
    setValue('status', isPlanned ? 'planned' : 'completed');
    if (!isPlanned) setValue('workoutType', null);
    if (!isPlanned && kindField.value === 'recovery') kindField.onChange('other');
    fillEmptyFields(isPlanned);
  }

  return (
    <Card>
      {isNew && event && (
        <SegmentedControl
          label="Planned or done"
          options={MODE_OPTIONS}
          value={hasPlan}
          onChange={selectMode}
        />
      )}
      <Field label="Sport" error={kindState.error?.message}>
        <Chips
          columnCount={3}
          label="Sport"
          options={toKindOptions(hasPlan ? SESSION_KINDS : ACTIVITY_KINDS)}
          selection={kindField.value}
          onPress={selectKind}
        />
      </Field>
      <FormDateField
        name="date"
        label="Date"
        range={{ endDate: getLaterDate(lastDate, date) }}
        initialDate={today}
      />
    </Card>
  );
}
