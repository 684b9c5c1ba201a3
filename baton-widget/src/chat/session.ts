import { onAuthStateChanged, signInAnonymously } from 'firebase/auth';
import type { Store } from '../store/store';
import { watchState } from '../subscriptions';
import type { Unsubscribe } from '../types';
import { resetChat, startConversationSync } from './conversation.sync';
import { signOutIfDeleted, type Firebase } from './firebase';

export interface Session {
  /** Signs in anonymously, unless this browser already has a login. */
  signIn(): Promise<Firebase>;
}

export function startSession(
  appName: string,
  connectFirebase: (appName: string) => Firebase,
  store: Store,
): Session {
  let firebase: Firebase | undefined;

  // Lazy, so that Auth reads the stored login inside the lock, after another tab has written it.
  function getFirebase(): Firebase {
    if (!firebase) {
      firebase = connectFirebase(appName);
      watchLogin(firebase, store);
    }
    return firebase;
  }

  async function ensureLogin(): Promise<Firebase> {
    const { auth } = getFirebase();
    await auth.authStateReady();
    if (auth.currentUser && store.getState().isReconnecting)
      await signOutIfDeleted(auth.currentUser);
    if (!auth.currentUser) await signInAnonymously(auth);
    return getFirebase();
  }

  watchState(
    store,
    (state) => state.workspaceId,
    (workspaceId) => {
      if (workspaceId) getFirebase();
    },
  );

  return {
    // Web Locks exist only in secure contexts, and host pages may use plain http.
    signIn: () => (isSecureContext ? navigator.locks.request(appName, ensureLogin) : ensureLogin()),
  };
}

/** Syncs the conversation while a login and a workspace id both exist. */
function watchLogin(firebase: Firebase, store: Store): void {
  let stopSync: Unsubscribe | undefined;
  onAuthStateChanged(firebase.auth, (user) => {
    stopSync?.();
    stopSync = undefined;
    if (!user) return resetChat(store);
    stopSync = watchState(
      store,
      (state) => state.workspaceId,
      (workspaceId) =>
        workspaceId
          ? startConversationSync({ db: firebase.db, user, workspaceId, store })
          : undefined,
    );
  });
}
