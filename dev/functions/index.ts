// Must be the first import: it sets the environment that firebase-admin reads.
import { stack } from './environment';
import { runJob } from '@baton/backend/services/job.service';
import { startBackend } from '@baton/backend/start';
import { initializeApp } from 'firebase-admin/app';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { LOOPBACK_ADDRESS } from '../stack/stack';
import { createDevContext } from './context';

const functions = startBackend({
  createContext: () => createDevContext(stack, initializeApp()),
  // The emulator runs one trigger at a time, so awaiting a slow job would delay all the others.
  runJob: (context, jobId) => {
    runJob(context, jobId).catch(console.error);
    return Promise.resolve();
  },
  widgetDirectory: '../widget',
});

export const { team, releaseDevice, widget, job } = functions;

/** Adds the caller's address, as Google's front end does in production. */
export const visitor = onRequest((request, response) => {
  request.headers['x-forwarded-for'] ??= LOOPBACK_ADDRESS;
  return (functions.visitor as HttpsFunction)(request, response);
});

/** The emulator never fires schedules, so the stack calls this on a timer. */
export const sweep = onRequest((request, response) =>
  (functions.sweep as HttpsFunction)(request, response),
);
