import { useRef, useState } from 'react';
import type { Undo } from '../domain/model/undo';
import { showToast } from '../ui/toasts';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save';
export const WRITE_FAILURE_DETAIL =
  'Nothing was changed. Check that your phone has free storage, then try again.';

function showWriteFailure(): void {
  showToast({ message: WRITE_FAILURE_MESSAGE, detail: WRITE_FAILURE_DETAIL, isError: true });
}

export interface Writer {
  /** Runs `write` unless one is already running, and shows a toast when it throws. */
  runWrite: (write: () => Promise<unknown>) => void;
  /** Ignores every later write. Call it when the screen or sheet starts to close. */
  stopWriting: () => void;
  hasFailed: boolean;
}

export function useWrite(): Writer {
  const isRunningRef = useRef(false);
  const isStoppedRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function runGuarded(write: () => Promise<unknown>): Promise<void> {
    isRunningRef.current = true;
    setHasFailed(false);
    try {
      await write();
    } catch {
      setHasFailed(true);
      showWriteFailure();
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    runWrite(write) {
      if (!isRunningRef.current && !isStoppedRef.current) void runGuarded(write);
    },
    stopWriting() {
      isStoppedRef.current = true;
    },
    hasFailed,
  };
}

export function showUndoToast(message: string, undo: Undo): void {
  let hasStarted = false;

  async function runUndo(): Promise<void> {
    if (hasStarted) return;
    hasStarted = true;
    try {
      if (!(await undo()))
        showToast({
          message: 'Too late to undo',
          detail: 'You’ve made another change since.',
          isError: true,
        });
    } catch {
      hasStarted = false;
      showToast({
        message: 'Couldn’t undo',
        detail: WRITE_FAILURE_DETAIL,
        isError: true,
        action: { label: 'Retry', onPress: () => void runUndo() },
      });
    }
  }

  showToast({ message, action: { label: 'Undo', onPress: () => void runUndo() } });
}
