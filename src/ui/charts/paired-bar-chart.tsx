import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { usePalette } from '../theme/palette-context';
import { useMeasuredWidth } from '../use-measured-width';
import { CARD_CHART_INSET, ChartFrame } from './chart-frame';
import { AXIS_HEIGHT, HorizontalAxis } from './chart-marks';

interface BarPair {
  label: string;
  /** Drawn as an outline. */
  target: number;
  /** Drawn filled. */
  actual: number;
}

interface PairedBarChartProps {
  pairs: readonly BarPair[];
  summary: string;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

const HEIGHT = 132;
const MAX_BAR_WIDTH = 28;
const LABEL_WIDTH = 56;

export function PairedBarChart({
  pairs,
  summary,
  selectedIndex,
  onSelect,
}: PairedBarChartProps): ReactNode {
  const { colors } = usePalette();
  const { width, onLayout } = useMeasuredWidth(CARD_CHART_INSET);
  const bottomY = HEIGHT - AXIS_HEIGHT;
  const slotWidth = width / pairs.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.33);
  const labelStride = Math.ceil(LABEL_WIDTH / slotWidth);
  const toX = (index: number): number => (index + 0.5) * slotWidth;
  const toHeight = scaleLinear(
    [0, Math.max(1, ...pairs.flatMap(({ target, actual }) => [target, actual]))],
    [1, bottomY - 2],
  );
  const toIndex = (x: number): number =>
    Math.min(pairs.length - 1, Math.max(0, Math.floor(x / slotWidth)));

  return (
    <ChartFrame
      summary={summary}
      width={width}
      height={HEIGHT}
      onLayout={onLayout}
      onScrub={(x) => onSelect(x === null ? null : toIndex(x))}
    >
      {pairs.map(({ target, actual }, index) => {
        const bar = {
          width: barWidth,
          rx: barWidth / 4,
          opacity: (selectedIndex ?? index) === index ? 1 : 0.35,
        };
        return (
          <Fragment key={index}>
            <Rect
              {...bar}
              transform={`translate(${toX(index) - barWidth - 1.5} ${bottomY - toHeight(target)})`}
              height={toHeight(target)}
              fill={colors.control}
              stroke={colors.outline}
            />
            <Rect
              {...bar}
              transform={`translate(${toX(index) + 1.5} ${bottomY - toHeight(actual)})`}
              height={toHeight(actual)}
              fill={colors.accent}
            />
          </Fragment>
        );
      })}
      <HorizontalAxis
        labels={pairs
          .map(({ label }, index) => ({ index, text: label }))
          .reverse()
          .filter((_, position) => position % labelStride === 0)}
        toX={toX}
        width={width}
        y={HEIGHT - 4}
      />
    </ChartFrame>
  );
}
