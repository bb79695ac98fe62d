import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { toLocalDate } from '../../domain/dates/local-date';
import type { TableName } from '../../domain/model/change-set';
import { formatDate } from '../../domain/text/format-date';
import { formatInteger } from '../../domain/text/format-quantity';
import type { Backup } from '../../formats/backup/backup-file';
import { useStores } from '../../stores/store-context';
import { Card, InverseCard } from '../../ui/card';
import { Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ChangeStat } from '../../ui/stat';
import { Text } from '../../ui/text';

type TableReader = (name: TableName) => readonly object[];

const COUNTS: Record<string, (readTable: TableReader) => number> = {
  Events: (readTable) => readTable('events').length,
  'Completed sessions': (readTable) =>
    readTable('sessions').filter((row) => 'status' in row && row.status === 'completed').length,
  'Check-ins': (readTable) => readTable('checkIns').length,
  Notes: (readTable) => readTable('recoveryNotes').length,
};

export const RestorePreview = observer(function RestorePreview({
  backup,
}: {
  backup: Backup;
}): ReactNode {
  const { tables } = useStores().data;
  return (
    <>
      <InverseCard>
        <Column gap="xs">
          <Text variant="label">Backup made on</Text>
          <Text variant="title">{formatDate(toLocalDate(new Date(backup.createdAt)), 'full')}</Text>
        </Column>
      </InverseCard>
      <Card isList title="Now → after restoring">
        {Object.entries(COUNTS).map(([label, countRecords], index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <ChangeStat
              label={label}
              before={formatInteger(countRecords((name) => tables[name].all))}
              after={formatInteger(countRecords((name) => backup.tables[name]))}
            />
          </Fragment>
        ))}
      </Card>
      <Notice
        icon="warning"
        color="danger"
        title="This replaces everything"
        message="Your events, sessions, check-ins, notes and settings on this phone are swapped for those in the backup. It can’t be undone."
      />
    </>
  );
});
