import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { SPACING } from '../theme/metrics';

/** The horizontal space around a chart in a full-width card. */
export const CARD_CHART_INSET = 4 * SPACING.lg;

const SELECTION_TIMEOUT_MS = 2500;

interface ChartFrameProps extends PropsWithChildren {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Receives the finger's x, then null shortly after the finger lifts. */
  onScrub?: (x: number | null) => void;
}

function useScrubGesture(onScrub: ChartFrameProps['onScrub']): ReturnType<typeof Gesture.Race> {
  // A new object for each release, so that a second tap restarts the timeout.
  const [release, setRelease] = useState<{ x: number } | null>(null);
  const clearSelection = useEffectEvent(() => onScrub?.(null));

  useEffect(() => {
    if (!release) return;
    const timer = setTimeout(clearSelection, SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [release]);

  function selectPosition({ x }: { x: number }): void {
    setRelease(null);
    onScrub?.(x);
  }

  function releasePosition({ x }: { x: number }): void {
    setRelease({ x });
    onScrub?.(x);
  }

  // A vertical drag fails the pan, which leaves it to the surrounding scroll view.
  return Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-scrub')
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-10, 10])
      .onUpdate(selectPosition)
      .onEnd(releasePosition),
    Gesture.Tap().runOnJS(true).maxDistance(8).onEnd(releasePosition),
  );
}

function ScrubArea({
  onScrub,
  children,
}: PropsWithChildren<Pick<ChartFrameProps, 'onScrub'>>): ReactNode {
  return (
    <GestureDetector gesture={useScrubGesture(onScrub)} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

export function ChartFrame({
  summary,
  width,
  height,
  onLayout,
  onScrub,
  children,
}: ChartFrameProps): ReactNode {
  const chart = (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height} style={{ position: 'absolute', pointerEvents: 'none' }}>
        {children}
      </Svg>
    </View>
  );
  return onScrub ? <ScrubArea onScrub={onScrub}>{chart}</ScrubArea> : chart;
}
