import AsyncStorage from '@react-native-async-storage/async-storage';
import type { BinaryToTextEncoding } from 'node:crypto';
import * as mockNodeCrypto from 'node:crypto';
import 'react-native-gesture-handler/jestSetup';
import '../../lib/i18n';
import { firestoreSdk as mockFirestoreSdk } from './fake-firestore';
import { handleRequest, resetEndpoints } from './fake-server';
import { seedWorkspace } from './fake-workspace';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
// expo-router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('@gorhom/bottom-sheet/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('firebase/firestore', () => mockFirestoreSdk);

jest.mock('expo-application', () => ({ applicationId: 'app.baton.inbox' }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: { scheme: 'baton' } },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  getRandomBytes: (byteCount: number) => mockNodeCrypto.randomBytes(byteCount),
  getRandomValues: (array: Uint8Array) => mockNodeCrypto.randomFillSync(array),
  digestStringAsync: (
    algorithm: string,
    text: string,
    options: { encoding: BinaryToTextEncoding },
  ) => Promise.resolve(mockNodeCrypto.createHash(algorithm).update(text).digest(options.encoding)),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: () => Promise.resolve({ isConnected: true }),
}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getPermissionsAsync: jest.fn(() => Promise.resolve({ status: 'granted', granted: true })),
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

Object.assign(globalThis, { fetch: handleRequest });

beforeEach(async () => {
  resetEndpoints();
  seedWorkspace();
  await AsyncStorage.clear();
});
