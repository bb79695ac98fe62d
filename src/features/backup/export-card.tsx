import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useExports } from './use-exports';

export const ExportCard = observer(function ExportCard(): ReactNode {
  const { active } = useStores().events.groups;
  const { exportSessions, exportCheckIns, exportCalendar } = useExports();
  return (
    <Card isList title="Export">
      <ListRow
        label="Sessions as CSV"
        icon="exportFile"
        accessory={null}
        onPress={exportSessions}
      />
      <Divider />
      <ListRow
        label="Check-ins as CSV"
        icon="exportFile"
        accessory={null}
        onPress={exportCheckIns}
      />
      {active && (
        <>
          <Divider />
          <ListRow
            label="Plan as a calendar"
            detail={active.name}
            icon="calendar"
            accessory={null}
            onPress={() => exportCalendar(active.id)}
          />
        </>
      )}
    </Card>
  );
});
