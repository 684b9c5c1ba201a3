import { create } from 'zustand';
import type { Unsubscribe } from '../types/subscription';

/** The open dialogs, in the order in which they opened. */
export const useDialogStore = create<{ dialogIds: string[] }>(() => ({ dialogIds: [] }));

/** Keeps `dialogId` in the queue until the returned function is called. */
export function enqueueDialog(dialogId: string): Unsubscribe {
  useDialogStore.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, dialogId] }));
  return () =>
    useDialogStore.setState(({ dialogIds }) => ({
      dialogIds: dialogIds.filter((id) => id !== dialogId),
    }));
}
