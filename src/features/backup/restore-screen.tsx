import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useEditor } from '../../components/form/use-editor';
import { goToEvents, ModalHeader } from '../../components/navigation';
import { useDependencies } from '../../dependencies';
import { BackupError, type Backup, type BackupRefusal } from '../../formats/backup/backup-file';
import { readPickedFiles } from '../../stores/picked-files';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { FormScreen } from '../../ui/form-screen';
import { ScrollScreen } from '../../ui/screen';
import { showToast } from '../../ui/toasts';
import { RestorePreview } from './restore-preview';

type Refusal = BackupRefusal | 'unopened';

const INTRODUCTION = {
  title: 'Bring your data back',
  message: 'Choose a Race Taper backup file. You’ll see what it replaces before anything changes.',
};

const REFUSALS: Record<Refusal, { title: string; advice: string }> = {
  notBackup: {
    title: 'That isn’t a backup',
    advice: 'Look for a file whose name starts with race-taper-backup.',
  },
  damaged: {
    title: 'This backup is damaged',
    advice: 'Part of it is missing or has been changed. Try another copy, or an earlier backup.',
  },
  newer: {
    title: 'Update the app first',
    advice: 'This backup was made by a newer version of Race Taper.',
  },
  tooLarge: { title: 'That file is too large', advice: 'A backup can be up to 100 MB.' },
  unopened: {
    title: 'Couldn’t open the file',
    advice: 'Save it to your phone, then choose it again.',
  },
};

export function RestoreScreen(): ReactNode {
  const stores = useStores();
  const dependencies = useDependencies();
  const { runWrite, closeEditor } = useEditor(false);
  const [backup, setBackup] = useState<Backup | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function runTask(task: () => Promise<void>): void {
    runWrite(() => {
      setIsBusy(true);
      return task().finally(() => setIsBusy(false));
    });
  }

  async function chooseBackup(): Promise<void> {
    try {
      setBackup(
        await readPickedFiles(dependencies, { isMultiple: false }, ([file]) =>
          stores.backup.readBackup(file),
        ),
      );
    } catch (error) {
      const reason = error instanceof BackupError ? error.refusal : 'unopened';
      AccessibilityInfo.announceForAccessibility(REFUSALS[reason].title);
      setRefusal(reason);
    }
  }

  async function restoreBackup(checkedBackup: Backup): Promise<void> {
    await stores.backup.restoreBackup(checkedBackup);
    dependencies.triggerHaptic('success');
    showToast({ message: 'Backup restored' });
    closeEditor(goToEvents);
  }

  const header = <ModalHeader title="Restore" />;
  if (backup) {
    return (
      <FormScreen
        header={header}
        footer={
          <Button
            label={isBusy ? 'Restoring…' : 'Replace my data'}
            variant="danger"
            isDisabled={isBusy}
            onPress={() => runTask(() => restoreBackup(backup))}
          />
        }
      >
        <RestorePreview backup={backup} />
      </FormScreen>
    );
  }
  const { title, message } = refusal
    ? { ...REFUSALS[refusal], message: `${REFUSALS[refusal].advice} Your data hasn’t changed.` }
    : INTRODUCTION;
  return (
    <ScrollScreen header={header}>
      <EmptyState
        illustration={<IconIllustration name={refusal ? 'warning' : 'restore'} />}
        title={title}
        message={message}
      >
        <Button
          label={isBusy ? 'Checking…' : refusal ? 'Choose another file' : 'Choose backup file'}
          isDisabled={isBusy}
          onPress={() => runTask(chooseBackup)}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
