import type { DeletionRequest } from '@baton/core/models/member';
import { create } from 'zustand';

interface DeletionRequestState {
  /** Those of the active workspace. Empty for an operator. */
  pendingRequests: DeletionRequest[];
}

export const useDeletionRequestStore = create<DeletionRequestState>(() => ({
  pendingRequests: [],
}));
