import { once } from 'node:events';
import { runScript } from '../../dev/stack/script';
import { runWithTestStack } from './test-stack';

// Playwright's `webServer`: serves the test stack and the app until it receives a signal.
await runScript((signal) => {
  const termination = once(signal, 'abort');
  return runWithTestStack(signal, (waitForApp) => Promise.all([waitForApp(), termination]));
});
