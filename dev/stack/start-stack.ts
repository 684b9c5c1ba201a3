import { startAiServer } from '../ai/server';
import { startGoogleChooser } from '../google/server';
import type { Closeable } from '../http/listen';
import { startMailbox } from '../mailbox/server';
import { seedStack } from '../seed/seed';
import { startShop } from '../shop/server';
import { startEmulators } from './emulators';
import { startFunctionsBundler } from './functions-bundle';
import { assertEmulatorPrerequisites, assertPortsAvailable } from './prerequisites';
import type { ServiceName, Stack } from './stack';
import { startSweepTimer } from './sweep-timer';
import { warmUpFunctions } from './warm-up';

export interface StackOptions {
  /** Cancels start-up. */
  signal?: AbortSignal;
  isSeeded?: boolean;
  /** Replaces the dev functions entry. Relative to the repository root. */
  functionsEntry?: string;
}

/** Starts every service of `stack` but the app. If start-up fails, it stops those that started. */
export async function startStack(
  stack: Stack,
  { signal, isSeeded, functionsEntry }: StackOptions = {},
): Promise<Closeable> {
  await assertEmulatorPrerequisites();
  const serviceNames = Object.keys(stack.ports) as ServiceName[];
  await assertPortsAvailable(
    stack,
    serviceNames.filter((name) => name !== 'app'),
  );

  const services: Closeable[] = [];
  async function close(): Promise<void> {
    await Promise.allSettled(services.map((service) => service.close()));
  }

  try {
    services.push(await startFunctionsBundler(stack, functionsEntry));
    services.push(await startEmulators(stack, signal));
    services.push(await startAiServer(stack));
    services.push(await startMailbox(stack));
    services.push(await startGoogleChooser(stack));
    if (isSeeded) await seedStack(stack);
    signal?.throwIfAborted();
    await warmUpFunctions(stack);
    services.push(startSweepTimer(stack));
    services.push(await startShop(stack));
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}
