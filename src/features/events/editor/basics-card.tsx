import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { FormDateField, FormTextField } from '../../../components/form/form-fields';
import { addDays, type LocalDate } from '../../../domain/dates/local-date';
import { getEventDateRange } from '../../../domain/input/event-form';
import { applyRaceType } from '../../../domain/input/event-form-values';
import { RACE_TYPES, type RaceType } from '../../../domain/model/event';
import { RACE_PRESETS } from '../../../domain/plan/race-types';
import { formatCountdown } from '../../../domain/text/format-date';
import { MenuSheet } from '../../../ui/action-list';
import { Card } from '../../../ui/card';
import { SelectField } from '../../../ui/fields/select-field';
import { useSetSheet } from '../../../ui/sheet-host';
import { useEventForm } from './use-event-form';

const SUGGESTED_LEAD_DAYS = 28;

function describeRaceType(raceType: RaceType): string {
  const { defaults, ranges } = RACE_PRESETS[raceType];
  if (!defaults) return 'Set everything yourself';
  const { taperDays, reductionPct } = ranges;
  return `${taperDays.min}–${taperDays.max} day taper, ${reductionPct.min}–${reductionPct.max}% less`;
}

export function BasicsCard({ today }: { today: LocalDate }): ReactNode {
  const { control, getValues, updateValues } = useEventForm();
  const [raceType, eventDate, baselines] = useWatch({
    control,
    name: ['raceType', 'eventDate', 'baselines'],
  });
  const [isTypeChosen, setIsTypeChosen] = useState(false);
  // A new form defaults to `custom` with no baselines, and shows the placeholder until either changes.
  const shownType = isTypeChosen || baselines.length > 0 ? raceType : null;
  const setSheet = useSetSheet();

  function chooseRaceType(type: RaceType): void {
    setIsTypeChosen(true);
    updateValues(applyRaceType(getValues(), type));
  }

  function openSheet(): void {
    Keyboard.dismiss();
    const actions = RACE_TYPES.map((type) => ({
      label: RACE_PRESETS[type].label,
      detail: describeRaceType(type),
      isSelected: type === shownType,
      onPress: () => chooseRaceType(type),
    }));
    setSheet(<MenuSheet title="Race type" actions={actions} />);
  }

  return (
    <Card>
      <FormTextField
        name="name"
        label="Name"
        placeholder="Your race’s name"
        autoCapitalize="words"
      />
      <FormDateField
        name="eventDate"
        label="Date"
        hint={eventDate ? formatCountdown(eventDate, today) : undefined}
        range={getEventDateRange(today)}
        initialDate={addDays(today, SUGGESTED_LEAD_DAYS)}
      />
      <SelectField
        label="Race type"
        hint="Fills in a typical taper"
        icon="expand"
        placeholder="Choose your race"
        value={shownType && RACE_PRESETS[shownType].label}
        onPress={openSheet}
      />
    </Card>
  );
}
