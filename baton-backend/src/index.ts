import { fileURLToPath } from 'node:url';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createAiClient } from './clients/ai.client';
import { createGeoLocator } from './clients/geo.client';
import { createMailer } from './clients/mail.client';
import type { BackendContext } from './context';
import { runJob } from './services/job.service';
import { parseSettings } from './settings';
import { startBackend } from './start';

function createContext(): BackendContext {
  const settings = parseSettings(process.env);
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    getTime: Date.now,
    ai: settings.ai && createAiClient(settings.ai),
    mailer: createMailer(settings.mail),
    geoLocator: createGeoLocator(),
    pushSender: null,
    rateLimits: settings.rateLimits,
  };
}

setGlobalOptions({ region: defineString('FUNCTIONS_REGION', { default: 'us-central1' }) });

export const { team, visitor, releaseDevice, widget, job, sweep } = startBackend({
  createContext,
  runJob,
  // The build copies the widget next to the bundle.
  widgetDirectory: fileURLToPath(new URL('widget', import.meta.url)),
  minInstances: defineInt('MIN_INSTANCES', { default: 1 }),
  secrets: [defineSecret('SMTP_PASSWORD'), defineSecret('AI_API_KEY')],
});
