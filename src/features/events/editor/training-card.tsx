import { useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { FormStepper } from '../../../components/form/form-fields';
import { KindBadge, toKindOptions } from '../../../components/sport-icons';
import { toggleSport } from '../../../domain/input/event-form-values';
import { NUMBER_FIELDS } from '../../../domain/input/number-fields';
import { SPORTS } from '../../../domain/model/sport';
import { KIND_LABELS } from '../../../domain/text/session-labels';
import { Card } from '../../../ui/card';
import { Chips } from '../../../ui/fields/chips';
import { FieldError } from '../../../ui/fields/field-error';
import { CheckboxRow } from '../../../ui/fields/toggle-rows';
import { Column, Divider } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useEventForm } from './use-event-form';

const SPORT_OPTIONS = toKindOptions(SPORTS);

/** Appears once the baselines hold values that the athlete did not enter, and then stays. */
function BaselineConfirmation(): ReactNode {
  const { control } = useEventForm();
  const { field, fieldState } = useController({ control, name: 'isBaselineConfirmed' });
  const [isVisible, setIsVisible] = useState(false);
  if (!field.value && !isVisible) setIsVisible(true);
  if (!isVisible) return null;
  return (
    <Column>
      <Divider />
      <CheckboxRow
        label="This is my usual week"
        detail="Change the times to what you really train, then confirm."
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

export function TrainingCard(): ReactNode {
  const { control, getValues, updateValues } = useEventForm();
  const sports = useWatch({
    control,
    name: 'baselines',
    compute: (baselines) => baselines.map(({ sport }) => sport),
  });
  const { errors } = useFormState({ control, name: 'baselines' });
  return (
    <Card title="Usual training per week">
      <Chips
        label="Sports"
        options={SPORT_OPTIONS}
        selection={sports}
        onPress={(sport) => updateValues({ baselines: toggleSport(getValues('baselines'), sport) })}
      />
      <FieldError message={errors.baselines?.message ?? errors.baselines?.root?.message} />
      {sports.map((sport, index) => (
        <FormStepper
          key={sport}
          name={`baselines.${index}.weeklyMinutes`}
          label={KIND_LABELS[sport]}
          accessibilityLabel={`${KIND_LABELS[sport]} per week`}
          leading={<KindBadge kind={sport} />}
          field={NUMBER_FIELDS.baselineMinutes}
        />
      ))}
      <Text variant="caption">
        The plan holds this volume and then tapers it. It doesn’t build you up to a distance.
      </Text>
      <BaselineConfirmation />
    </Card>
  );
}
