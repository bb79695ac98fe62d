import { useState, type ReactNode } from 'react';
import { describeEffort } from '../../components/session-row';
import { SheetSubmit } from '../../components/sheet-submit';
import type { SessionStatus } from '../../domain/model/session';
import { compareSessions } from '../../domain/sessions/session-state';
import { formatRelativeDate } from '../../domain/text/format-date';
import { formatQuantity } from '../../domain/text/format-quantity';
import { getSessionTitle } from '../../domain/text/session-labels';
import { useEventModel, useStores } from '../../stores/store-context';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { CheckboxRow } from '../../ui/fields/toggle-rows';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function UnloggedSheet(): ReactNode {
  const model = useEventModel();
  const { sessions, settings } = useStores();
  const [unloggedSessions] = useState(() =>
    [...model.loggingStatus.unloggedSessions].sort(compareSessions),
  );
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const doneCount = unloggedSessions.length - skippedIds.length;
  const statuses = new Map(
    unloggedSessions.map(({ id }): [string, SessionStatus] => [
      id,
      skippedIds.includes(id) ? 'skipped' : 'completed',
    ]),
  );

  return (
    <Sheet
      title="Log past sessions"
      footer={
        <SheetSubmit
          label={
            skippedIds.length === 0
              ? `Log ${formatQuantity(doneCount, 'session')}`
              : `Log ${doneCount} done, ${skippedIds.length} skipped`
          }
          successMessage={`${formatQuantity(unloggedSessions.length, 'session')} logged`}
          write={() => sessions.logSessions(model.event.id, statuses)}
        />
      }
    >
      <Row isSpread isWrapping style={{ rowGap: 0 }}>
        <Text variant="caption">Untick any that you skipped.</Text>
        <TextButton
          label={doneCount > 0 ? 'Untick all' : 'Tick all'}
          onPress={() => setSkippedIds(doneCount > 0 ? [...statuses.keys()] : [])}
        />
      </Row>
      <Card isList>
        {unloggedSessions.map((session) => (
          <CheckboxRow
            key={session.id}
            label={`${getSessionTitle(session)} · ${formatRelativeDate(session.date, model.today)}`}
            detail={describeEffort(session, settings.current.distanceUnit)}
            value={!skippedIds.includes(session.id)}
            onChange={(isDone) =>
              setSkippedIds(
                isDone ? skippedIds.filter((id) => id !== session.id) : [...skippedIds, session.id],
              )
            }
          />
        ))}
      </Card>
    </Sheet>
  );
}
