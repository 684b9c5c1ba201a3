import type { DeletionRequest } from '@baton/core/models/member';
import type { NotificationPrefs } from '@baton/core/models/notification';
import { create } from 'zustand';

interface SettingsState {
  /** Null until loaded. */
  notificationPrefs: NotificationPrefs | null;
  deletionRequest: DeletionRequest | null;
}

/** The signed-in member's own settings in the active workspace. */
export const useSettingsStore = create<SettingsState>(() => ({
  notificationPrefs: null,
  deletionRequest: null,
}));
