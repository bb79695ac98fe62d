import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { isPending, type Session } from '../../domain/model/session';
import { formatDate, formatDateInContext } from '../../domain/text/format-date';
import type { EventModel } from '../../stores/event-model';
import { useEventModel } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { DaySessions } from '../plan';

function describeDay(
  { phase, event, today }: EventModel,
  sessions: readonly Session[],
): string | null {
  if (phase === 'before')
    return `Your plan starts ${formatDateInContext(event.planStartDate, today)}. Until then, train as usual.`;
  if (sessions[0]?.kind === 'recovery')
    return 'Rest is part of the plan. This is when the training sinks in.';
  return null;
}

export const TodayCard = observer(function TodayCard(): ReactNode {
  const model = useEventModel();
  const { today, event, phase } = model;
  const sessions = model.listDaySessions(today);
  const isAllDone =
    sessions.some(({ status }) => status === 'completed') && !sessions.some(isPending);
  const description = describeDay(model, sessions);
  return (
    <Card
      isList
      title={`Today · ${formatDate(today)}`}
      accessory={isAllDone && <Tag label="All done" tone="success" />}
    >
      {(phase !== 'before' || sessions.length > 0) && <DaySessions date={today} hasOutlines />}
      {description !== null && (
        <Text color="textSecondary" style={{ paddingTop: SPACING.sm, paddingBottom: SPACING.md }}>
          {description}
        </Text>
      )}
      <Divider />
      <ListRow
        label={phase === 'race' ? 'Log the race' : 'Log other training'}
        icon="add"
        accessory={null}
        color="textSecondary"
        onPress={() =>
          router.navigate({
            pathname: '/session',
            params: { eventId: event.id, date: today, mode: 'log' },
          })
        }
      />
    </Card>
  );
});
