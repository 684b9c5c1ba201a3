import type { PushPayload } from '@baton/core/models/notification';
import { create } from 'zustand';

interface PushState {
  /** The push that the banner displays. */
  visiblePush: PushPayload | null;
  /** The conversation on screen, whose pushes display no banner. */
  mutedConversationId: string | null;
}

export const usePushStore = create<PushState>(() => ({
  visiblePush: null,
  mutedConversationId: null,
}));
