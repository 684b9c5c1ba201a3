import type { Closeable } from '../http/listen';
import { getFunctionUrl, type Stack } from './stack';

const SWEEP_INTERVAL_MS = 3000;

/** Calls the `sweep` function at an interval, in place of the production schedule. */
export function startSweepTimer(stack: Stack): Closeable {
  const controller = new AbortController();
  const timer = setTimeout(() => void callSweep(), SWEEP_INTERVAL_MS);

  async function callSweep(): Promise<void> {
    const { signal } = controller;
    try {
      const response = await fetch(getFunctionUrl(stack, 'sweep'), { method: 'POST', signal });
      await response.text();
    } catch {
      if (!signal.aborted) console.error('The Functions emulator is not responding.');
    }
    if (!signal.aborted) timer.refresh();
  }

  return {
    close() {
      controller.abort();
      clearTimeout(timer);
      return Promise.resolve();
    },
  };
}
