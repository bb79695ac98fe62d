import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FormStepper, FormTextField } from '../../../components/form/form-fields';
import { NUMBER_FIELDS, readField } from '../../../domain/input/number-fields';
import type { SessionFormValues } from '../../../domain/input/session-form';
import type { SessionStatus } from '../../../domain/model/session';
import type { DistanceUnit } from '../../../domain/model/settings';
import { getDisplayUnit } from '../../../domain/text/distance';
import { Card } from '../../../ui/card';
import { SegmentedControl } from '../../../ui/fields/segmented-control';
import { Text } from '../../../ui/text';
import { RpeStepper } from './rpe-stepper';

const STATUS_OPTIONS: { value: SessionStatus; label: string }[] = [
  { value: 'planned', label: 'Not yet' },
  { value: 'completed', label: 'Completed' },
  { value: 'skipped', label: 'Skipped' },
];

interface CompletedCardProps {
  distanceUnit: DistanceUnit;
  isRpeEstimated: boolean;
}

export function CompletedCard({ distanceUnit, isRpeEstimated }: CompletedCardProps): ReactNode {
  const { control } = useFormContext<SessionFormValues>();
  const { field: status } = useController({ control, name: 'status' });
  const [kind, hasPlan, plannedMinutes, plannedRpe] = useWatch({
    control,
    name: ['kind', 'hasPlan', 'plannedMinutes', 'plannedRpe'],
  });
  return (
    <Card title="What you did">
      {hasPlan && (
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status.value}
          onChange={status.onChange}
        />
      )}
      {status.value === 'completed' && (
        <>
          <FormStepper
            name="actualMinutes"
            label="Duration"
            accessibilityLabel="Actual duration"
            field={NUMBER_FIELDS.actualMinutes}
            impliedValue={hasPlan ? readField(NUMBER_FIELDS.plannedMinutes, plannedMinutes) : null}
          />
          <RpeStepper
            name="actualRpe"
            accessibilityLabel="Actual RPE"
            impliedValue={hasPlan ? readField(NUMBER_FIELDS.rpe, plannedRpe) : null}
          />
          {isRpeEstimated && (
            <Text variant="caption">
              This effort was estimated on import. Change it if it felt different.
            </Text>
          )}
          {kind !== 'strength' && (
            <FormTextField
              name="distance"
              label={`Distance (${getDisplayUnit(kind, distanceUnit)})`}
              hint="Optional"
              keyboardType="decimal-pad"
            />
          )}
        </>
      )}
    </Card>
  );
}
