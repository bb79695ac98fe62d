import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormStepper } from '../../../components/form/form-fields';
import { NUMBER_FIELDS, readField } from '../../../domain/input/number-fields';
import type { SessionFormValues } from '../../../domain/input/session-form';
import { capitalizeText } from '../../../domain/text/format-quantity';
import { getRpeWords } from '../../../domain/text/session-labels';

interface RpeStepperProps {
  name: 'plannedRpe' | 'actualRpe';
  accessibilityLabel: string;
  impliedValue?: number | null;
}

export function RpeStepper(props: RpeStepperProps): ReactNode {
  const text = useWatch<SessionFormValues, RpeStepperProps['name']>({ name: props.name });
  const rpe = readField(NUMBER_FIELDS.rpe, text) ?? props.impliedValue;
  return (
    <FormStepper
      {...props}
      label="Effort (RPE)"
      caption={rpe ? capitalizeText(getRpeWords(rpe)) : '1 to 10'}
      field={NUMBER_FIELDS.rpe}
    />
  );
}
