import { Alert } from 'react-native';
import type { Dialog } from '../dependencies';

export function showDialog<Value>({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
}: Dialog<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const cancelDialog = (): void => resolve(null);
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: cancelDialog },
        ...actions.map(({ label, value, isDestructive }) => ({
          text: label,
          style: isDestructive ? ('destructive' as const) : ('default' as const),
          onPress: () => resolve(value),
        })),
      ],
      { cancelable: true, onDismiss: cancelDialog },
    );
  });
}
