import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from '../list-row';
import { MOTION_DURATION_MS, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';
import { CheckMark } from './check-mark';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors, isDark } = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View
      style={{
        width: THUMB_SIZE + THUMB_TRAVEL + 6,
        padding: 3,
        borderRadius: RADIUS.pill,
        backgroundColor: isOn ? colors.accent : colors.outline,
      }}
    >
      <Animated.View
        style={[
          {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: RADIUS.pill,
            backgroundColor: isDark ? colors.textPrimary : colors.surface,
          },
          thumbStyle,
        ]}
      />
    </View>
  );
}

/** The whole row is the target. */
export function SwitchRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      haptic="selection"
      accessory={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

export function CheckboxRow({ value, onChange, ...row }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={value}
      haptic="selection"
      accessory={<CheckMark isChecked={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
