import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';
import type { Dependencies } from '../dependencies';
import { deleteDatabase, openDatabase } from './database-file';
import { deleteCachedFiles, pickFiles, shareFile } from './files';
import { triggerHaptic } from './haptics';
import { showDialog } from './show-dialog';
import { SystemDatePicker } from './system-date-picker';

export const nativeDependencies: Dependencies = {
  getNow: () => new Date(),
  createId: randomUUID,
  openDatabase,
  deleteDatabase,
  showDialog,
  DatePicker: SystemDatePicker,
  pickFiles,
  shareFile,
  deleteCachedFiles,
  triggerHaptic,
  setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
