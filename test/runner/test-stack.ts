import { assertPortsAvailable, findChromium } from '../../dev/stack/prerequisites';
import { startStack, type StackOptions } from '../../dev/stack/start-stack';
import { isStackRunning, stack } from '../support/stack';
import { exportApp, startAppServer } from './app-export';

/**
 * Starts the stack unless it is running, runs `action`, and stops what it started. The app is
 * exported in the background; `waitForApp` resolves once it is served.
 */
export async function runWithTestStack(
  signal: AbortSignal,
  action: (waitForApp: () => Promise<unknown>) => Promise<unknown>,
  options: Omit<StackOptions, 'signal'> = {},
): Promise<void> {
  findChromium();
  if (isStackRunning) {
    await action(() => Promise.resolve());
    return;
  }
  await assertPortsAvailable(stack, ['app']);

  const exportController = new AbortController();
  const appExport = exportApp(stack, AbortSignal.any([signal, exportController.signal]));
  const backendStart = startStack(stack, { ...options, signal });
  // The app's port opens last, so a response from it means that everything is ready.
  const appStart = Promise.all([backendStart, appExport]).then(() => startAppServer(stack));
  const startResults = Promise.allSettled([backendStart, appStart]);
  try {
    await backendStart;
    await action(() => appStart);
  } finally {
    exportController.abort();
    for (const result of await startResults) {
      if (result.status === 'fulfilled') await result.value.close();
    }
  }
}
