import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormStepper } from '../../components/form/form-fields';
import { describeReadiness, ReadinessRing } from '../../components/readiness';
import { readAnswers, type CheckInFormValues } from '../../domain/input/check-in-form';
import { NUMBER_FIELDS, readField } from '../../domain/input/number-fields';
import type { CheckIn } from '../../domain/model/check-in';
import { computeReadiness, explainReadiness } from '../../domain/readiness/compute-readiness';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { useChangeAnnouncement } from '../../ui/use-change-announcement';
import { describeReadinessFactors } from './scale-labels';

interface ReadinessProps {
  priorCheckIns: readonly CheckIn[];
  /** True while a new check-in holds only its default answers. */
  isUnanswered: boolean;
}

function useLiveReadiness(priorCheckIns: readonly CheckIn[]): {
  values: CheckInFormValues;
  computed: number;
  shown: number;
} {
  const { control } = useFormContext<CheckInFormValues>();
  const values = useWatch({
    control,
    compute: (current: CheckInFormValues) => ({ ...current, note: '' }),
  });
  const computed = computeReadiness(readAnswers(values), priorCheckIns);
  return {
    values,
    computed,
    shown: readField(NUMBER_FIELDS.readiness, values.readinessOverride ?? '') ?? computed,
  };
}

/** Keeps the score in view beside Save while the questions scroll. */
export function LiveReadinessLine({
  priorCheckIns,
}: Pick<ReadinessProps, 'priorCheckIns'>): ReactNode {
  const { shown } = useLiveReadiness(priorCheckIns);
  useChangeAnnouncement(`Readiness ${shown}`);
  return (
    <Text variant="captionStrong" color="textSecondary" align="center">
      Readiness {shown} · {describeReadiness(shown).word}
    </Text>
  );
}

export function ReadinessSummary({ priorCheckIns, isUnanswered }: ReadinessProps): ReactNode {
  const { setValue } = useFormContext<CheckInFormValues>();
  const { values, computed, shown } = useLiveReadiness(priorCheckIns);
  const isCompact = useIsCompact();
  const isOverridden = values.readinessOverride !== null;
  const headline = values.isIll ? 'Rest while you’re ill' : describeReadiness(shown).headline;
  // Offsets the padding of the text button's touch target, which large text fills.
  const marginBottom = isCompact ? 0 : -SPACING.md;

  function toggleOverride(): void {
    setValue('readinessOverride', isOverridden ? null : NUMBER_FIELDS.readiness.format(computed), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Card>
      <Row gap="lg">
        <ReadinessRing
          readiness={shown}
          isMuted={values.isIll || isUnanswered}
          isLarge={!isCompact}
        />
        <Column isFlexible style={{ marginBottom }}>
          <Text variant="label">Readiness</Text>
          <Text variant="heading">{isUnanswered ? 'How do you feel?' : headline}</Text>
          {/* The reserved height keeps the questions from moving under the finger. */}
          <Text variant="caption" style={{ minHeight: 54, marginBottom }}>
            {isOverridden
              ? `Your own score. From your answers it would be ${computed}.`
              : describeReadinessFactors(explainReadiness(readAnswers(values), priorCheckIns))}
          </Text>
          <TextButton
            label={isOverridden ? 'Score it from my answers' : 'Set my own score'}
            onPress={toggleOverride}
          />
        </Column>
      </Row>
      {isOverridden && (
        <FormStepper name="readinessOverride" label="My score" field={NUMBER_FIELDS.readiness} />
      )}
    </Card>
  );
}
