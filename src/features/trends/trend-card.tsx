import type { PropsWithChildren, ReactNode } from 'react';
import { formatQuantity } from '../../domain/text/format-quantity';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { usePalette } from '../../ui/theme/palette-context';

export const MIN_DATA_POINTS = 3;

interface TrendCardProps extends PropsWithChildren {
  figures: ReactNode;
  explanation: string;
  dataPointCount: number;
  /** Names a data point, in the singular and the plural. */
  dataPointNames: readonly [string, string];
}

/** Shows its chart, `children`, only once the range holds enough data points. */
export function TrendCard({
  figures,
  explanation,
  dataPointCount,
  dataPointNames: [singular, plural],
  children,
}: TrendCardProps): ReactNode {
  const { colors } = usePalette();
  const missingCount = MIN_DATA_POINTS - dataPointCount;
  return (
    <Card>
      <Row isSpread isWrapping align="flex-start">
        {figures}
      </Row>
      {missingCount > 0 ? (
        <Column
          style={{
            padding: SPACING.xl,
            borderRadius: RADIUS.control,
            backgroundColor: colors.control,
          }}
        >
          <Text variant="bodyStrong" align="center">
            Not enough data yet
          </Text>
          <Text variant="caption" align="center">
            {formatQuantity(missingCount, `more ${singular}`, `more ${plural}`)} needed
          </Text>
        </Column>
      ) : (
        children
      )}
      <Text variant="caption">{explanation}</Text>
    </Card>
  );
}
