import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { FieldError } from './field-error';

interface FieldProps extends PropsWithChildren {
  label: string;
  /** Shown opposite the label. */
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap="sm">
      <Row isSpread isWrapping align="baseline" style={{ rowGap: 0 }}>
        <Text variant="bodyStrong">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </Row>
      {children}
      <FieldError message={error} />
    </Column>
  );
}
