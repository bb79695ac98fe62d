import { useWrite } from '../../components/use-write';
import { useDependencies, type SharedFile } from '../../dependencies';
import { useStores } from '../../stores/store-context';
import { showToast } from '../../ui/toasts';

interface Exports {
  exportBackup: () => void;
  exportSessions: () => void;
  exportCheckIns: () => void;
  exportCalendar: (eventId: string) => void;
}

/** Each function opens the share sheet. They run one at a time, and show a toast on failure. */
export function useExports(): Exports {
  const { backup } = useStores();
  const { shareFile, showDialog } = useDependencies();
  const { runWrite } = useWrite();

  // Neither system's share sheet reports whether it was cancelled.
  async function shareAndConfirm(file: SharedFile): Promise<boolean> {
    await shareFile(file);
    const isSaved = await showDialog({
      title: 'Did you save the backup?',
      message: 'It only protects you once it’s stored somewhere off this phone.',
      cancelLabel: 'Not yet',
      actions: [{ label: 'Yes, saved', value: true }],
    });
    return isSaved === true;
  }

  function runExport(shareData: () => Promise<void>): void {
    runWrite(() =>
      shareData().catch(() =>
        showToast({
          message: 'Couldn’t finish the export',
          detail: 'Check that your phone has free storage, then try again.',
          isError: true,
        }),
      ),
    );
  }

  return {
    exportBackup: () => runExport(() => backup.shareBackup(shareAndConfirm)),
    exportSessions: () => runExport(() => backup.createSessionsFile().then(shareFile)),
    exportCheckIns: () => runExport(() => backup.createCheckInsFile().then(shareFile)),
    exportCalendar: (eventId) =>
      runExport(() => backup.createCalendarFile(eventId).then(shareFile)),
  };
}

export function useCalendarExport(): Exports['exportCalendar'] {
  return useExports().exportCalendar;
}
