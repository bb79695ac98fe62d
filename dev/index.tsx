import '@expo/metro-runtime';
import '../src/ui/theme/configure-unistyles';
import { Platform } from 'react-native';
import { nativeDependencies } from '../src/platform/native-dependencies';
import { registerApp } from '../src/register-app';
import { applyPreviewFontScale, createBrowserDependencies } from './browser/browser-dependencies';
import { DialogHost } from './browser/dialog-stub';
import { ignoreDragClicks } from './browser/ignore-drag-clicks';
import { keepCoveredScreenLayout } from './browser/keep-covered-layout';
import { nameSheetDialogs } from './browser/name-sheet-dialogs';

if (Platform.OS === 'web') {
  const parameters = new URLSearchParams(window.location.search);
  applyPreviewFontScale(Number(parameters.get('fontScale') ?? 1));
  nameSheetDialogs();
  keepCoveredScreenLayout();
  ignoreDragClicks();
  registerApp(createBrowserDependencies(parameters), <DialogHost />);
} else {
  registerApp(nativeDependencies);
}
