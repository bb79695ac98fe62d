import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { getWeekRange } from '../../domain/dates/week';
import { describeCompliance } from '../../domain/text/describe-compliance';
import { formatDuration, formatInteger, formatQuantity } from '../../domain/text/format-quantity';
import { useEventModel, useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ProgressStat } from '../../ui/stat';
import { useSetSheet } from '../../ui/sheet-host';
import { Text } from '../../ui/text';
import { UnloggedSheet } from '../plan';

export const WeekCard = observer(function WeekCard(): ReactNode {
  const model = useEventModel();
  const setSheet = useSetSheet();
  const { weekStart } = useStores().settings.current;
  const totals = model.computeTotals(getWeekRange(model.today, weekStart));
  const unloggedCount = model.event.isActive ? model.loggingStatus.unloggedSessions.length : 0;
  if (totals.plannedLoad === 0 && totals.completedLoad === 0 && unloggedCount === 0) return null;
  return (
    <Card title="This week" accessory={<Text variant="caption">{describeCompliance(totals)}</Text>}>
      <ProgressStat
        label="Time"
        completed={totals.completedMinutes}
        planned={totals.plannedMinutes}
        formatValue={formatDuration}
      />
      <ProgressStat
        label="Load"
        completed={totals.completedLoad}
        planned={totals.plannedLoad}
        formatValue={formatInteger}
      />
      {unloggedCount > 0 && (
        <Button
          isSmall
          label={`${formatQuantity(unloggedCount, 'session')} to log`}
          icon="checklist"
          variant="subtle"
          onPress={() => setSheet(<UnloggedSheet />)}
        />
      )}
    </Card>
  );
});
