import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from './theme/metrics';

interface SwipePagerProps extends PropsWithChildren {
  hasPrevious: boolean;
  hasNext: boolean;
  onPageChange: (direction: 1 | -1) => void;
}

const PAGE_CHANGE_DISTANCE = 64;
const VELOCITY_WEIGHT = 0.15;
const EDGE_RESISTANCE = 0.2;

/** Drags the current page with the finger, then slides the next one in. One page is mounted. */
export function SwipePager({
  hasPrevious,
  hasNext,
  onPageChange,
  children,
}: SwipePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId('page-swipe')
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      const hasPage = translationX < 0 ? hasNext : hasPrevious;
      offset.set(translationX * (hasPage ? 1 : EDGE_RESISTANCE));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_WEIGHT;
      const direction = distance < 0 ? 1 : -1;
      const hasPage = direction === 1 ? hasNext : hasPrevious;
      if (!isCompleted || !hasPage || Math.abs(distance) < PAGE_CHANGE_DISTANCE) {
        offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
        return;
      }
      scheduleOnRN(onPageChange, direction);
      offset.set(
        withSequence(
          withTiming(-direction * width, { duration: MOTION_DURATION_MS / 2 }),
          withTiming(direction * width, { duration: 0 }),
          withTiming(0, { duration: MOTION_DURATION_MS }),
        ),
      );
    });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
