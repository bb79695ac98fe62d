import { useWrite } from '../../components/use-write';
import { useDependencies } from '../../dependencies';
import { useStores } from '../../stores/store-context';
import { showToast } from '../../ui/toasts';

/** Returns a function that asks for confirmation and then undoes the batch. */
export function useUndoImport(onUndone?: () => void): (batchId: string) => void {
  const { imports } = useStores();
  const { showDialog } = useDependencies();
  const { runWrite } = useWrite();

  async function confirmAndUndo(batchId: string): Promise<void> {
    const isConfirmed = await showDialog({
      title: 'Undo this import?',
      message:
        'Its activities are taken out, and the sessions it changed go back as they were. Anything you’ve edited since stays.',
      actions: [{ label: 'Undo import', value: true, isDestructive: true }],
    });
    if (!isConfirmed) return;
    await imports.undoImport(batchId);
    showToast({ message: 'Import undone' });
    onUndone?.();
  }

  return (batchId) => runWrite(() => confirmAndUndo(batchId));
}
