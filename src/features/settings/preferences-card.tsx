import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWrite } from '../../components/use-write';
import type { Settings } from '../../domain/model/settings';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Field } from '../../ui/fields/field';
import { SegmentedControl } from '../../ui/fields/segmented-control';
import { Text } from '../../ui/text';

type PreferenceName = 'distanceUnit' | 'weekStart' | 'theme' | 'freshnessScale';

const PREFERENCES: {
  [Name in PreferenceName]: { name: Name; label: string; labels: Record<Settings[Name], string> };
}[PreferenceName][] = [
  { name: 'distanceUnit', label: 'Units', labels: { km: 'Kilometres', mi: 'Miles' } },
  { name: 'weekStart', label: 'Week starts on', labels: { mon: 'Monday', sun: 'Sunday' } },
  { name: 'theme', label: 'Theme', labels: { system: 'System', light: 'Light', dark: 'Dark' } },
  {
    name: 'freshnessScale',
    label: 'Freshness scale',
    labels: { points: 'Points', raw: 'Raw load' },
  },
];

export const PreferencesCard = observer(function PreferencesCard(): ReactNode {
  const { settings } = useStores();
  const { runWrite } = useWrite();
  return (
    <Card>
      {PREFERENCES.map(({ name, label, labels }) => (
        <Field key={name} label={label}>
          <SegmentedControl<string>
            label={label}
            options={Object.entries<string>(labels).map(([value, optionLabel]) => ({
              value,
              label: optionLabel,
            }))}
            value={settings.current[name]}
            onChange={(value) => runWrite(() => settings.updateSettings({ [name]: value }))}
          />
        </Field>
      ))}
      <Text variant="caption">
        The freshness labels are made for points. Raw load is minutes times effort, and swings about
        five times as far. Advice always uses points.
      </Text>
    </Card>
  );
});
