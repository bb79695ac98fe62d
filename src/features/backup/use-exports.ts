import { useWrite } from '../../components/use-write';
import { useDependencies } from '../../dependencies';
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
  const { shareFile } = useDependencies();
  const { runWrite } = useWrite();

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
    exportBackup: () => runExport(() => backup.shareBackup(shareFile)),
    exportSessions: () => runExport(() => backup.createSessionsFile().then(shareFile)),
    exportCheckIns: () => runExport(() => backup.createCheckInsFile().then(shareFile)),
    exportCalendar: (eventId) =>
      runExport(() => backup.createCalendarFile(eventId).then(shareFile)),
  };
}

export function useCalendarExport(): Exports['exportCalendar'] {
  return useExports().exportCalendar;
}
