import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';
import type { AppDependencies } from './dependencies';

export function createFirebaseClients(
  options: FirebaseOptions,
  functionsRegion: string,
): Pick<AppDependencies, 'auth' | 'db' | 'functions'> {
  const app = initializeApp(options);
  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  // By default the SDK retains up to 40 MB of documents that no listener uses, and scans them for
  // each new query. The app has its own cache and ignores the SDK's cached snapshots.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, functionsRegion),
  };
}
