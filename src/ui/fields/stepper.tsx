import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';
import { MAX_FONT_SCALE } from '../theme/typography';
import { useIsCompact } from '../theme/use-is-compact';
import { FieldError } from './field-error';

export interface StepperProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'keyboardType' | 'placeholder'
> {
  label: string;
  /** Names the control for a screen reader when `label` needs its context. */
  accessibilityLabel?: string;
  caption?: string;
  leading?: ReactNode;
  error?: string;
  /** Centers a large value and hides the label, for the main control of a sheet. */
  isProminent?: boolean;
  onStep: (direction: 1 | -1) => void;
  ref?: Ref<TextInput>;
}

/** A value that can be stepped or typed. The controls wrap under the label when space is short. */
export function Stepper({
  label,
  accessibilityLabel = label,
  caption,
  leading,
  error,
  isProminent = false,
  onStep,
  placeholder = '—',
  ...inputProps
}: StepperProps): ReactNode {
  const { colors } = usePalette();
  const isStacked = useIsCompact() && !isProminent;
  const buttonVariant = isProminent ? 'surface' : 'subtle';
  return (
    <Column gap="xs">
      <Row isWrapping gap="xs">
        {!isProminent && (
          <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: isStacked ? '100%' : 'auto' }}>
            {leading}
            <Column style={{ flexShrink: 1 }}>
              <Text variant="bodyStrong">{label}</Text>
              {caption !== undefined && <Text variant="caption">{caption}</Text>}
            </Column>
          </Row>
        )}
        <Row
          isSpread
          isFlexible={isStacked}
          style={{ gap: 0, marginLeft: 'auto', marginRight: isProminent ? 'auto' : 0 }}
        >
          <IconButton
            icon="remove"
            variant={buttonVariant}
            haptic="selection"
            label={`Decrease ${accessibilityLabel}`}
            onPress={() => onStep(-1)}
          />
          <TextInput
            aria-label={accessibilityLabel}
            selectTextOnFocus
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="done"
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={MAX_FONT_SCALE.display}
            style={[
              styles.input,
              isProminent && styles.prominent,
              error !== undefined && styles.invalid,
            ]}
            {...inputProps}
          />
          <IconButton
            icon="add"
            variant={buttonVariant}
            haptic="selection"
            label={`Increase ${accessibilityLabel}`}
            onPress={() => onStep(1)}
          />
        </Row>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create(({ colors, typography }) => ({
  input: {
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    width: 98,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    borderRadius: RADIUS.control,
    outlineOffset: -3,
    textAlign: 'center',
    color: colors.textPrimary,
  },
  prominent: {
    fontSize: typography.hero.fontSize,
    width: 180,
    minHeight: typography.hero.lineHeight,
  },
  invalid: { color: colors.danger },
}));
