import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { indexedDBLocalPersistence, initializeAuth, type Auth, type User } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Firebase {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** A named app keeps the visitor's login apart from any Firebase app of the host page. */
export function initializeFirebase(
  appName: string,
  { region, ...options }: FirebaseOptions & { region?: string },
): Firebase {
  const app = initializeApp(options, appName);
  return {
    // Unlike localStorage, IndexedDB is consistent across tabs, which the sign-in lock relies on.
    auth: initializeAuth(app, { persistence: indexedDBLocalPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app, region),
  };
}

export async function signOutIfDeleted(user: User): Promise<void> {
  try {
    await user.reload();
  } catch {
    // The SDK has signed out if the server rejected the login. A network error changes nothing.
  }
}
