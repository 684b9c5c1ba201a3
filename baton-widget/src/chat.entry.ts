import { initializeFirebase } from './chat/firebase';
import { createChatStarter } from './chat/start';

// scripts/build.ts validates these settings and inlines them.
export const startChat = createChatStarter((appName) =>
  initializeFirebase(appName, {
    apiKey: process.env.FIREBASE_API_KEY,
    projectId: process.env.FIREBASE_PROJECT_ID,
    region: process.env.FUNCTIONS_REGION,
  }),
);
