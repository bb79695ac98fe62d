import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from '../icon';
import type { IconName } from '../icons';
import { Row } from '../layout';
import { Text } from '../text';
import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';
import { Touchable } from '../touchable';
import { Field } from './field';

interface SelectFieldProps extends PropsWithChildren {
  label: string;
  /** Null shows the placeholder. */
  value: string | null;
  placeholder: string;
  icon: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a picker. `children` appear under it. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  hint,
  error,
  onPress,
  children,
}: SelectFieldProps): ReactNode {
  const { colors } = usePalette();
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}, ${value ?? placeholder}`}
        onPress={onPress}
        style={{
          padding: SPACING.md,
          borderRadius: RADIUS.control,
          borderWidth: 1,
          borderColor: error ? colors.danger : colors.control,
          backgroundColor: colors.control,
        }}
      >
        <Row isSpread>
          <Text color={value === null ? 'textSecondary' : 'textPrimary'}>
            {value ?? placeholder}
          </Text>
          <Icon name={icon} color="textSecondary" size={20} />
        </Row>
      </Touchable>
      {children}
    </Field>
  );
}
