import type { ReactNode } from 'react';
import { useDependencies } from '../dependencies';
import type { Undo } from '../domain/model/undo';
import { Button } from '../ui/button';
import { FieldError } from '../ui/fields/field-error';
import { useCloseSheet } from '../ui/sheet';
import { showUndoToast, useWrite, WRITE_FAILURE_DETAIL } from './use-write';

interface SheetSubmitProps {
  label: string;
  successMessage: string;
  isDisabled?: boolean;
  write: () => Promise<Undo>;
}

/** Writes once, closes the sheet and offers Undo. A sheet can cover toasts, so it shows a failure too. */
export function SheetSubmit({
  label,
  successMessage,
  isDisabled,
  write,
}: SheetSubmitProps): ReactNode {
  const closeSheet = useCloseSheet();
  const { triggerHaptic } = useDependencies();
  const { runWrite, stopWriting, hasFailed } = useWrite();

  async function writeAndClose(): Promise<void> {
    const undo = await write();
    stopWriting();
    triggerHaptic('success');
    closeSheet(() => showUndoToast(successMessage, undo));
  }

  return (
    <>
      <FieldError message={hasFailed ? WRITE_FAILURE_DETAIL : undefined} />
      <Button label={label} isDisabled={isDisabled} onPress={() => runWrite(writeAndClose)} />
    </>
  );
}
