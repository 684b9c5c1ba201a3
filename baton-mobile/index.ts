import { Platform } from 'react-native';
import { createFirebaseClients } from './lib/firebase';
import { startApp } from './start';
import { parseAppSettings } from './utils/app-settings';

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
const settings = parseAppSettings(
  {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_WIDGET_SCRIPT_URL: process.env.EXPO_PUBLIC_WIDGET_SCRIPT_URL,
  },
  Platform.OS,
);

startApp({
  ...createFirebaseClients(settings.firebaseOptions, settings.functionsRegion),
  googleSignIn: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
    clientId: settings.googleClientId,
  },
  pushChannel: null,
  widgetScriptUrl: settings.widgetScriptUrl,
});
