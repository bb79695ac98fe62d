import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { describeEffort } from '../../../components/session-row';
import { KindBadge } from '../../../components/sport-icons';
import { isDuplicate, type ImportActivity } from '../../../domain/import/import-activity';
import { toImportedSession } from '../../../domain/import/import-changes';
import { isSelected, type ImportPlan } from '../../../domain/import/plan-import';
import { formatRelativeDate } from '../../../domain/text/format-date';
import { capitalizeText } from '../../../domain/text/format-quantity';
import { getSessionTitle, KIND_LABELS } from '../../../domain/text/session-labels';
import type { ImportReview } from '../../../stores/import-review';
import { useStores } from '../../../stores/store-context';
import { Card } from '../../../ui/card';
import { CheckMark } from '../../../ui/fields/check-mark';
import { Column, Row } from '../../../ui/layout';
import { PressableCard } from '../../../ui/pressable-card';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/metrics';
import type { LeftOutEntry } from './review-lists';

function getSportLabel({ kind, sourceSport }: ImportActivity): string {
  if (kind !== null && kind !== 'other') return KIND_LABELS[kind];
  if (sourceSport !== null) return capitalizeText(sourceSport.replaceAll('_', ' '));
  return kind === null ? 'Activity' : KIND_LABELS[kind];
}

function describeOutcome(activity: ImportActivity, plan: ImportPlan, isChecked: boolean): string {
  const plannedSession = plan.plannedSessions.get(activity);
  const { originalActivity, originalSession } = activity;
  if (plannedSession) return `Completes your ${getSessionTitle(plannedSession).toLowerCase()}`;
  if (isChecked) return isDuplicate(activity) ? 'Counts as a separate session' : '';
  if (originalActivity) return `Also in ${originalActivity.fileName}`;
  if (plan.enrichedSessions.has(activity)) return 'Already logged. Adds the recorded details';
  if (originalSession) return originalSession.importBatchId ? 'Already imported' : 'Already logged';
  return '';
}

interface ActivityRowProps {
  activity: ImportActivity;
  review: ImportReview;
}

export const ActivityRow = observer(function ActivityRow({
  activity,
  review,
}: ActivityRowProps): ReactNode {
  const { settings, clock } = useStores();
  const { today } = clock;
  const isChecked = isSelected(activity, review.selection);
  const plannedSession = review.plan.plannedSessions.get(activity);
  const previewContext = { today, now: '', createId: (): string => '' };
  const session = toImportedSession(activity, plannedSession, review.defaultRpe, previewContext);
  const title = `${getSportLabel(activity)} · ${formatRelativeDate(activity.date, today)}`;
  const detail = describeEffort(session, settings.current.distanceUnit);
  const outcome = describeOutcome(activity, review.plan, isChecked);
  return (
    <PressableCard
      role="checkbox"
      label={[title, detail, outcome].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => review.setSelected(activity.id, !isChecked)}
      style={{ paddingVertical: SPACING.md, marginBottom: SPACING.sm }}
    >
      <Row gap="md">
        <KindBadge kind={session.kind} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{detail}</Text>
          {outcome !== '' && (
            <Text variant="captionStrong" color={plannedSession ? 'success' : 'textSecondary'}>
              {outcome}
            </Text>
          )}
        </Column>
        {/* The key keeps a recycled row from playing the animation of a tap. */}
        <CheckMark key={activity.id} isChecked={isChecked} />
      </Row>
    </PressableCard>
  );
});

export function LeftOutRow({ entry }: { entry: LeftOutEntry }): ReactNode {
  const { fileName, rowNumber, reason } = entry;
  return (
    <Column style={{ paddingBottom: SPACING.sm }}>
      <Card>
        <Column>
          <Text variant="bodyStrong" numberOfLines={2}>
            {rowNumber === null ? fileName : `Row ${rowNumber} of ${fileName}`}
          </Text>
          <Text variant="caption">{reason}</Text>
        </Column>
      </Card>
    </Column>
  );
}
