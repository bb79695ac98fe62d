import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from './theme/metrics';
import { usePalette } from './theme/palette-context';

// These views are most of every screen, so their styles are created once, not on each render.
const GAP_STYLES = StyleSheet.create({
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
});

const ALIGN_STYLES = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});

interface ColumnProps extends ViewProps {
  gap?: keyof typeof GAP_STYLES;
  align?: keyof typeof ALIGN_STYLES;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  /** Pushes the first and last child to opposite edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Column({ gap, align, isFlexible, style, ...props }: ColumnProps): ReactNode {
  return (
    <View
      style={[
        gap && GAP_STYLES[gap],
        align && ALIGN_STYLES[align],
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isFlexible,
  isSpread,
  isWrapping,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        GAP_STYLES[gap],
        ALIGN_STYLES[align],
        isFlexible && styles.flexible,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = usePalette();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
