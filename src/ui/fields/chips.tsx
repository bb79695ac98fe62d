import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon } from '../icon';
import type { IconName } from '../icons';
import { Row } from '../layout';
import { Text } from '../text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';
import { useIsCompact } from '../theme/use-is-compact';
import { Touchable } from '../touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
}

interface ChipsProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  /** An array allows several selected values. */
  selection: NoInfer<Value> | readonly NoInfer<Value>[] | null;
  onPress: (value: Value) => void;
  /** The fill of an unselected chip: `control` on a card, `surface` on the background. */
  fill?: 'control' | 'surface';
  /** Lays the chips out as equal tiles. Words fall back to wrapping pills when space is short. */
  columnCount?: number;
}

const PILL_STYLE: ViewStyle = {
  flexDirection: 'row',
  gap: 6,
  maxWidth: '100%',
  paddingHorizontal: SPACING.lg,
  borderRadius: MIN_TARGET_SIZE / 2,
};

const COMPACT_PILL_STYLE: ViewStyle = { ...PILL_STYLE, paddingHorizontal: SPACING.md };

function getTileStyle(columnCount: number): ViewStyle {
  // The basis is too wide for one more tile to fit, and growing takes up the remainder.
  const flexBasis = `${100 / (columnCount + 1) + 0.5}%` as const;
  return {
    flexBasis,
    flexGrow: 1,
    minWidth: 0,
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  };
}

export function Chips<Value>({
  label,
  options,
  selection,
  onPress,
  fill = 'control',
  columnCount,
}: ChipsProps<Value>): ReactNode {
  const { colors } = usePalette();
  const isCompact = useIsCompact();
  const hasWords = options.some((option) => option.label.length > 1);
  const isTiled = columnCount !== undefined && !(isCompact && hasWords);
  const pillStyle = isCompact ? COMPACT_PILL_STYLE : PILL_STYLE;
  const shapeStyle = isTiled ? getTileStyle(columnCount) : pillStyle;
  const isMultiple = Array.isArray(selection);

  return (
    <Row
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      isWrapping
      align="stretch"
      style={{ gap: isTiled && columnCount > 5 ? 2 : 6 }}
    >
      {options.map((option) => {
        const isSelected = isMultiple
          ? selection.includes(option.value)
          : selection === option.value;
        const color = isSelected ? 'background' : 'textPrimary';
        return (
          <Touchable
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onPress(option.value)}
            style={{
              ...shapeStyle,
              alignItems: 'center',
              backgroundColor: isSelected ? colors.textPrimary : colors[fill],
            }}
          >
            {option.icon && <Icon name={option.icon} color={color} size={isTiled ? 22 : 18} />}
            <Text variant={isTiled && hasWords ? 'captionStrong' : 'bodyStrong'} color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
