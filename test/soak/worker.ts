// One function worker: serves the real callables, and runs jobs and sweeps when the soak asks.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { runJob } from '@baton/backend/services/job.service';
import { runSweep } from '@baton/backend/services/sweep.service';
import { startBackend } from '@baton/backend/start';
import { getOneMessage, sendMessage } from 'execa';
import express, { type RequestHandler } from 'express';
import { initializeApp } from 'firebase-admin/app';
import { createDevContext } from '../../dev/functions/context';
import { connectAdminApp } from '../../dev/stack/admin-app';
import { stack } from '../support/stack';
import { createFaultyAi } from './faulty-ai';
import { SeededRandom } from './random';

/** The backend's clock runs this much faster, so leases and auto-return expire within a run. */
const CLOCK_RATE = 20;

export interface WorkerOptions {
  projectId: string;
  seed: string;
  clockOrigin: number;
}

const { projectId, seed, clockOrigin } = (await getOneMessage()) as WorkerOptions;
const getTime = (): number => clockOrigin + (Date.now() - clockOrigin) * CLOCK_RATE;
const context = {
  ...createDevContext(stack, connectAdminApp(stack, projectId)),
  getTime,
  ai: createFaultyAi(new SeededRandom(seed), getTime),
};
// Callables verify ID tokens with the default app, and clients sign in to the stack's project.
initializeApp({ projectId: stack.projectId });
const functions = startBackend({ createContext: () => context, runJob, widgetDirectory: '.' });

const server = express()
  .use(express.json({ limit: '10mb' }))
  .post('/:project/:region/team', functions.team as RequestHandler)
  .post('/:project/:region/visitor', functions.visitor as RequestHandler)
  .post('/jobs/:id', async (request, response) =>
    response.send(await runJob(context, request.params.id)),
  )
  .post('/sweep', async (_request, response) => response.send(await runSweep(context)))
  .listen(0, stack.host);
await once(server, 'listening');
process.on('disconnect', () => process.exit());
await sendMessage((server.address() as AddressInfo).port);
