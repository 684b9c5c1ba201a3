import type { Conversation } from '@baton/core/models/conversation';
import { create } from 'zustand';

/** The part of a conversation that a command changes. Each has at most one command in flight. */
export type Control = 'mode' | 'assignee' | 'status' | `tag:${string}`;

interface ControlState {
  pendingControls: { conversationId: string; control: Control }[];
  /** The conversation that the server refused to resolve because the visitor wrote again. */
  conversationToResolve: Conversation | null;
}

export const useControlStore = create<ControlState>(() => ({
  pendingControls: [],
  conversationToResolve: null,
}));

export function selectIsControlPending(
  state: ControlState,
  conversationId: string,
  control: Control,
): boolean {
  return state.pendingControls.some(
    (entry) => entry.conversationId === conversationId && entry.control === control,
  );
}

/** Marks `control` as pending until the returned function is called. */
export function addPendingControl(conversationId: string, control: Control): () => void {
  const addedEntry = { conversationId, control };
  useControlStore.setState((state) => ({
    pendingControls: [...state.pendingControls, addedEntry],
  }));
  return () =>
    useControlStore.setState((state) => ({
      pendingControls: state.pendingControls.filter((entry) => entry !== addedEntry),
    }));
}
