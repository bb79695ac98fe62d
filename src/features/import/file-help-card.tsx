import { Fragment, useState, type ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';

const STEPS_BY_SOURCE = {
  'Garmin Connect': [
    'Open the Garmin Connect website, rather than the app.',
    'For many activities, go to All Activities, scroll back as far as you want, and choose Export CSV.',
    'For one, open it and export the original file from its gear menu. There’s no need to unzip it.',
  ],
  Strava: [
    'On the Strava website, go to Settings, then My Account, and request your archive.',
    'Unzip the download that Strava emails you, and choose activities.csv.',
    'For one activity, open it on the website and choose Export Original.',
  ],
  TrainingPeaks: [
    'On the TrainingPeaks website, go to Settings, then Export Data.',
    'Pick your dates under Workout Summary, and export.',
  ],
  'intervals.icu': [
    'Open your activity calendar.',
    'Download all activities as CSV from its menu.',
  ],
  'Another watch or app': [
    'In Polar, Suunto, Coros, Wahoo or Zwift, open an activity and look for Export or Share.',
    'Save it to this phone as FIT if you can, or else as TCX or GPX.',
  ],
  'A spreadsheet': [
    'Give it a Date and a Duration column. Sport, RPE and Distance are optional.',
    'Put one session in each row, and save it as CSV UTF-8.',
  ],
};

function StepList({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.lg }}>
      {steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <Text variant="bodyStrong" color="accent" style={{ flexShrink: 0, minWidth: SPACING.md }}>
            {index + 1}
          </Text>
          <Text color="textSecondary">{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function FileHelpCard(): ReactNode {
  const [openSource, setOpenSource] = useState<string | null>(null);
  return (
    <Card isList title="How to get your files">
      {Object.entries(STEPS_BY_SOURCE).map(([source, steps], index) => {
        const isOpen = source === openSource;
        return (
          <Fragment key={source}>
            {index > 0 && <Divider />}
            <ListRow
              label={source}
              aria-expanded={isOpen}
              accessory={
                <Icon name={isOpen ? 'collapse' : 'expand'} color="textSecondary" size={18} />
              }
              onPress={() => setOpenSource(isOpen ? null : source)}
            />
            {isOpen && <StepList steps={steps} />}
          </Fragment>
        );
      })}
    </Card>
  );
}
