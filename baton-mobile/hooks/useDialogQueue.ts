import { useId, useLayoutEffect } from 'react';
import { enqueueDialog, useDialogStore } from '../store/dialog.store';

/**
 * Returns true while `isOpen` and no earlier dialog is open. iOS refuses to present a second modal,
 * and React Native does not retry the presentation when the first one closes.
 */
export function useDialogQueue(isOpen: boolean): boolean {
  const dialogId = useId();
  const isFirst = useDialogStore((state) => state.dialogIds[0] === dialogId);

  useLayoutEffect(() => {
    if (isOpen) return enqueueDialog(dialogId);
  }, [dialogId, isOpen]);

  return isOpen && isFirst;
}
