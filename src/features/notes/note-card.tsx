import type { ReactNode } from 'react';
import { IconBadge } from '../../ui/icon';
import type { IconName } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { PressableCard } from '../../ui/pressable-card';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';

interface NoteCardProps {
  icon: IconName;
  color: ColorName;
  heading: string;
  text: string;
  onPress: () => void;
}

const MAX_LINE_COUNT = 6;

export function NoteCard({ icon, color, heading, text, onPress }: NoteCardProps): ReactNode {
  return (
    <PressableCard
      label={`${heading}: ${text}`}
      onPress={onPress}
      style={{ marginBottom: SPACING.md }}
    >
      <Row gap="md" align="flex-start">
        <IconBadge name={icon} color={color} />
        <Column isFlexible style={{ gap: 2 }}>
          <Text variant="label">{heading}</Text>
          <Text numberOfLines={MAX_LINE_COUNT}>{text}</Text>
        </Column>
      </Row>
    </PressableCard>
  );
}
