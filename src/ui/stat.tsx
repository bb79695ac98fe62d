import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { RADIUS } from './theme/metrics';
import { usePalette } from './theme/palette-context';

export interface StatProps {
  label: string;
  value: string;
  caption?: string;
  labelColor?: ColorName;
}

export function Stat({ label, value, caption, labelColor }: StatProps): ReactNode {
  return (
    <Column accessible role="group" aria-label={[label, value, caption].filter(Boolean).join(' ')}>
      <Text variant="label" color={labelColor}>
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </Column>
  );
}

interface ProgressStatProps {
  label: string;
  completed: number;
  planned: number;
  formatValue: (value: number) => string;
}

export function ProgressStat({
  label,
  completed,
  planned,
  formatValue,
}: ProgressStatProps): ReactNode {
  const { colors } = usePalette();
  const value = formatValue(completed);
  const caption = planned === 0 ? 'unplanned' : `of ${formatValue(planned)}`;
  const fraction = planned === 0 ? 0 : Math.min(1, completed / planned);
  return (
    <Column gap="xs" accessible role="group" aria-label={`${label} ${value} ${caption}`}>
      <Row isSpread isWrapping>
        <Text>{label}</Text>
        <Text variant="bodyStrong">
          {value} <Text variant="caption">{caption}</Text>
        </Text>
      </Row>
      <View style={{ height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border }}>
        <View
          style={{
            height: 6,
            width: `${fraction * 100}%`,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.textPrimary,
          }}
        />
      </View>
    </Column>
  );
}

export function ChangeStat({
  label,
  before,
  after,
}: {
  label: string;
  before: string;
  after: string;
}): ReactNode {
  return (
    <Row
      isSpread
      isWrapping
      accessible
      role="group"
      aria-label={`${label} from ${before} to ${after}`}
      style={{ paddingVertical: 10 }}
    >
      <Text>{label}</Text>
      <Row align="baseline" style={{ flexShrink: 1 }}>
        <Text variant="caption">{before} →</Text>
        <Text variant="figure">{after}</Text>
      </Row>
    </Row>
  );
}
