import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { FlagBars, type FlagBar } from '../../ui/charts/flag-bars';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const WEEK_PROFILE = [70, 0, 62, 56, 52, 36, 100];
const ILLUSTRATION_BARS = [1, 1, 0.8, 0.45].flatMap((scale) =>
  WEEK_PROFILE.map((value): FlagBar => ({
    value: value * scale,
    emphasis: scale === 1 ? 'muted' : 'accent',
  })),
);

export function NoEvents(): ReactNode {
  return (
    <>
      <EmptyState
        illustration={
          <FlagBars
            bars={ILLUSTRATION_BARS}
            height={104}
            summary="Training days that shrink towards a race flag"
          />
        }
        title="No events yet"
        message="Add your next race and get a day-by-day taper that gets you there fresh."
      >
        <Button label="Create event" icon="add" onPress={() => router.navigate('/event-editor')} />
        <Button
          label="Import past training"
          variant="plain"
          isSmall
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
      <Row style={{ justifyContent: 'center' }}>
        <Icon name="lock" color="textSecondary" size={16} />
        <Text variant="caption">No account. Everything stays on this phone.</Text>
      </Row>
    </>
  );
}
