import { scaleLinear } from 'd3-scale';
import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useDependencies } from '../../dependencies';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';
import { useMeasuredWidth } from '../use-measured-width';

interface SliderProps {
  label: string;
  min: number;
  max: number;
  step: number;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 28;
const TRACK_STYLE = {
  position: 'absolute',
  height: 6,
  borderRadius: RADIUS.pill,
  pointerEvents: 'none',
} as const;

/** Fills from zero to the value. The system sliders fill from their minimum and take no label. */
export function Slider({
  label,
  min,
  max,
  step,
  value,
  valueText,
  onChange,
}: SliderProps): ReactNode {
  const { colors } = usePalette();
  const { triggerHaptic } = useDependencies();
  const { width, onLayout } = useMeasuredWidth(2 * SPACING.lg);
  const originXRef = useRef(0);
  const toX = scaleLinear([min, max], [THUMB_SIZE / 2, width - THUMB_SIZE / 2]).clamp(true);

  function changeValue(nextValue: number): void {
    if (nextValue === value || nextValue < min || nextValue > max) return;
    triggerHaptic('selection');
    onChange(nextValue);
  }

  // Uses pageX: Android measures locationX against whichever view the finger has drifted onto.
  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    changeValue(Math.round(toX.invert(nativeEvent.pageX - originXRef.current) / step) * step);
  }

  /** Returning true stops a native ancestor from intercepting the touch on Android. */
  function handleGrant(event: GestureResponderEvent): boolean {
    originXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
    return true;
  }

  return (
    <View
      accessible
      // iOS gives role="slider" no trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(value + (nativeEvent.actionName === 'increment' ? step : -step))
      }
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      style={{ height: MIN_TARGET_SIZE, justifyContent: 'center' }}
    >
      <View style={{ ...TRACK_STYLE, width, backgroundColor: colors.border }} />
      <View
        style={{
          ...TRACK_STYLE,
          left: Math.min(toX(0), toX(value)),
          width: Math.abs(toX(value) - toX(0)),
          backgroundColor: colors.accent,
        }}
      />
      <View
        style={{
          ...TRACK_STYLE,
          left: toX(value) - THUMB_SIZE / 2,
          width: THUMB_SIZE,
          height: THUMB_SIZE,
          borderWidth: 3,
          borderColor: colors.accent,
          backgroundColor: colors.surface,
        }}
      />
    </View>
  );
}
