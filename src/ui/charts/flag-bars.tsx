import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { applyOpacity } from '../theme/colors';
import { usePalette } from '../theme/palette-context';
import { useMeasuredWidth } from '../use-measured-width';
import { CARD_CHART_INSET, ChartFrame } from './chart-frame';
import { FLAG_WIDTH, FlagMark } from './chart-marks';

const EMPHASES = ['muted', 'faded', 'accent', 'current'] as const;

export interface FlagBar {
  value: number;
  emphasis: (typeof EMPHASES)[number];
}

interface FlagBarsProps {
  bars: readonly FlagBar[];
  height: number;
  summary: string;
  onSelect?: (index: number | null) => void;
}

const MAX_BAR_WIDTH = 12;
const MIN_BAR_HEIGHT = 3;

function drawRoundedBar(x: number, bottomY: number, width: number, height: number): string {
  const radius = Math.min(width, height) / 2;
  const drawCorner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x} ${bottomY - radius}v${-innerHeight}${drawCorner(1, -1)}h${innerWidth}${drawCorner(1, 1)}` +
    `v${innerHeight}${drawCorner(-1, 1)}h${-innerWidth}${drawCorner(-1, -1)}z`
  );
}

/** Bars that lead to a flag. All bars of one color are one path, which keeps a live preview cheap. */
export function FlagBars({ bars, height, summary, onSelect }: FlagBarsProps): ReactNode {
  const { colors } = usePalette();
  const { width, onLayout } = useMeasuredWidth(CARD_CHART_INSET);
  const flagX = width - FLAG_WIDTH;
  const slotWidth = (flagX - 2) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.68);
  const toHeight = scaleLinear(
    [0, Math.max(1, ...bars.map(({ value }) => value))],
    [MIN_BAR_HEIGHT, height],
  );
  const fills = {
    muted: colors.barMuted,
    faded: applyOpacity(colors.accent, 0.42),
    accent: colors.accent,
    current: colors.textPrimary,
  };
  const toIndex = (x: number): number =>
    Math.min(bars.length - 1, Math.max(0, Math.floor(x / slotWidth)));

  return (
    <ChartFrame
      summary={summary}
      width={width}
      height={height}
      onLayout={onLayout}
      onScrub={onSelect && ((x) => onSelect(x === null ? null : toIndex(x)))}
    >
      {EMPHASES.map((emphasis) => (
        <Path
          key={emphasis}
          fill={fills[emphasis]}
          d={bars
            .map((bar, index) =>
              bar.emphasis === emphasis
                ? drawRoundedBar(index * slotWidth, height, barWidth, toHeight(bar.value))
                : '',
            )
            .join('')}
        />
      ))}
      <FlagMark x={flagX} y={height - 1} />
    </ChartFrame>
  );
}
