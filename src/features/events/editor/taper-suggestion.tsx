import { useState, type ReactNode } from 'react';
import { getFreshnessBand } from '../../../domain/fitness/freshness';
import {
  DEFAULT_TARGET_FRESHNESS,
  suggestTaper,
  type SuggestedTaper,
} from '../../../domain/forecast/suggest-taper';
import { NUMBER_FIELDS } from '../../../domain/input/number-fields';
import type { TargetFreshness } from '../../../domain/review/race-review';
import { formatSigned } from '../../../domain/text/format-quantity';
import { useStores } from '../../../stores/store-context';
import { TextButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/metrics';
import { useChangeAnnouncement } from '../../../ui/use-change-announcement';
import { useEventForm } from './use-event-form';
import { usePlanFields, type PlanSectionProps } from './use-plan-fields';

function explainSuggestion(
  { taperDays, reductionPct, freshness }: SuggestedTaper,
  target: TargetFreshness | null,
): string {
  const taper = `${taperDays} days at ${reductionPct}% less`;
  const estimate = `${formatSigned(freshness)} points`;
  if (getFreshnessBand(freshness) !== 'fresh') {
    return `No usual taper for this race gets you into the fresh band. The nearest is ${taper}, at an estimated ${estimate}.`;
  }
  const goal = target
    ? `the ${formatSigned(target.points)} of your best race, ${target.eventName}`
    : `the ideal ${formatSigned(DEFAULT_TARGET_FRESHNESS)}`;
  return `${taper} gives an estimated ${estimate} on race morning. No usual taper gets closer to ${goal}.`;
}

/** The taper card's heading, with its suggestion and the reason for it. */
export function TaperSuggestion({ context, schema }: PlanSectionProps): ReactNode {
  const { fitness } = useStores();
  const { updateValues } = useEventForm();
  const { fields } = usePlanFields(schema);
  // The explanation is shown only while the form still holds the values that it describes.
  const [explanation, setExplanation] = useState<{ text: string; fieldsKey: string } | null>(null);

  useChangeAnnouncement(explanation?.text ?? '');

  function applySuggestion(): void {
    if (!fields || context.isMostlyUnlogged) {
      const text = fields
        ? 'Log last week’s sessions first. Unlogged ones count as rest.'
        : 'Set the date and your usual training first, and fix any field with a warning.';
      setExplanation({ text, fieldsKey: JSON.stringify(fields) });
      return;
    }
    const target = fitness.targetFreshness;
    const suggestion = suggestTaper(fields, context, target?.points);
    const { taperDays, reductionPct } = suggestion;
    updateValues({
      taperDays: NUMBER_FIELDS.taperDays.format(taperDays),
      reductionPct: NUMBER_FIELDS.reductionPct.format(reductionPct),
    });
    setExplanation({
      text: explainSuggestion(suggestion, target),
      fieldsKey: JSON.stringify({ ...fields, taperDays, reductionPct }),
    });
  }

  return (
    <>
      <Row isSpread isWrapping style={{ marginVertical: -SPACING.md }}>
        <Text variant="label" role="heading">
          Taper
        </Text>
        <TextButton label="Suggest for me" haptic="selection" onPress={applySuggestion} />
      </Row>
      {explanation?.fieldsKey === JSON.stringify(fields) && (
        <Text variant="caption">{explanation.text}</Text>
      )}
    </>
  );
}
