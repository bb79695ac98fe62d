import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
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

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});

/** Pulses once when mounted, unless motion is reduced. */
function PulsingView({ style, ...props }: ViewProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const timing = { duration: MOTION_DURATION_MS / 2 };
    scale.set(withSequence(withTiming(1.2, timing), withTiming(1, timing)));
  }, [scale]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

/** The indicator of a checkbox. It pulses when it becomes checked. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = usePalette();
  const [wasEverUnchecked, setWasEverUnchecked] = useState(!isChecked);
  if (!isChecked && !wasEverUnchecked) setWasEverUnchecked(true);
  // An animated view is slow to mount, so a list's marks go without one until they are tapped.
  const Circle = isChecked && wasEverUnchecked ? PulsingView : View;
  return (
    <Circle
      style={[
        styles.circle,
        isChecked
          ? { borderColor: colors.success, backgroundColor: colors.success }
          : { borderColor: colors.outline },
      ]}
    >
      {isChecked && <Icon name="check" color="onAccent" size={17} />}
    </Circle>
  );
}
