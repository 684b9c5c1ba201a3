import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { PushChannel } from '../types/push';

export interface GoogleSignInConfig {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  /** The OAuth client id for the current platform. */
  clientId: string;
}

/** What the entry point passes to `startApp`. */
export interface AppDependencies {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  googleSignIn: GoogleSignInConfig;
  pushChannel: PushChannel | null;
  /** URL of `widget.js`, for the snippet in Workspace Settings. */
  widgetScriptUrl: string;
}

let dependencies: AppDependencies | null = null;

export function setDependencies(value: AppDependencies): void {
  dependencies = value;
}

export function getDependencies(): AppDependencies {
  if (!dependencies) throw new Error('getDependencies() was called before startApp().');
  return dependencies;
}
