import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../icon';
import { MOTION_DURATION_MS, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';

const SIZE = 28;

/** The indicator of a checkbox. It pulses when it becomes checked, unless motion is reduced. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = usePalette();
  const scale = useSharedValue(1);
  const wasCheckedRef = useRef(isChecked);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isChecked && !wasCheckedRef.current) {
      const timing = { duration: MOTION_DURATION_MS / 2 };
      scale.set(withSequence(withTiming(1.2, timing), withTiming(1, timing)));
    }
    wasCheckedRef.current = isChecked;
  }, [isChecked, scale]);

  return (
    <Animated.View style={animatedStyle}>
      <View
        style={{
          width: SIZE,
          height: SIZE,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: RADIUS.pill,
          borderWidth: 2,
          borderColor: isChecked ? colors.success : colors.outline,
          backgroundColor: isChecked ? colors.success : undefined,
        }}
      >
        {isChecked && <Icon name="check" color="onAccent" size={17} />}
      </View>
    </Animated.View>
  );
}
