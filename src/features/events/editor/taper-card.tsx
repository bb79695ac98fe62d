import type { ReactNode } from 'react';
import { FormStepper } from '../../../components/form/form-fields';
import { countDaysBetween } from '../../../domain/dates/local-date';
import { hasPlanStarted } from '../../../domain/events/resolve-event';
import { NUMBER_FIELDS } from '../../../domain/input/number-fields';
import { getBuildStartDate } from '../../../domain/plan/plan-window';
import { formatQuantity } from '../../../domain/text/format-quantity';
import { Card } from '../../../ui/card';
import { SwitchRow } from '../../../ui/fields/toggle-rows';
import { TaperSuggestion } from './taper-suggestion';
import { useEventForm } from './use-event-form';
import { usePlanFields, type PlanSectionProps } from './use-plan-fields';

function BaseDaysSwitch({ context, schema }: PlanSectionProps): ReactNode {
  const { updateValues } = useEventForm();
  const { fields } = usePlanFields(schema);
  const { stored, today, isRestart } = context;
  if (!fields || (stored && !isRestart && hasPlanStarted(stored, fields.eventDate, today)))
    return null;
  const baseDayCount = countDaysBetween(today, getBuildStartDate(fields));
  if (baseDayCount <= 0) return null;
  return (
    <SwitchRow
      label="Start today"
      detail={`Also plan the ${formatQuantity(baseDayCount, 'day')} before the ${fields.buildWeeks > 0 ? 'build' : 'taper'}`}
      value={fields.shouldIncludeBaseDays}
      onChange={(shouldIncludeBaseDays) => updateValues({ shouldIncludeBaseDays })}
    />
  );
}

export function TaperCard(props: PlanSectionProps): ReactNode {
  return (
    <Card>
      <TaperSuggestion {...props} />
      <FormStepper
        name="taperDays"
        label="Length"
        accessibilityLabel="Taper length"
        field={NUMBER_FIELDS.taperDays}
      />
      <FormStepper name="reductionPct" label="Reduction" field={NUMBER_FIELDS.reductionPct} />
      <FormStepper name="buildWeeks" label="Build weeks" field={NUMBER_FIELDS.buildWeeks} />
      <BaseDaysSwitch {...props} />
    </Card>
  );
}
