import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICONS, type IconName } from './icons';
import { applyOpacity, type ColorName } from './theme/colors';
import { RADIUS } from './theme/metrics';
import { usePalette } from './theme/palette-context';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

const BADGE_SIZE = 38;

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** Decorative: the surrounding control or text carries the label. */
export const Icon = memo(function Icon({
  name,
  color = 'textPrimary',
  size = 22,
}: IconProps): ReactNode {
  const { colors } = usePalette();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

/** An icon on a tint of its own color. */
export const IconBadge = memo(function IconBadge({
  name,
  color = 'textSecondary',
}: Omit<IconProps, 'size'>): ReactNode {
  const { colors } = usePalette();
  const Glyph = ICONS[name];
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.14) }]}
    >
      <Glyph color={colors[color]} size={21} />
    </View>
  );
});
