import type { ReactNode } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { SPACING } from './theme/metrics';
import { usePalette } from './theme/palette-context';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexAlignType;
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
      style={[{ gap: gap && SPACING[gap], alignItems: align }, isFlexible && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isSpread,
  isWrapping,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        {
          flexDirection: 'row',
          justifyContent: isSpread ? 'space-between' : undefined,
          flexWrap: isWrapping ? 'wrap' : undefined,
        },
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
