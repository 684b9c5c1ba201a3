import { deletionRequestSchema, type Member } from '@baton/core/models/member';
import {
  DEFAULT_NOTIFICATION_PREFS,
  notificationPrefsSchema,
  type NotificationPrefs,
} from '@baton/core/models/notification';
import { z } from 'zod';
import {
  listenToDeletionRequest,
  listenToNotificationPrefs,
  updateOwnMember,
  writeNotificationPrefs,
} from '../services/settings.service';
import { getSession } from '../store/session.store';
import { useSettingsStore } from '../store/settings.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';
import { startCachedSync } from './cached-sync';

const cachedSettingsSchema = z.object({
  notificationPrefs: notificationPrefsSchema.nullable(),
  deletionRequest: deletionRequestSchema.nullable(),
});

const { getState, setState } = useSettingsStore;

function listenToSettings(session: Session): Unsubscribe {
  const defaultPrefs = { ...DEFAULT_NOTIFICATION_PREFS, member_id: session.memberId };
  return combineUnsubscribes([
    listenToNotificationPrefs(session, {
      onValue: (prefs) => setState({ notificationPrefs: prefs ?? defaultPrefs }),
    }),
    listenToDeletionRequest(session, {
      onValue: (deletionRequest) => setState({ deletionRequest }),
    }),
  ]);
}

export function startSettingsSync(session: Session): Unsubscribe {
  return combineUnsubscribes([
    startCachedSync(session, {
      entryName: 'settings',
      schema: cachedSettingsSchema,
      stores: [useSettingsStore],
      createValue: getState,
      restoreValue: (settings) => setState(settings),
      startListeners: () => listenToSettings(session),
    }),
    () => setState(useSettingsStore.getInitialState()),
  ]);
}

/** The members listener applies the write immediately and reverts it if the server rejects it. */
export async function setAvailability(availability: Member['availability']): Promise<void> {
  await updateOwnMember(getSession(), { availability });
}

export async function saveNotificationPrefs(notificationPrefs: NotificationPrefs): Promise<void> {
  const session = getSession();
  // A native switch springs back unless its value changes in the same event.
  setState({ notificationPrefs });
  await writeNotificationPrefs(session, notificationPrefs);
}
