import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import type { Dialog } from '../../src/dependencies';
import { Button } from '../../src/ui/button';
import { Card } from '../../src/ui/card';
import { Column } from '../../src/ui/layout';
import { Text } from '../../src/ui/text';
import { SPACING } from '../../src/ui/theme/metrics';
import { ThemePaletteProvider } from '../../src/ui/theme/palette-context';

interface OpenDialog extends Dialog<unknown> {
  /** Receives the index of the chosen action, or -1 for cancel. */
  onChoose: (actionIndex: number) => void;
}

const openDialog = observable.box<OpenDialog | null>(null, { deep: false });

export async function showDialogStub<Value>(dialog: Dialog<Value>): Promise<Value | null> {
  const actionIndex = await new Promise<number>((onChoose) =>
    runInAction(() => openDialog.set({ ...dialog, onChoose })),
  );
  runInAction(() => openDialog.set(null));
  return dialog.actions[actionIndex]?.value ?? null;
}

export const DialogHost = observer(function DialogHost(): ReactNode {
  const dialog = openDialog.get();
  if (!dialog) return null;
  const { title, message, actions, cancelLabel = 'Cancel', onChoose } = dialog;
  return (
    <ThemePaletteProvider>
      <Modal transparent aria-label={title} onRequestClose={() => onChoose(-1)}>
        <ScrollView
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: 'center',
            padding: SPACING.xl,
            backgroundColor: '#00000099',
          }}
        >
          <Card>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            <Column gap="sm">
              {actions.map(({ label, isDestructive }, index) => (
                <Button
                  key={label}
                  label={label}
                  variant={
                    isDestructive ? 'danger' : index === actions.length - 1 ? 'strong' : 'subtle'
                  }
                  onPress={() => onChoose(index)}
                />
              ))}
              <Button label={cancelLabel} variant="plain" onPress={() => onChoose(-1)} />
            </Column>
          </Card>
        </ScrollView>
      </Modal>
    </ThemePaletteProvider>
  );
});
