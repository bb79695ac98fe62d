import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticKind } from '../dependencies';

function performHaptic(kind: HapticKind): Promise<void> {
  if (Platform.OS === 'android') {
    // The other haptics calls need the VIBRATE permission.
    return Haptics.performAndroidHapticsAsync(
      kind === 'success' ? Haptics.AndroidHaptics.Confirm : Haptics.AndroidHaptics.Clock_Tick,
    );
  }
  return kind === 'success'
    ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
    : Haptics.selectionAsync();
}

export function triggerHaptic(kind: HapticKind): void {
  // Older Android versions reject haptic types that they lack. The action itself is unaffected.
  performHaptic(kind).catch(() => undefined);
}
