import { UnistylesRuntime } from 'react-native-unistyles';

export function applyTheme(preference: 'light' | 'dark' | 'system'): void {
  // Unistyles rejects setTheme while adaptive themes are on.
  UnistylesRuntime.setAdaptiveThemes(preference === 'system');
  if (preference !== 'system') UnistylesRuntime.setTheme(preference);
}
