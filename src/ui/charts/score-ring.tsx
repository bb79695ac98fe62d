import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../text';
import type { ColorName } from '../theme/colors';
import { usePalette } from '../theme/palette-context';

interface ScoreRingProps {
  /** 0 to 100, or null when there is no score. */
  score: number | null;
  color: ColorName;
  isLarge?: boolean;
}

export function ScoreRing({ score, color, isLarge = false }: ScoreRingProps): ReactNode {
  const { colors } = usePalette();
  const size = isLarge ? 84 : 60;
  const strokeWidth = isLarge ? 7 : 6;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: 'none',
    strokeWidth,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Svg
        width={size}
        height={size}
        style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}
      >
        <Circle {...circle} stroke={colors.border} />
        {score !== null && score > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${(circumference * score) / 100} ${circumference}`}
          />
        )}
      </Svg>
      <Text variant={isLarge ? 'title' : 'figure'}>{score ?? '—'}</Text>
    </View>
  );
}
