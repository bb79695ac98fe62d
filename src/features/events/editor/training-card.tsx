import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { FormStepper } from '../../../components/form/form-fields';
import { KindBadge, toKindOptions } from '../../../components/sport-icons';
import { computeRecentTraining } from '../../../domain/import/recent-training';
import { toggleSport } from '../../../domain/input/event-form-values';
import { NUMBER_FIELDS } from '../../../domain/input/number-fields';
import { SPORTS, type Sport } from '../../../domain/model/sport';
import { formatQuantity } from '../../../domain/text/format-quantity';
import { KIND_LABELS } from '../../../domain/text/session-labels';
import { useStores } from '../../../stores/store-context';
import { Card } from '../../../ui/card';
import { Chips } from '../../../ui/fields/chips';
import { FieldError } from '../../../ui/fields/field-error';
import { CheckboxRow } from '../../../ui/fields/toggle-rows';
import { Column, Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useEventForm } from './use-event-form';

const SPORT_OPTIONS = toKindOptions(SPORTS);

/** Appears once the baselines hold values that the athlete did not enter, and then stays. */
function BaselineConfirmation(): ReactNode {
  const { control } = useEventForm();
  const { field, fieldState } = useController({ control, name: 'isBaselineConfirmed' });
  const [isVisible, setIsVisible] = useState(false);
  if (!field.value && !isVisible) setIsVisible(true);
  if (!isVisible) return null;
  return (
    <Column>
      <Divider />
      <CheckboxRow
        label="This is my usual week"
        detail="Change the times to what you really train, then confirm."
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

/** Offers the logged weekly average of each of `sports`, or of every sport while none is chosen. */
const RecentTrainingOffer = observer(function RecentTrainingOffer({
  sports,
}: {
  sports: readonly Sport[];
}): ReactNode {
  const { sessions, fitness, clock } = useStores();
  const { getValues, updateValues } = useEventForm();
  const { all } = sessions;
  const { today } = clock;
  const { firstDate } = fitness.log;
  const { weekCount, baselines } = useMemo(
    () => computeRecentTraining(all, firstDate ?? today, today),
    [all, firstDate, today],
  );
  const offers = baselines
    .filter(({ sport }) => sports.length === 0 || sports.includes(sport))
    .map(({ sport, weeklyMinutes }) => ({
      sport,
      weeklyMinutes: NUMBER_FIELDS.baselineMinutes.format(weeklyMinutes),
    }));
  if (offers.length === 0) return null;

  function applyOffers(): void {
    const addedSports = sports.length === 0 ? offers.map(({ sport }) => sport) : [];
    updateValues({
      baselines: addedSports.reduce(toggleSport, getValues('baselines')).map((baseline) => ({
        ...baseline,
        ...offers.find(({ sport }) => sport === baseline.sport),
      })),
    });
  }

  return (
    <ListRow
      label={`Use my last ${weekCount === 1 ? 'week' : formatQuantity(weekCount, 'week')}`}
      detail={offers
        .map(({ sport, weeklyMinutes }) => `${KIND_LABELS[sport]} ${weeklyMinutes}`)
        .map((text) => text.replaceAll(' ', '\u00a0'))
        .join(' · ')}
      icon="history"
      color="accent"
      haptic="selection"
      accessory={null}
      onPress={applyOffers}
    />
  );
});

export function TrainingCard(): ReactNode {
  const { control, getValues, updateValues } = useEventForm();
  const sports = useWatch({
    control,
    name: 'baselines',
    compute: (baselines) => baselines.map(({ sport }) => sport),
  });
  const { errors } = useFormState({ control, name: 'baselines' });
  return (
    <Card title="Usual training per week">
      <Chips
        columnCount={4}
        label="Sports"
        options={SPORT_OPTIONS}
        selection={sports}
        onPress={(sport) => updateValues({ baselines: toggleSport(getValues('baselines'), sport) })}
      />
      <FieldError message={errors.baselines?.message ?? errors.baselines?.root?.message} />
      {sports.map((sport, index) => (
        <FormStepper
          key={sport}
          name={`baselines.${index}.weeklyMinutes`}
          label={KIND_LABELS[sport]}
          accessibilityLabel={`${KIND_LABELS[sport]} per week`}
          leading={<KindBadge kind={sport} />}
          field={NUMBER_FIELDS.baselineMinutes}
        />
      ))}
      <RecentTrainingOffer sports={sports} />
      <Text variant="caption">
        The plan holds this volume and then tapers it. It doesn’t build you up to a distance.
      </Text>
      <BaselineConfirmation />
    </Card>
  );
}
