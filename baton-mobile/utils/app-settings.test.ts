import { expect, test } from 'vitest';
import { parseAppSettings } from './app-settings';

const IOS_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'acme-support',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_WIDGET_SCRIPT_URL: 'https://acme.example/widget.js',
};

test('reads a complete set of variables, with the default region', () => {
  expect(parseAppSettings({ ...IOS_VARIABLES, EXPO_PUBLIC_FUNCTIONS_REGION: '' }, 'ios')).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'acme-support' },
    functionsRegion: 'us-central1',
    googleClientId: 'ios-client',
    widgetScriptUrl: 'https://acme.example/widget.js',
  });
});

test('names every missing or blank variable in one error', () => {
  const variables = {
    ...IOS_VARIABLES,
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' ',
  };
  expect(() => parseAppSettings(variables, 'ios')).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY is not set; EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set',
  );
});

test('requires the Google client id of the current platform', () => {
  expect(() => parseAppSettings(IOS_VARIABLES, 'android')).toThrow(
    'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID is not set',
  );
});

test.each([
  ['http://acme.example/widget.js', 'must use https'],
  ['acme.example/widget.js', 'is not a URL'],
])('rejects the widget URL %s', (url, expectedMessage) => {
  const variables = { ...IOS_VARIABLES, EXPO_PUBLIC_WIDGET_SCRIPT_URL: url };
  expect(() => parseAppSettings(variables, 'ios')).toThrow(
    `EXPO_PUBLIC_WIDGET_SCRIPT_URL ${expectedMessage}`,
  );
});
