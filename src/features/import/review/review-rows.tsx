import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { resolveRpe } from '../../../domain/import/estimate-rpe';
import {
  getSourceSportLabel,
  isDuplicate,
  type ImportActivity,
} from '../../../domain/import/import-activity';
import { isSelected, type ImportPlan } from '../../../domain/import/plan-import';
import { formatDistance, getDisplayUnit } from '../../../domain/text/distance';
import { formatRelativeDate } from '../../../domain/text/format-date';
import { formatDuration } from '../../../domain/text/format-quantity';
import { formatRpe, getSessionTitle, KIND_LABELS } from '../../../domain/text/session-labels';
import type { ImportReview } from '../../../stores/import-review';
import { useStores } from '../../../stores/store-context';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/metrics';
import { ActivityCard } from './activity-card';
import type { LeftOutEntry } from './review-lists';

function getSportLabel(activity: ImportActivity): string {
  const { kind } = activity;
  if (kind !== null && kind !== 'other') return KIND_LABELS[kind];
  return getSourceSportLabel(activity) ?? (kind === null ? 'Activity' : KIND_LABELS[kind]);
}

function describeOutcome(activity: ImportActivity, plan: ImportPlan, isChecked: boolean): string {
  const plannedSession = plan.plannedSessions.get(activity);
  const { originalActivity, originalSession } = activity;
  if (plannedSession) return `Completes your ${getSessionTitle(plannedSession).toLowerCase()}`;
  if (isChecked) return isDuplicate(activity) ? 'Counts as a separate session' : '';
  if (originalActivity) return `Also in ${originalActivity.fileName}`;
  if (plan.enrichedSessions.has(activity)) return 'Already logged, adds details';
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
  const { minutes, distanceMeters } = activity;
  const kind = activity.kind ?? 'other';
  const isChecked = isSelected(activity, review.selection);
  const plannedSession = review.plan.plannedSessions.get(activity);
  const { rpe, source } = resolveRpe(activity, plannedSession, review.defaultRpe);
  const unit = getDisplayUnit(kind, settings.current.distanceUnit);
  const title = `${getSportLabel(activity)} · ${formatRelativeDate(activity.date, clock.today)}`;
  const details = [
    formatDuration(minutes) + (distanceMeters ? ` · ${formatDistance(distanceMeters, unit)}` : ''),
    ...(isDuplicate(activity) && !isChecked
      ? []
      : [formatRpe(rpe) + (source === 'file' ? '' : ' (estimated)')]),
  ];
  return (
    <ActivityCard
      review={review}
      activityId={activity.id}
      kind={kind}
      title={title}
      details={details.join('\n')}
      outcome={describeOutcome(activity, review.plan, isChecked)}
      isChecked={isChecked}
      isPlanned={plannedSession !== undefined}
    />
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
