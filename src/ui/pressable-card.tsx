import type { ReactNode } from 'react';
import { RADIUS, SPACING } from './theme/metrics';
import { usePalette } from './theme/palette-context';
import { Touchable, type TouchableProps } from './touchable';

export function PressableCard({ style, ...props }: TouchableProps): ReactNode {
  const { colors } = usePalette();
  return (
    <Touchable
      style={[
        {
          padding: SPACING.lg,
          gap: SPACING.sm,
          borderRadius: RADIUS.card,
          backgroundColor: colors.surface,
        },
        style,
      ]}
      {...props}
    />
  );
}
