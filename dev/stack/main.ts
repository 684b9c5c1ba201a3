import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { SEED_ACCOUNTS } from '../seed/accounts';
import { runExpo } from '../../scripts/expo';
import { assertPortsAvailable } from './prerequisites';
import { runScript, ScriptError } from './script';
import { DEV_STACK, getOrigin, type Stack } from './stack';
import { startStack } from './start-stack';

await runScript(async (signal) => {
  const { values: options } = parseArgs({
    options: { app: { type: 'boolean', default: false }, lan: { type: 'boolean', default: false } },
  });
  const stack = options.lan
    ? { ...DEV_STACK, host: getLanAddress(), bindAddress: '0.0.0.0' }
    : DEV_STACK;
  if (options.app) await assertPortsAvailable(stack, ['app']);

  if (options.lan) console.log('Anyone on this network can read and change the emulators’ data.');
  console.log('Starting the emulators and the stand-in servers…');
  const runningStack = await startStack(stack, { signal, isSeeded: true });
  try {
    signal.throwIfAborted();
    printSummary(stack, { hasApp: options.app, isLan: options.lan });
    await (options.app ? serveApp(stack, options.lan, signal) : once(signal, 'abort'));
  } finally {
    console.log('\nStopping…');
    await runningStack.close();
  }
});

/** `REACT_NATIVE_PACKAGER_HOSTNAME` selects the address on a machine that has several. */
function getLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new ScriptError('--lan needs a network interface with an IPv4 address.');
  return address;
}

function serveApp(stack: Stack, isLan: boolean, signal: AbortSignal): Promise<void> {
  return runExpo(['start', isLan ? '--lan' : '--localhost', '--port', String(stack.ports.app)], {
    project: 'dev/app',
    env: { EXPO_PUBLIC_BATON_STACK: stack.name, REACT_NATIVE_PACKAGER_HOSTNAME: stack.host },
    signal,
  });
}

function printSummary(stack: Stack, { hasApp, isLan }: { hasApp: boolean; isLan: boolean }): void {
  console.log('\nBaton is ready. Press Ctrl-C to stop it.\n');
  if (hasApp) console.log(`  App        ${getOrigin(stack, 'app')}`);
  if (hasApp && isLan) console.log(`  Expo Go    exp://${stack.host}:${stack.ports.app}`);
  console.log(`  Demo shop  ${getOrigin(stack, 'shop')}`);
  console.log(`  Mailbox    ${getOrigin(stack, 'mailbox')}\n\nTest logins:\n`);
  for (const { purpose, email, password } of SEED_ACCOUNTS) {
    console.log(`  ${purpose.padEnd(17)}${email.padEnd(29)}${password}`);
  }
  console.log();
}
