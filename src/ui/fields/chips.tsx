import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon } from '../icon';
import type { IconName } from '../icons';
import { Row } from '../layout';
import { Text } from '../text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';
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
  /** The surface that the chips sit on. */
  ground?: 'card' | 'background';
  /** Gives the chips equal widths that fill the row. */
  isFilling?: boolean;
}

const PILL_STYLE: ViewStyle = { paddingHorizontal: SPACING.lg, borderRadius: MIN_TARGET_SIZE / 2 };
const FILLING_STYLE: ViewStyle = { flex: 1, minWidth: 0, borderRadius: RADIUS.control };

export function Chips<Value>({
  label,
  options,
  selection,
  onPress,
  ground = 'card',
  isFilling = false,
}: ChipsProps<Value>): ReactNode {
  const { colors } = usePalette();
  const isMultiple = Array.isArray(selection);
  const restingColor = ground === 'card' ? colors.control : colors.surface;
  return (
    <Row
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      isWrapping={!isFilling}
      style={{ gap: 6 }}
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
            style={[
              isFilling ? FILLING_STYLE : PILL_STYLE,
              {
                flexDirection: 'row',
                alignItems: 'center',
                gap: 6,
                maxWidth: '100%',
                backgroundColor: isSelected ? colors.textPrimary : restingColor,
              },
            ]}
          >
            {option.icon && <Icon name={option.icon} color={color} size={18} />}
            <Text variant="bodyStrong" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
