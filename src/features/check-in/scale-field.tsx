import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { CheckInFormValues } from '../../domain/input/check-in-form';
import type { ScaleName } from '../../domain/model/check-in';
import { Chips } from '../../ui/fields/chips';
import { Field } from '../../ui/fields/field';
import { SCALES } from './scale-labels';

export const ScaleField = memo(function ScaleField({ name }: { name: ScaleName }): ReactNode {
  const { field } = useController<CheckInFormValues, ScaleName>({ name });
  const { label, meanings } = SCALES[name];
  const options = meanings.map((meaning, index) => ({
    value: index + 1,
    label: String(index + 1),
    accessibilityLabel: `${label} ${index + 1}, ${meaning}`,
  }));
  return (
    <Field label={label} hint={meanings[field.value - 1]}>
      <Chips
        columnCount={5}
        label={label}
        options={options}
        selection={field.value}
        onPress={field.onChange}
      />
    </Field>
  );
});
