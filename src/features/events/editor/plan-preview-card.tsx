import type { ReactNode } from 'react';
import { FreshnessFigure } from '../../../components/freshness';
import { VolumeBars } from '../../../components/volume-bars';
import type { LocalDate } from '../../../domain/dates/local-date';
import { previewPlan } from '../../../domain/forecast/preview-plan';
import { sumBaselineMinutes, type EventPlanFields } from '../../../domain/model/event';
import { getTaperDayNumber, getTaperRange } from '../../../domain/plan/plan-window';
import { formatDateInContext } from '../../../domain/text/format-date';
import { formatDuration } from '../../../domain/text/format-quantity';
import { useStores } from '../../../stores/store-context';
import { InverseCard } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { usePlanFields, type PlanSectionProps } from './use-plan-fields';

function describeTaperStart(fields: EventPlanFields, today: LocalDate): string {
  if (fields.eventDate === today) return 'The race is today';
  const dayNumber = getTaperDayNumber(fields, today);
  if (dayNumber >= 1) return `Today is day ${dayNumber} of ${fields.taperDays}`;
  return `Taper starts ${formatDateInContext(getTaperRange(fields).startDate, today)}`;
}

export function PlanPreviewCard({ context, schema }: PlanSectionProps): ReactNode {
  const { freshnessScale } = useStores().settings.current;
  const { fields, conflictMessage } = usePlanFields(schema);
  if (!fields) {
    return (
      <InverseCard>
        <Text variant="label">Your plan</Text>
        <Text color="textSecondary">
          {conflictMessage
            ? 'Your training days don’t fit yet. Change them under Shape the plan.'
            : 'Your plan appears here once the date, your training and the taper are set.'}
        </Text>
      </InverseCard>
    );
  }

  const preview = previewPlan(fields, context, freshnessScale);
  const weeklyMinutes = sumBaselineMinutes(fields);
  return (
    <InverseCard>
      <Row isSpread isWrapping align="flex-start">
        <Column style={{ gap: 2, flexShrink: 1 }}>
          <Text variant="label">Your plan</Text>
          <Text variant="bodyStrong">
            {formatDuration(weeklyMinutes)} a week →{' '}
            {formatDuration((weeklyMinutes * (100 - fields.reductionPct)) / 100)}
          </Text>
          <Text variant="caption">{describeTaperStart(fields, context.today)}</Text>
        </Column>
        <FreshnessFigure label="Race-day estimate" value={preview.raceFreshness} />
      </Row>
      <VolumeBars days={preview.dailyVolumes} height={76} isInteractive />
    </InverseCard>
  );
}
