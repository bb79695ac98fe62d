import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { listWeekdays, type Weekday } from '../../../domain/dates/week';
import type { BaselineFormValues } from '../../../domain/input/event-form';
import type { TaperShape } from '../../../domain/model/event';
import type { Sport } from '../../../domain/model/sport';
import { formatWeekday } from '../../../domain/text/format-date';
import { useStores } from '../../../stores/store-context';
import { Card } from '../../../ui/card';
import { Chips, type ChipOption } from '../../../ui/fields/chips';
import { Field } from '../../../ui/fields/field';
import { FieldError } from '../../../ui/fields/field-error';
import { SegmentedControl } from '../../../ui/fields/segmented-control';
import { Icon } from '../../../ui/icon';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SPACING } from '../../../ui/theme/metrics';
import { useEventForm } from './use-event-form';
import { usePlanFields, type PlanSectionProps } from './use-plan-fields';

const SHAPE_OPTIONS: { value: TaperShape; label: string; hint: string }[] = [
  { value: 'linear', label: 'Linear', hint: 'A little less each day' },
  { value: 'exponential', label: 'Exponential', hint: 'Fast: most of the cut comes early' },
  { value: 'step', label: 'Step', hint: 'The whole cut from day one' },
];

const SPORT_VERBS: Record<Sport, string> = {
  swim: 'swim',
  bike: 'ride',
  run: 'run',
  strength: 'lift',
};

interface WeekdayFieldProps {
  label: string;
  hint?: string;
  selection: Weekday | null | Weekday[];
  onPress: (weekday: Weekday) => void;
}

function WeekdayField({ label, hint, selection, onPress }: WeekdayFieldProps): ReactNode {
  const { weekStart } = useStores().settings.current;
  const options: ChipOption<Weekday>[] = listWeekdays(weekStart).map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, 'weekday'),
    accessibilityLabel: `${label}: ${formatWeekday(weekday)}`,
  }));
  return (
    <Field label={label} hint={hint}>
      {/* The negative margin makes room for seven 48-point targets in one row. */}
      <Column style={{ marginHorizontal: -SPACING.sm }}>
        <Chips
          columnCount={7}
          label={label}
          options={options}
          selection={selection}
          onPress={onPress}
        />
      </Column>
    </Field>
  );
}

function SportDays({
  baseline,
  onChange,
}: {
  baseline: BaselineFormValues;
  onChange: (baseline: BaselineFormValues) => void;
}): ReactNode {
  const { sport, longWeekday, blockedWeekdays } = baseline;

  function toggleBlockedWeekday(weekday: Weekday): void {
    const otherWeekdays = blockedWeekdays.filter((other) => other !== weekday);
    onChange({
      ...baseline,
      blockedWeekdays: blockedWeekdays.includes(weekday)
        ? otherWeekdays
        : [...otherWeekdays, weekday].sort(),
    });
  }

  return (
    <>
      <Divider />
      {sport !== 'strength' && (
        <WeekdayField
          label={`Long ${SPORT_VERBS[sport]} day`}
          hint={longWeekday === null ? 'The weekend, unless you choose' : undefined}
          selection={longWeekday}
          onPress={(weekday) =>
            onChange({ ...baseline, longWeekday: weekday === longWeekday ? null : weekday })
          }
        />
      )}
      <WeekdayField
        label={`Days you can’t ${SPORT_VERBS[sport]}`}
        selection={blockedWeekdays}
        onPress={toggleBlockedWeekday}
      />
    </>
  );
}

function ShapeFields(): ReactNode {
  const { control, updateValues } = useEventForm();
  const [taperShape, recoveryWeekday, baselines] = useWatch({
    control,
    name: ['taperShape', 'recoveryWeekday', 'baselines'],
  });
  return (
    <Column gap="lg" style={{ paddingVertical: SPACING.md }}>
      <Field
        label="Taper shape"
        hint={SHAPE_OPTIONS.find(({ value }) => value === taperShape)?.hint}
      >
        <SegmentedControl
          label="Taper shape"
          options={SHAPE_OPTIONS}
          value={taperShape}
          onChange={(value) => updateValues({ taperShape: value })}
        />
      </Field>
      <WeekdayField
        label="Recovery day"
        selection={recoveryWeekday}
        onPress={(weekday) => updateValues({ recoveryWeekday: weekday })}
      />
      {baselines.map((baseline) => (
        <SportDays
          key={baseline.sport}
          baseline={baseline}
          onChange={(changed) =>
            updateValues({
              baselines: baselines.map((other) =>
                other.sport === changed.sport ? changed : other,
              ),
            })
          }
        />
      ))}
    </Column>
  );
}

export function ConflictMessage({ schema }: Pick<PlanSectionProps, 'schema'>): ReactNode {
  return <FieldError message={usePlanFields(schema).conflictMessage} />;
}

export function ShapeCard(): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isList>
      <ListRow
        label="Shape the plan"
        detail="Taper shape, recovery day, long days, days you can’t train"
        aria-expanded={isExpanded}
        accessory={
          <Icon name={isExpanded ? 'collapse' : 'expand'} color="textSecondary" size={20} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <ShapeFields />}
    </Card>
  );
}
