import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { toLocalDate } from '../../domain/dates/local-date';
import { formatRelativeDate } from '../../domain/text/format-date';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useExports } from './use-exports';

export const BackupCard = observer(function BackupCard(): ReactNode {
  const { settings, clock } = useStores();
  const { exportBackup } = useExports();
  const { lastBackupAt } = settings.current;
  return (
    <Card isList title="Backup">
      <Text color="textSecondary" style={{ paddingVertical: SPACING.sm }}>
        Your data isn’t in your phone’s own backups. A backup file is the only copy off this phone,
        so save it somewhere safe.
      </Text>
      <ListRow
        label="Back up now"
        detail={
          lastBackupAt === null
            ? 'No backup yet'
            : `Last backup: ${formatRelativeDate(toLocalDate(new Date(lastBackupAt)), clock.today)}`
        }
        icon="backup"
        accessory={null}
        onPress={exportBackup}
      />
      <Divider />
      <ListRow
        label="Restore from a backup"
        icon="restore"
        onPress={() => router.navigate('/restore')}
      />
    </Card>
  );
});
