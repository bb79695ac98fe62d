import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader } from '../../components/navigation';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BackupCard, ExportCard } from '../backup';
import { PreferencesCard } from './preferences-card';

export function SettingsScreen(): ReactNode {
  return (
    <ScrollScreen header={<BackHeader title="Settings" />}>
      <PreferencesCard />
      <Card isList title="Your records">
        <ListRow
          label="Import training"
          detail="From a watch, app or spreadsheet"
          icon="importFile"
          onPress={() => router.navigate('/import')}
        />
        <Divider />
        <ListRow
          label="Training log"
          icon="history"
          onPress={() => router.navigate('/training-log')}
        />
        <Divider />
        <ListRow
          label="Check-in history"
          icon="checkIn"
          onPress={() => router.navigate('/check-in-history')}
        />
        <Divider />
        <ListRow label="All notes" icon="notes" onPress={() => router.navigate('/all-notes')} />
      </Card>
      <BackupCard />
      <ExportCard />
      <Card isList>
        <ListRow
          label="Erase all data"
          icon="delete"
          color="danger"
          onPress={() => router.navigate('/erase')}
        />
      </Card>
      <Text variant="caption" align="center">
        Race Taper works offline and has no account. Its numbers are estimates, not medical advice.
      </Text>
    </ScrollScreen>
  );
}
