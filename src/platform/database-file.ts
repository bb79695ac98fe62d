import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { excludeFromBackup } from '../../modules/backup-exclusion';
import type { Dependencies } from '../dependencies';

const DATABASE_NAME = 'race-taper.db';

export const openDatabase: Dependencies['openDatabase'] = async () => {
  // Android excludes the app's data in its manifest instead.
  if (Platform.OS === 'ios') excludeFromBackup(defaultDatabaseDirectory as string);
  return openDatabaseAsync(DATABASE_NAME);
};

export function deleteDatabase(): Promise<void> {
  return deleteDatabaseAsync(DATABASE_NAME);
}
