import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { usePalette } from '../theme/palette-context';

export interface Series {
  /** One value per index of the chart. Null is a gap. */
  values: readonly (number | null)[];
  color: ColorName;
  style?: 'solid' | 'thin' | 'dashed' | 'area' | 'dotted';
}

interface LineSeriesProps extends Series {
  toX: (index: number) => number;
  toY: (value: number) => number;
  baselineY: number;
}

const PATH_DIGITS = 1;

export function LineSeries({
  values,
  color,
  style = 'solid',
  toX,
  toY,
  baselineY,
}: LineSeriesProps): ReactNode {
  const stroke = usePalette().colors[color];
  const isDefined = (value: number | null): boolean => value !== null;
  const getX = (_: number | null, index: number): number => toX(index);
  const getY = (value: number | null): number => toY(value ?? 0);
  const linePath =
    line(getX, getY).defined(isDefined).curve(curveMonotoneX).digits(PATH_DIGITS)(values) ?? '';
  return (
    <>
      {style === 'area' && (
        <Path
          d={
            area(getX, baselineY, getY)
              .defined(isDefined)
              .curve(curveMonotoneX)
              .digits(PATH_DIGITS)(values) ?? ''
          }
          fill={stroke}
          opacity={0.12}
        />
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={stroke}
        strokeWidth={style === 'thin' ? 1.5 : 2.2}
        strokeDasharray={style === 'dashed' ? '3 5' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {style === 'dotted' && (
        <Path
          // A near-zero segment with round caps draws a dot, so a value between two gaps shows.
          d={values
            .map((value, index) => (value === null ? '' : `M${toX(index)} ${toY(value)}h0.01`))
            .join('')}
          stroke={stroke}
          strokeWidth={values.length > 45 ? 3.5 : 5.5}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

/** A short sample of a series' line, for a legend. */
export function LineSwatch(props: Omit<Series, 'values'>): ReactNode {
  return (
    <Svg width={28} height={8}>
      <LineSeries
        {...props}
        values={[0, 0]}
        toX={(index) => 2 + 24 * index}
        toY={() => 4}
        baselineY={8}
      />
    </Svg>
  );
}

export function getValueExtent(
  series: readonly Series[],
  includedValues: readonly number[] = [],
): [number, number] {
  const values = [
    ...series.flatMap((entry) => entry.values.filter((value) => value !== null)),
    ...includedValues,
  ];
  return values.length === 0 ? [0, 1] : [Math.min(...values), Math.max(...values)];
}
