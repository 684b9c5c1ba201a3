import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  readValue: () => Promise<Value | false | null | undefined>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await readValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
}
