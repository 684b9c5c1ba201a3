import { initializeFirebase } from './chat/firebase';
import { createChat } from './chat/start';
import type { ChatModule } from './types';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Baton: the widget was built without ${name}.`);
  return value;
}

export const startChat: ChatModule['startChat'] = (widgetKey, store) => {
  // scripts/build.ts validates these settings and inlines them.
  const settings = {
    apiKey: requireSetting('FIREBASE_API_KEY', process.env.FIREBASE_API_KEY),
    projectId: requireSetting('FIREBASE_PROJECT_ID', process.env.FIREBASE_PROJECT_ID),
    region: process.env.FUNCTIONS_REGION,
  };
  return createChat(widgetKey, store, (appName) => initializeFirebase(appName, settings));
};
