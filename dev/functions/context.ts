import { createAiClient, type AiSettings } from '@baton/backend/clients/ai.client';
import { createMailer } from '@baton/backend/clients/mail.client';
import { DEFAULT_RATE_LIMITS, type BackendContext } from '@baton/backend/context';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getOrigin, LOOPBACK_ADDRESS, type Stack } from '../stack/stack';
import { randomGeoLocator } from './geo-locator';
import { createPushSender } from './push-sender';

/** Returns a backend context whose external services are the stand-ins of `stack`. */
export function createDevContext(stack: Stack, app: App): BackendContext {
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    getTime: Date.now,
    ai: createAiClient(getAiSettings(stack)),
    mailer: createMailer({
      host: LOOPBACK_ADDRESS,
      port: stack.ports.smtp,
      from: 'Baton <baton@mail.example>',
    }),
    geoLocator: randomGeoLocator,
    pushSender: createPushSender(db),
    rateLimits: { ...DEFAULT_RATE_LIMITS, conversationsPerIpPerHour: null, aiAnswersPerDay: null },
  };
}

function getAiSettings(stack: Stack): AiSettings {
  const { AI_BASE_URL, AI_MODEL = 'default', AI_API_KEY } = process.env;
  // The tests assert on scripted answers, so only the dev stack accepts another server.
  return AI_BASE_URL && stack.name === 'dev'
    ? { baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY }
    : { baseUrl: `${getOrigin(stack, 'ai')}/v1`, model: 'scripted' };
}
