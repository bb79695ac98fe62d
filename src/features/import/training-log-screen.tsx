import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { DateStamp } from '../../components/date-stamp';
import { BackHeader } from '../../components/navigation';
import { SessionRow } from '../../components/session-row';
import type { Session } from '../../domain/model/session';
import { compareSessions } from '../../domain/sessions/session-state';
import { formatDate } from '../../domain/text/format-date';
import { useStores } from '../../stores/store-context';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen, ScrollScreen, useContentPadding } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/metrics';

interface LogRowProps {
  session: Session;
  /** The date of the row above, or empty for the first row. */
  previousDate: string;
}

const LogRow = observer(function LogRow({ session, previousDate }: LogRowProps): ReactNode {
  const { distanceUnit } = useStores().settings.current;
  const { id, date, kind, description } = session;
  return (
    <Column gap="md" style={{ paddingBottom: SPACING.sm }}>
      {!previousDate.startsWith(date.slice(0, 7)) && (
        <Text variant="label" role="heading" style={{ paddingTop: SPACING.sm }}>
          {formatDate(date, 'monthYear')}
        </Text>
      )}
      <Row gap="xs" style={{ marginLeft: -SPACING.sm }}>
        <Column style={{ width: MIN_TARGET_SIZE }}>
          {date !== previousDate && <DateStamp date={date} heading="weekday" />}
        </Column>
        <Column isFlexible>
          <Card isList>
            <SessionRow
              session={session}
              state="completed"
              distanceUnit={distanceUnit}
              outline={kind === 'other' ? (description?.split('\n')[0]?.slice(0, 60) ?? '') : ''}
              onPress={() => router.navigate({ pathname: '/session', params: { sessionId: id } })}
            />
          </Card>
        </Column>
      </Row>
    </Column>
  );
});

export const TrainingLogScreen = observer(function TrainingLogScreen(): ReactNode {
  const { sessions, clock } = useStores();
  const padding = useContentPadding();
  const { all } = sessions;
  const newestFirst = useMemo(
    () =>
      all
        .filter(({ status }) => status === 'completed')
        .sort(compareSessions)
        .reverse(),
    [all],
  );
  const logSession = (): void =>
    router.navigate({ pathname: '/session', params: { date: clock.today } });
  const header = (
    <BackHeader
      title="Training log"
      trailing={
        <IconButton icon="add" label="Log a session" variant="primary" onPress={logSession} />
      }
    />
  );

  if (newestFirst.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<IconIllustration name="history" />}
          title="Nothing logged yet"
          message="Every session that you complete or import appears here, and counts towards your fitness."
        >
          <Button
            label="Import training"
            icon="importFile"
            onPress={() => router.navigate('/import')}
          />
          <Button label="Log one by hand" variant="surface" onPress={logSession} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <List
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <LogRow session={item} previousDate={newestFirst[index - 1]?.date ?? ''} />
        )}
        contentContainerStyle={padding}
      />
    </Screen>
  );
});
