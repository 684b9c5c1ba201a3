import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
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
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
