import {
  GoogleAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { getDependencies } from '../lib/dependencies';
import type { AuthUser } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { getAuthFailure } from '../utils/auth-failure';

/** Emits the persisted user first, then each sign-in and sign-out. */
export function listenToAuthUser(onUser: (user: AuthUser | null) => void): Unsubscribe {
  return onAuthStateChanged(getDependencies().auth, (user) => {
    onUser(user && { uid: user.uid, email: user.email ?? '' });
  });
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(getDependencies().auth, email, password);
}

export async function signInWithGoogleIdToken(idToken: string): Promise<void> {
  await signInWithCredential(getDependencies().auth, GoogleAuthProvider.credential(idToken));
}

/** Resolves for an unknown or disabled `email` too, so that the result reveals no account. */
export async function sendPasswordReset(email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(getDependencies().auth, email);
  } catch (error: unknown) {
    const failure = getAuthFailure(error);
    if (failure !== 'invalidCredentials' && failure !== 'accountDisabled') throw error;
  }
}

/** Makes the SDK check the account. It signs out if the account was deleted or disabled. */
export async function revalidateAuthUser(): Promise<void> {
  // The outcome arrives through `listenToAuthUser`; a network failure proves nothing.
  await getDependencies()
    .auth.currentUser?.reload()
    .catch(() => undefined);
}

export function waitForAuthInitialization(): Promise<void> {
  return getDependencies().auth.authStateReady();
}

export function signOutAuthUser(): Promise<void> {
  return signOut(getDependencies().auth);
}
