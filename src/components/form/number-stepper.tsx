import type { ReactNode } from 'react';
import { readField, stepField, type NumberField } from '../../domain/input/number-fields';
import { Stepper, type StepperProps } from '../../ui/fields/stepper';

export interface NumberStepperProps extends Omit<
  StepperProps,
  'onStep' | 'onChangeText' | 'onBlur'
> {
  field: NumberField;
  value: string;
  /** The value that an empty field stands for, and that stepping starts from. */
  impliedValue?: number | null;
  onChange: (text: string) => void;
}

export function NumberStepper({
  field,
  value,
  impliedValue = null,
  onChange,
  ...props
}: NumberStepperProps): ReactNode {
  function stepValue(direction: 1 | -1): void {
    const current = field.parse(value) ?? impliedValue;
    onChange(
      field.format(current === null ? field.startValue : stepField(field, current, direction)),
    );
  }

  function reformatValue(): void {
    const number = readField(field, value);
    if (number !== null && field.format(number) !== value) onChange(field.format(number));
  }

  return (
    <Stepper
      value={value}
      placeholder={impliedValue === null ? undefined : field.format(impliedValue)}
      keyboardType={field.isDuration || field.min < 0 ? 'numbers-and-punctuation' : 'number-pad'}
      onChangeText={onChange}
      onBlur={reformatValue}
      onStep={stepValue}
      {...props}
    />
  );
}
