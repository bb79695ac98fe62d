import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { readField, stepField, type NumberField } from '../../domain/input/number-fields';
import { Stepper, type StepperProps } from '../../ui/fields/stepper';

// Android has no numbers-and-punctuation keyboard. Its numeric one takes `90`, `7.5` and `-10`.
const PUNCTUATED_KEYBOARD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export interface NumberStepperProps extends Omit<
  StepperProps,
  'onStep' | 'onChangeText' | 'onBlur' | 'onFocus'
> {
  field: NumberField;
  value: string;
  /** The value that an empty field stands for, and that stepping starts from. */
  impliedValue?: number | null;
  onChange: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

export function NumberStepper({
  field,
  value,
  impliedValue = null,
  onChange,
  onFocusChange,
  ...props
}: NumberStepperProps): ReactNode {
  function stepValue(direction: 1 | -1): void {
    const current = field.parse(value) ?? impliedValue;
    onChange(
      field.format(current === null ? field.startValue : stepField(field, current, direction)),
    );
  }

  function finishTyping(): void {
    onFocusChange?.(false);
    const number = readField(field, value);
    if (number !== null && field.format(number) !== value) onChange(field.format(number));
  }

  return (
    <Stepper
      value={value}
      placeholder={impliedValue === null ? undefined : field.format(impliedValue)}
      keyboardType={field.isDuration || field.min < 0 ? PUNCTUATED_KEYBOARD : 'number-pad'}
      onChangeText={onChange}
      onFocus={() => onFocusChange?.(true)}
      onBlur={finishTyping}
      onStep={stepValue}
      {...props}
    />
  );
}
