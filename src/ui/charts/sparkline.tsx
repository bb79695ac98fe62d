import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { usePalette } from '../theme/palette-context';
import { useMeasuredWidth } from '../use-measured-width';
import { CARD_CHART_INSET, ChartFrame } from './chart-frame';
import { getValueExtent, LineSeries } from './line-series';

const HEIGHT = 32;
const DOT_RADIUS = 3.5;

export function Sparkline({
  values,
  summary,
}: {
  values: readonly number[];
  summary: string;
}): ReactNode {
  const { colors } = usePalette();
  const { width, onLayout } = useMeasuredWidth(CARD_CHART_INSET);
  // A single value is drawn as a level line.
  const series = {
    values: values.length === 1 ? [...values, ...values] : values,
    color: 'info',
    style: 'thin',
  } as const;
  const toX = scaleLinear([0, series.values.length - 1], [1, width - DOT_RADIUS]);
  const toY = scaleLinear(getValueExtent([series]), [HEIGHT - DOT_RADIUS, DOT_RADIUS]);
  return (
    <ChartFrame summary={summary} width={width} height={HEIGHT} onLayout={onLayout}>
      <LineSeries {...series} toX={toX} toY={toY} baselineY={HEIGHT} />
      <Circle
        cx={width - DOT_RADIUS}
        cy={toY(values.at(-1) ?? 0)}
        r={DOT_RADIUS}
        fill={colors.info}
      />
    </ChartFrame>
  );
}
