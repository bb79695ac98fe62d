import type { ReactNode } from 'react';
import { FreshnessFigure } from '../../../components/freshness';
import { VolumeBars } from '../../../components/volume-bars';
import { addDays, type LocalDate } from '../../../domain/dates/local-date';
import { getWeekday } from '../../../domain/dates/week';
import { previewPlan, type PreviewContext } from '../../../domain/forecast/preview-plan';
import { sumBaselineMinutes, type EventPlanFields } from '../../../domain/model/event';
import { listMainSports, toPlanSettings } from '../../../domain/plan/plan-settings';
import { getTaperDayNumber, getTaperRange } from '../../../domain/plan/plan-window';
import { countEditedSessions } from '../../../domain/sessions/regenerate-sessions';
import { formatDateInContext, formatWeekday } from '../../../domain/text/format-date';
import { formatDuration, formatQuantity } from '../../../domain/text/format-quantity';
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

/** Lists what the picture assumes or leaves out. */
function listCaveats(
  fields: EventPlanFields,
  { stored, today, isMostlyUnlogged }: PreviewContext,
): string[] {
  const openerWeekday = getWeekday(addDays(fields.eventDate, -1));
  const blockedSports = listMainSports(toPlanSettings(fields)).filter((sport) =>
    fields.baselines.some(
      (baseline) => baseline.sport === sport && baseline.blockedWeekdays.includes(openerWeekday),
    ),
  );
  const editedCount = countEditedSessions(stored?.sessions ?? [], fields.eventDate, today);
  return [
    ...blockedSports.map(
      (sport) => `No ${sport} opener, as ${formatWeekday(openerWeekday)} is ruled out for it.`,
    ),
    ...(editedCount > 0
      ? [`Shown without the ${formatQuantity(editedCount, 'upcoming session')} that you changed.`]
      : []),
    ...(isMostlyUnlogged ? ['Log last week’s sessions to see the estimate.'] : []),
  ];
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
        <FreshnessFigure
          label="Race-day estimate"
          value={context.isMostlyUnlogged ? null : preview.raceFreshness}
        />
      </Row>
      <VolumeBars days={preview.dailyVolumes} height={76} isInteractive />
      {listCaveats(fields, context).map((caveat) => (
        <Text key={caveat} variant="caption">
          {caveat}
        </Text>
      ))}
    </InverseCard>
  );
}
