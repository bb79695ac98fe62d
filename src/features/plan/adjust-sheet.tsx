import { useState, type ReactNode } from 'react';
import { NumberStepper } from '../../components/form/number-stepper';
import { SheetSubmit } from '../../components/sheet-submit';
import { isInRange, type DateRange } from '../../domain/dates/local-date';
import { previewAdjustment } from '../../domain/forecast/preview-adjustment';
import { NUMBER_FIELDS, readField } from '../../domain/input/number-fields';
import { sumPlannedLoad, sumPlannedMinutes } from '../../domain/load/session-load';
import type { Sport } from '../../domain/model/sport';
import { getTaperRange } from '../../domain/plan/plan-window';
import {
  getAdjustmentRange,
  isAdjustable,
  type AdjustmentScope,
} from '../../domain/sessions/adjust-workload';
import { formatDateRange } from '../../domain/text/format-date';
import {
  formatDuration,
  formatInteger,
  formatQuantity,
  formatSigned,
} from '../../domain/text/format-quantity';
import { KIND_LABELS } from '../../domain/text/session-labels';
import { useEventModel, useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Chips } from '../../ui/fields/chips';
import { SegmentedControl } from '../../ui/fields/segmented-control';
import { Slider } from '../../ui/fields/slider';
import { Column, Divider, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { ChangeStat } from '../../ui/stat';
import { Text } from '../../ui/text';

const PERCENT_FIELD = NUMBER_FIELDS.adjustmentPct;

interface PercentControlProps {
  text: string;
  caption: string;
  onChange: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

function PercentControl({
  text,
  caption,
  onChange,
  onFocusChange,
}: PercentControlProps): ReactNode {
  const { min, max, step, format, errorMessage } = PERCENT_FIELD;
  const value = readField(PERCENT_FIELD, text);
  return (
    <Column>
      <NumberStepper
        isProminent
        label="Change"
        field={PERCENT_FIELD}
        value={text}
        error={value === null ? errorMessage : undefined}
        onChange={onChange}
        onFocusChange={onFocusChange}
      />
      <Text variant="caption" align="center">
        {caption}
      </Text>
      <Slider
        label="Change in workload"
        min={min}
        max={max}
        step={step}
        value={value ?? 0}
        valueText={text}
        onChange={(percent) => onChange(format(percent))}
      />
      <Row isSpread aria-hidden>
        <Text variant="caption">{format(min)}</Text>
        <Text variant="caption">{format(max)}</Text>
      </Row>
    </Column>
  );
}

export function AdjustSheet({ week }: { week: DateRange }): ReactNode {
  const model = useEventModel();
  const { sessions } = useStores();
  // Read once, so that the preview does not compound while the sheet closes after Apply.
  const [{ event, today, eventSessions, pendingSessions, raceFreshness }] = useState(() => ({
    event: model.event,
    today: model.today,
    eventSessions: model.sessions,
    pendingSessions: model.pendingSessions,
    raceFreshness: model.raceFreshness,
  }));
  const [scope, setScope] = useState<AdjustmentScope>('week');
  const [isTyping, setIsTyping] = useState(false);
  const [sport, setSport] = useState<Sport | null>(null);
  const [percentText, setPercentText] = useState(PERCENT_FIELD.format(PERCENT_FIELD.startValue));

  const adjustment = {
    range: getAdjustmentRange(scope, week, event, today),
    sport,
    changePct: readField(PERCENT_FIELD, percentText) ?? 0,
  };
  const before = eventSessions.filter((session) => isAdjustable(session, adjustment));
  const after = previewAdjustment(before, adjustment);
  const adjustedFreshness = model
    .computeForecast(previewAdjustment(pendingSessions, adjustment))
    .at(-1)?.freshness;
  const scopeOptions: { value: AdjustmentScope; label: string }[] = [
    { value: 'week', label: isInRange(today, week) ? 'This week' : formatDateRange(week) },
    { value: 'restOfTaper', label: 'Rest of the taper' },
  ];
  if (today < getTaperRange(event).startDate)
    scopeOptions.push({ value: 'taperOnly', label: 'Taper days only' });

  return (
    <Sheet
      title="Adjust workload"
      isTyping={isTyping}
      footer={
        <SheetSubmit
          label="Apply"
          successMessage={`${formatQuantity(before.length, 'session')} adjusted`}
          isDisabled={before.length === 0 || adjustment.changePct === 0}
          write={() => sessions.adjustWorkload(event.id, adjustment)}
        />
      }
    >
      <SegmentedControl
        label="Days to adjust"
        options={scopeOptions}
        value={scope}
        onChange={setScope}
      />
      {before.length > 0 && (
        <PercentControl
          text={percentText}
          caption={`${formatQuantity(before.length, 'session')} · ${formatDateRange(adjustment.range)}`}
          onChange={setPercentText}
          onFocusChange={setIsTyping}
        />
      )}
      {event.sports.length > 1 && (
        <Chips
          label="Sport"
          fill="surface"
          options={[null, ...event.sports].map((value) => ({
            value,
            label: value ? KIND_LABELS[value] : 'All sports',
          }))}
          selection={sport}
          onPress={setSport}
        />
      )}
      {before.length === 0 ? (
        <Notice
          icon="info"
          title="Nothing to adjust"
          message="Only upcoming sessions that you haven’t done can change. Try other days or another sport."
        />
      ) : (
        <Card isList>
          <ChangeStat
            label="Time"
            before={formatDuration(sumPlannedMinutes(before))}
            after={formatDuration(sumPlannedMinutes(after))}
          />
          <Divider />
          <ChangeStat
            label="Load"
            before={formatInteger(sumPlannedLoad(before))}
            after={formatInteger(sumPlannedLoad(after))}
          />
          {raceFreshness !== null && adjustedFreshness !== undefined && (
            <>
              <Divider />
              <ChangeStat
                label="Race-day estimate"
                before={formatSigned(raceFreshness)}
                after={formatSigned(adjustedFreshness)}
              />
            </>
          )}
        </Card>
      )}
    </Sheet>
  );
}
