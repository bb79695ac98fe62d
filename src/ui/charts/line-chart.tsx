import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Rect } from 'react-native-svg';
import type { Tone } from '../theme/colors';
import { usePalette } from '../theme/palette-context';
import { useMeasuredWidth } from '../use-measured-width';
import { CARD_CHART_INSET, ChartFrame } from './chart-frame';
import {
  AXIS_HEIGHT,
  AXIS_WIDTH,
  ChartLabel,
  FLAG_WIDTH,
  FlagMark,
  HorizontalAxis,
  type AxisLabel,
} from './chart-marks';
import { getValueExtent, LineSeries, type Series } from './line-series';

export interface Band {
  from: number;
  to: number;
  label: string;
  tone: Tone;
}

interface LineChartProps {
  summary: string;
  height: number;
  pointCount: number;
  series: readonly Series[];
  xLabels: readonly AxisLabel[];
  formatTick: (value: number) => string;
  /** Values that the vertical axis always spans. */
  includedValues?: readonly number[];
  /** Replace the grid lines; their limits become the ticks. */
  bands?: readonly Band[];
  /** Marked while nothing is selected. */
  restingIndex?: number;
  flag?: { index: number; value: number };
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

const TOP_MARGIN = 8;
const MIN_LABELLED_BAND_HEIGHT = 16;
const MIN_TICK_GAP = 13;
const MIN_LEADING_SHARE = 0.55;

/** Compresses the part after `restingIndex` when it would take most of the width. */
function createHorizontalScale(
  lastIndex: number,
  restingIndex: number | undefined,
  rightX: number,
): ScaleLinear<number, number> {
  const leftX = AXIS_WIDTH + 4;
  if (restingIndex === undefined || restingIndex / lastIndex >= MIN_LEADING_SHARE) {
    return scaleLinear([0, lastIndex], [leftX, rightX]).clamp(true);
  }
  return scaleLinear(
    [0, restingIndex, lastIndex],
    [leftX, leftX + (rightX - leftX) * MIN_LEADING_SHARE, rightX],
  ).clamp(true);
}

export function LineChart(props: LineChartProps): ReactNode {
  const { summary, height, pointCount, series, bands, flag, selectedIndex, onSelect } = props;
  const { colors, tones } = usePalette();
  const { width, onLayout } = useMeasuredWidth(CARD_CHART_INSET);
  const bottomY = height - AXIS_HEIGHT;
  const toX = createHorizontalScale(
    pointCount - 1,
    props.restingIndex,
    width - (flag ? FLAG_WIDTH + 2 : 6),
  );
  const [minValue, maxValue] = getValueExtent(series, props.includedValues);
  const padding = (maxValue - minValue) * 0.08 || 1;
  const toY = scaleLinear([minValue - padding, maxValue + padding], [bottomY, TOP_MARGIN]).clamp(
    true,
  );
  const ticks = (
    bands?.map(({ from }) => from).filter(Number.isFinite) ?? toY.ticks(3).filter(Number.isInteger)
  ).filter(
    (tick, index, all) =>
      index === 0 || Math.abs(toY(tick) - toY(all[index - 1] ?? tick)) >= MIN_TICK_GAP,
  );
  const markedIndex = selectedIndex ?? props.restingIndex;

  return (
    <ChartFrame
      summary={summary}
      width={width}
      height={height}
      onLayout={onLayout}
      onScrub={(x) => onSelect(x === null ? null : Math.round(toX.invert(x)))}
    >
      {bands?.map(({ from, to, label, tone }) => (
        <Fragment key={label}>
          <Rect
            transform={`translate(${AXIS_WIDTH} ${toY(to)})`}
            width={width - AXIS_WIDTH}
            height={toY(from) - toY(to)}
            fill={tones[tone].fill}
            opacity={tone === 'info' ? 0.35 : 1}
          />
          {toY(from) - toY(to) >= MIN_LABELLED_BAND_HEIGHT && (
            <ChartLabel
              x={AXIS_WIDTH + 6}
              y={to > 10 ? toY(to) + 13 : toY(from) - 5}
              anchor="start"
              color={tones[tone].text}
            >
              {label}
            </ChartLabel>
          )}
        </Fragment>
      ))}
      {ticks.map((tick) => (
        <Fragment key={tick}>
          {!bands && (
            <Line x1={AXIS_WIDTH} x2={width} y1={toY(tick)} y2={toY(tick)} stroke={colors.border} />
          )}
          <ChartLabel x={AXIS_WIDTH - 6} y={toY(tick) + 4} anchor="end">
            {props.formatTick(tick)}
          </ChartLabel>
        </Fragment>
      ))}
      <HorizontalAxis labels={props.xLabels} toX={toX} width={width} y={height - 4} />
      {markedIndex !== undefined && (
        <Line
          x1={toX(markedIndex)}
          x2={toX(markedIndex)}
          y1={TOP_MARGIN}
          y2={bottomY}
          stroke={colors.outline}
        />
      )}
      {series.map((entry, position) => (
        <LineSeries key={position} {...entry} toX={toX} toY={toY} baselineY={bottomY} />
      ))}
      {markedIndex !== undefined &&
        series.map(({ values, color }, position) => {
          const value = values[markedIndex] ?? null;
          return (
            value !== null && (
              <Circle
                key={position}
                cx={toX(markedIndex)}
                cy={toY(value)}
                r={5}
                fill={colors[color]}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            )
          );
        })}
      {flag && <FlagMark x={toX(flag.index)} y={Math.max(toY(flag.value), 19)} />}
    </ChartFrame>
  );
}
