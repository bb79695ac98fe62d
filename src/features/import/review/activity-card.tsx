import { memo, type ReactNode } from 'react';
import { KindBadge } from '../../../components/sport-icons';
import type { ActivityKind } from '../../../domain/model/sport';
import type { ImportReview } from '../../../stores/import-review';
import { CheckMark } from '../../../ui/fields/check-mark';
import { Column, Row } from '../../../ui/layout';
import { PressableCard } from '../../../ui/pressable-card';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/metrics';

interface ActivityCardProps {
  review: ImportReview;
  activityId: number;
  kind: ActivityKind;
  title: string;
  details: string;
  /** Empty for plain history. */
  outcome: string;
  isChecked: boolean;
  isPlanned: boolean;
}

/** Takes primitive values, so that ticking one activity does not render the others again. */
export const ActivityCard = memo(function ActivityCard({
  review,
  activityId,
  kind,
  title,
  details,
  outcome,
  isChecked,
  isPlanned,
}: ActivityCardProps): ReactNode {
  return (
    <PressableCard
      role="checkbox"
      label={[title, ...details.split('\n'), outcome].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => review.setSelected(activityId, !isChecked)}
      style={{ paddingVertical: SPACING.md, marginBottom: SPACING.sm }}
    >
      <Row gap="md">
        <KindBadge kind={kind} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{details}</Text>
          {outcome !== '' && (
            <Text variant="captionStrong" color={isPlanned ? 'success' : 'textSecondary'}>
              {outcome}
            </Text>
          )}
        </Column>
        {/* The key keeps a recycled row from playing the animation of a tap. */}
        <CheckMark key={activityId} isChecked={isChecked} />
      </Row>
    </PressableCard>
  );
});
