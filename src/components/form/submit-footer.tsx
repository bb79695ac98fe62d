import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { formatList } from '../../domain/text/format-quantity';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/fields/field-error';

interface SubmitFooterProps<Values> {
  label: string;
  /** Names the fields whose errors may be scrolled out of view. */
  fieldLabels: Partial<Record<keyof Values, string>>;
  onPress: () => void;
}

export function SubmitFooter<Values extends FieldValues>({
  label,
  fieldLabels,
  onPress,
}: SubmitFooterProps<Values>): ReactNode {
  const { errors, isSubmitted } = useFormState<Values>();
  const invalidLabels = Object.entries(fieldLabels).flatMap(([name, fieldLabel]) =>
    name in errors && fieldLabel ? fieldLabel : [],
  );
  return (
    <>
      <FieldError
        message={
          isSubmitted && invalidLabels.length > 0
            ? `Check ${formatList([...new Set(invalidLabels)])} above`
            : undefined
        }
      />
      <Button label={label} onPress={onPress} />
    </>
  );
}
