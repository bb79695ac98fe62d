import { useState, type ReactNode } from 'react';
import { useEditor } from '../../components/form/use-editor';
import { goToEvents, ModalHeader } from '../../components/navigation';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/fields/text-field';
import { FormScreen } from '../../ui/form-screen';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toasts';

const CONFIRMATION_WORD = 'ERASE';

export function EraseScreen(): ReactNode {
  const { settings } = useStores();
  const { runWrite, closeEditor } = useEditor(false);
  const [text, setText] = useState('');

  async function eraseAllData(): Promise<void> {
    await settings.eraseAllData();
    showToast({ message: 'All data erased' });
    closeEditor(goToEvents);
  }

  return (
    <FormScreen
      header={<ModalHeader title="Erase all data" />}
      footer={
        <Button
          label="Erase everything"
          variant="danger"
          isDisabled={text.trim() !== CONFIRMATION_WORD}
          onPress={() => runWrite(eraseAllData)}
        />
      }
    >
      <Notice
        icon="warning"
        color="danger"
        title="This can’t be undone"
        message="Every event, session, check-in, note and setting is wiped from this phone. Backups that you saved elsewhere are not touched."
      />
      <Card>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={text}
          onChangeText={setText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
