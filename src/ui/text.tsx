import { use, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName, Tone } from './theme/colors';
import { usePalette } from './theme/palette-context';
import { MAX_FONT_SCALE, type TextVariant } from './theme/typography';
import { TypographyContext } from './theme/typography-context';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** For text on a tinted fill. Takes precedence over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

const DISPLAY_VARIANTS: readonly TextVariant[] = ['hero', 'title', 'figure', 'tab'];
const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'label'];

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export function Text({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, tones } = usePalette();
  const { typography } = use(TypographyContext);
  const colorName =
    color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary');
  return (
    <NativeText
      maxFontSizeMultiplier={
        MAX_FONT_SCALE[DISPLAY_VARIANTS.includes(variant) ? 'display' : 'text']
      }
      style={[
        typography[variant],
        styles.text,
        align && styles[align],
        { color: tone ? tones[tone].text : colors[colorName] },
        style,
      ]}
      {...props}
    />
  );
}
