import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OutlineStep } from '../domain/plan/workout-outline';
import { formatDuration } from '../domain/text/format-quantity';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { RADIUS } from '../ui/theme/metrics';
import { usePalette } from '../ui/theme/palette-context';

export function WorkoutSteps({ steps }: { steps: readonly OutlineStep[] }): ReactNode {
  const { colors } = usePalette();
  const mainIndex = steps.length === 1 ? 0 : 1;
  return (
    <Column gap="sm">
      {steps.map(({ title, detail, minutes }, index) => (
        <Row key={title} gap="md" align="stretch">
          <View
            style={{
              width: 4,
              borderRadius: RADIUS.pill,
              backgroundColor: index === mainIndex ? colors.accent : colors.border,
            }}
          />
          <Column isFlexible>
            <Row isSpread isWrapping align="baseline" style={{ rowGap: 0 }}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption">{formatDuration(minutes)}</Text>
            </Row>
            <Text variant="caption">{detail}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
