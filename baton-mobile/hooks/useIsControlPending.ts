import { selectIsControlPending, useControlStore, type Control } from '../store/control.store';

export function useIsControlPending(conversationId: string, control: Control): boolean {
  return useControlStore((state) => selectIsControlPending(state, conversationId, control));
}
