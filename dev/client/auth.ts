import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInAnonymously,
  signInWithEmailAndPassword,
  type Auth,
  type User,
} from 'firebase/auth';
import { getFirebaseOptions, getOrigin, type Stack } from '../stack/stack';

/** Returns a separate client SDK instance, so that one process can hold many signed-in users. */
export function createAuth(stack: Stack): Auth {
  const auth = getAuth(initializeApp(getFirebaseOptions(stack), randomUUID()));
  connectAuthEmulator(auth, getOrigin(stack, 'auth'), { disableWarnings: true });
  return auth;
}

export async function signInWithPassword(
  stack: Stack,
  { email, password }: { email: string; password: string },
): Promise<User> {
  const { user } = await signInWithEmailAndPassword(createAuth(stack), email, password);
  return user;
}

export async function signInAsVisitor(stack: Stack): Promise<User> {
  const { user } = await signInAnonymously(createAuth(stack));
  return user;
}
