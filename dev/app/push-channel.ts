import { accessSchema, type Access } from '@baton/core/models/member';
import { pushPayloadSchema, type PushPayload } from '@baton/core/models/notification';
import { getAccessPath, getMemberCollectionPath } from '@baton/core/paths';
import { fetchQuery, ignorePermissionDenied } from '@baton/mobile/lib/firestore';
import type { PushChannel } from '@baton/mobile/types/push';
import type { Unsubscribe } from '@baton/mobile/types/subscription';
import { createEmitter } from '@baton/mobile/utils/emitter';
import type { Auth } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  doc,
  onSnapshot,
  serverTimestamp,
  setDoc,
  type Firestore,
} from 'firebase/firestore';
import { Platform } from 'react-native';

/** Receives the pushes that the dev sender writes to `last_push`, while the app is open. */
export class LocalPushChannel implements PushChannel {
  private readonly auth: Auth;
  private readonly db: Firestore;
  private readonly pushes = createEmitter<PushPayload>();
  private readonly listenersByPath = new Map<string, Unsubscribe>();
  private isRegistered = false;

  constructor(auth: Auth, db: Firestore) {
    this.auth = auth;
    this.db = db;
  }

  async register(deviceId: string): Promise<void> {
    this.isRegistered = true;
    await this.auth.authStateReady();
    const user = this.auth.currentUser;
    if (!user) throw new Error('register() requires a signed-in user.');

    const records = await fetchQuery(collection(this.db, getAccessPath(user.uid)), accessSchema);
    // `unregister` may have been called while the query was in flight.
    if (!this.isRegistered) return;
    await Promise.all(records.map((access) => this.addSubscription(access, deviceId)));
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
    const paths = [...this.listenersByPath.keys()];
    this.listenersByPath.forEach((unsubscribe) => unsubscribe());
    this.listenersByPath.clear();
    // The rules deny the delete for a removed membership, whose subscriptions the server deletes.
    await Promise.all(
      paths.map((path) => deleteDoc(doc(this.db, path)).catch(ignorePermissionDenied)),
    );
  }

  onReceive(handler: (payload: PushPayload) => void): Unsubscribe {
    return this.pushes.subscribe(handler);
  }

  private async addSubscription(
    { workspace_id, member_id }: Access,
    deviceId: string,
  ): Promise<void> {
    const collectionPath = getMemberCollectionPath(workspace_id, member_id, 'push_subscriptions');
    const reference = doc(this.db, collectionPath, deviceId);
    if (this.listenersByPath.has(reference.path)) return;

    // The write replaces the document and precedes the listener, so an old `last_push` is never seen.
    const write = setDoc(reference, {
      member_id,
      device_id: deviceId,
      push_id: `local-${deviceId}`,
      // The data model has no web platform.
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      updated_at: serverTimestamp(),
    });
    const unsubscribe = onSnapshot(reference, {
      next: (snapshot) => {
        const lastPush: unknown = snapshot.get('last_push');
        if (lastPush) this.pushes.emit(pushPayloadSchema.parse(lastPush));
      },
      error: () => this.listenersByPath.delete(reference.path),
    });
    this.listenersByPath.set(reference.path, unsubscribe);
    await write;
  }
}
