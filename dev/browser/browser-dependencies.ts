import { openDatabaseAsync } from 'expo-sqlite';
import { UnistylesRuntime } from 'react-native-unistyles';
import type { Dependencies } from '../../src/dependencies';
import { isLocalDate, toLocalNoon } from '../../src/domain/dates/local-date';
import { nativeDependencies } from '../../src/platform/native-dependencies';
import { createTheme } from '../../src/ui/theme/themes';
import { createScenarioOpener } from '../scenarios/open-scenario';
import { DatePickerStub } from './date-picker-stub';
import { showDialogStub } from './dialog-stub';
import { downloadFile, pickBrowserFiles } from './file-stubs';

export function applyPreviewFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  for (const name of ['light', 'dark'] as const)
    UnistylesRuntime.updateTheme(name, (theme) => createTheme(theme, fontScale));
}

/** Fixes the date but lets the time run from noon, so that timestamps still order writes. */
function createClock(today: string | null): Dependencies['getNow'] {
  if (today === null) return nativeDependencies.getNow;
  if (!isLocalDate(today)) throw new Error(`today must be YYYY-MM-DD, received ${today}`);
  return () => new Date(toLocalNoon(today).getTime() + performance.now());
}

export function createBrowserDependencies(parameters: URLSearchParams): Dependencies {
  const dependencies: Dependencies = {
    ...nativeDependencies,
    getNow: createClock(parameters.get('today')),
    showDialog: showDialogStub,
    DatePicker: DatePickerStub,
    pickFiles: pickBrowserFiles,
    shareFile: downloadFile,
    // A browser has no file cache, haptics or system views.
    deleteCachedFiles: () => Promise.resolve(),
    triggerHaptic: () => undefined,
    setSystemTheme: () => undefined,
  };
  const scenarioName = parameters.get('scenario');
  if (scenarioName === null) return dependencies;
  const openMemoryDatabase: Dependencies['openDatabase'] = () =>
    openDatabaseAsync(':memory:', { useNewConnection: true });
  return {
    ...dependencies,
    ...createScenarioOpener(scenarioName, openMemoryDatabase, dependencies),
  };
}
