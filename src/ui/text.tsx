import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName, Tone } from './theme/colors';
import { usePalette } from './theme/palette-context';
import { MAX_FONT_SCALE, type TextVariant } from './theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** For text on a tinted fill. Takes precedence over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

const DISPLAY_VARIANTS: readonly TextVariant[] = ['hero', 'title', 'figure', 'tab'];
const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'label'];

export function Text({
  variant = 'body',
  color,
  tone,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, tones } = usePalette();
  const colorName =
    color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'textPrimary');
  return (
    <NativeText
      maxFontSizeMultiplier={
        MAX_FONT_SCALE[DISPLAY_VARIANTS.includes(variant) ? 'display' : 'text']
      }
      style={[
        styles[variant],
        { color: tone ? tones[tone].text : colors[colorName], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(({ typography }) => ({
  hero: { ...typography.hero },
  title: { ...typography.title },
  figure: { ...typography.figure },
  heading: { ...typography.heading },
  bodyStrong: { ...typography.bodyStrong },
  body: { ...typography.body },
  captionStrong: { ...typography.captionStrong },
  caption: { ...typography.caption },
  label: { ...typography.label },
  tab: { ...typography.tab },
}));
