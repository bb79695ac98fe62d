import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';
import { MAX_FONT_SCALE } from '../theme/typography';
import { Field } from './field';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, multiline, ...props }: TextFieldProps): ReactNode {
  const { colors } = usePalette();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.text}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={[styles.input, multiline && styles.multiline, error !== undefined && styles.invalid]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create(({ colors, typography }) => ({
  // No lineHeight: it misplaces the text of a single-line input on iOS.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.control,
    color: colors.textPrimary,
    backgroundColor: colors.control,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
