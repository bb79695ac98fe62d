import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDependencies } from '../../dependencies';
import type { DateRange, LocalDate } from '../../domain/dates/local-date';
import { formatDate } from '../../domain/text/format-date';
import { SelectField } from '../../ui/fields/select-field';
import { TextField, type TextFieldProps } from '../../ui/fields/text-field';
import { NumberStepper, type NumberStepperProps } from './number-stepper';

interface TextBinding {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
  ref: (instance: unknown) => void;
}

/** Binds a text value of the surrounding `FormProvider`. */
function useTextBinding(name: string): TextBinding {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  return {
    value: field.value ?? '',
    error: fieldState.error?.message,
    onChange: field.onChange,
    ref: field.ref,
  };
}

export function FormTextField({ name, ...props }: TextFieldProps & { name: string }): ReactNode {
  const { onChange, ...binding } = useTextBinding(name);
  return <TextField {...props} {...binding} onChangeText={onChange} />;
}

export function FormStepper({
  name,
  ...props
}: Omit<NumberStepperProps, 'value' | 'onChange'> & { name: string }): ReactNode {
  return <NumberStepper {...props} {...useTextBinding(name)} />;
}

interface FormDateFieldProps {
  name: string;
  label: string;
  hint?: string;
  range: Partial<DateRange>;
  /** The date that the picker opens on while the field is empty. */
  initialDate: LocalDate;
}

export function FormDateField({
  name,
  label,
  hint,
  range,
  initialDate,
}: FormDateFieldProps): ReactNode {
  const { DatePicker } = useDependencies();
  const { value, error, onChange } = useTextBinding(name);
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <SelectField
      label={label}
      hint={hint}
      icon="calendar"
      placeholder="Choose a date"
      value={value ? formatDate(value, 'full') : null}
      error={error}
      onPress={togglePicker}
    >
      {isOpen && (
        <DatePicker
          value={value || initialDate}
          range={range}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </SelectField>
  );
}
