import type { ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';
import { usePalette } from '../theme/palette-context';
import { FONT_FAMILIES } from '../theme/typography';

export const FLAG_WIDTH = 14;
export const AXIS_HEIGHT = 22;
export const AXIS_WIDTH = 32;

/** The foot of the pole is at (`x`, `y`). */
export function FlagMark({ x, y }: { x: number; y: number }): ReactNode {
  const { colors } = usePalette();
  return (
    <Path
      d={`M${x} ${y}v-17h12v9h-12`}
      fill="none"
      stroke={colors.accent}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface ChartLabelProps {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color?: string;
  children: string;
}

export function ChartLabel({ x, y, anchor, color, children }: ChartLabelProps): ReactNode {
  const { colors } = usePalette();
  return (
    <SvgText
      transform={`translate(${x} ${y})`}
      textAnchor={anchor}
      fontFamily={FONT_FAMILIES.semibold}
      fontSize={11}
      fill={color ?? colors.textSecondary}
    >
      {children}
    </SvgText>
  );
}

export interface AxisLabel {
  index: number;
  text: string;
}

const CHARACTER_WIDTH = 6.6;
const LABEL_GAP = 10;

interface HorizontalAxisProps {
  /** In order of priority: a label that would collide with an earlier one is left out. */
  labels: readonly AxisLabel[];
  toX: (index: number) => number;
  width: number;
  y: number;
}

export function HorizontalAxis({ labels, toX, width, y }: HorizontalAxisProps): ReactNode {
  const placedLabels: (AxisLabel & { x: number; halfWidth: number })[] = [];
  for (const label of labels) {
    const halfWidth = (label.text.length * CHARACTER_WIDTH) / 2;
    const x = Math.min(width - halfWidth, Math.max(halfWidth, toX(label.index)));
    const isClear = placedLabels.every(
      (other) => Math.abs(other.x - x) >= other.halfWidth + halfWidth + LABEL_GAP,
    );
    if (isClear) placedLabels.push({ ...label, x, halfWidth });
  }
  return placedLabels.map(({ x, text }, position) => (
    <ChartLabel key={position} x={x} y={y} anchor="middle">
      {text}
    </ChartLabel>
  ));
}
