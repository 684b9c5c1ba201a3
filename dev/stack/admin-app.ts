import { initializeApp, type App } from 'firebase-admin/app';
import { getOfflineGoogleEnvironment } from './offline-environment';
import type { Stack } from './stack';

/** Returns the Admin SDK app of `projectId`, connected to the emulators of `stack`. */
export function connectAdminApp(stack: Stack, projectId: string = stack.projectId): App {
  // The Admin SDK reads emulator addresses from the environment only.
  Object.assign(process.env, getOfflineGoogleEnvironment(stack), {
    FIREBASE_AUTH_EMULATOR_HOST: `${stack.host}:${stack.ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${stack.host}:${stack.ports.firestore}`,
  });
  return initializeApp({ projectId }, projectId);
}
