import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormStepper } from '../../../components/form/form-fields';
import { WorkoutSteps } from '../../../components/workout-steps';
import { NUMBER_FIELDS, readField } from '../../../domain/input/number-fields';
import type { SessionFormValues } from '../../../domain/input/session-form';
import { listWorkoutTypes, WORKOUT_RPE, type WorkoutType } from '../../../domain/model/session';
import { outlineWorkout } from '../../../domain/plan/workout-outline';
import { WORKOUT_LABELS } from '../../../domain/text/session-labels';
import { Card } from '../../../ui/card';
import { Chips } from '../../../ui/fields/chips';
import { RpeStepper } from './rpe-stepper';

export function PlannedCard(): ReactNode {
  const { control, setValue } = useFormContext<SessionFormValues>();
  const [kind, workoutType] = useWatch({ control, name: ['kind', 'workoutType'] });
  const options = listWorkoutTypes(kind).map((value) => ({ value, label: WORKOUT_LABELS[value] }));

  function selectWorkoutType(value: WorkoutType): void {
    setValue('workoutType', value, { shouldDirty: true });
    setValue('plannedRpe', NUMBER_FIELDS.rpe.format(WORKOUT_RPE[value]), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Card title="Planned">
      {options.length > 0 && (
        <Chips
          columnCount={3}
          label="Workout type"
          options={options}
          selection={workoutType}
          onPress={selectWorkoutType}
        />
      )}
      <FormStepper
        name="plannedMinutes"
        label="Duration"
        accessibilityLabel="Planned duration"
        field={NUMBER_FIELDS.plannedMinutes}
      />
      <RpeStepper name="plannedRpe" accessibilityLabel="Planned RPE" />
    </Card>
  );
}

export function WorkoutCard(): ReactNode {
  const { control } = useFormContext<SessionFormValues>();
  const [kind, workoutType, minutesText] = useWatch({
    control,
    name: ['kind', 'workoutType', 'plannedMinutes'],
  });
  // Holds the last valid duration, so that the form does not jump while one is typed.
  const [minutes, setMinutes] = useState(NUMBER_FIELDS.plannedMinutes.startValue);
  const typedMinutes = readField(NUMBER_FIELDS.plannedMinutes, minutesText);
  if (typedMinutes !== null && typedMinutes !== minutes) setMinutes(typedMinutes);
  const steps = outlineWorkout(kind, workoutType, minutes);
  if (steps.length === 0) return null;
  return (
    <Card title="Workout">
      <WorkoutSteps steps={steps} />
    </Card>
  );
}
