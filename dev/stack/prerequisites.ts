import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import which from 'which';
import { ScriptError } from './script';
import type { ServiceName, Stack } from './stack';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export async function assertEmulatorPrerequisites(): Promise<void> {
  // macOS has a `java` stub on PATH even when no runtime is installed, so the command must run.
  const java = await execa('java', ['-version'], { reject: false });
  if (java.failed) {
    throw new ScriptError('Java was not found. The Firestore emulator needs a JDK on PATH.');
  }
  if (!(await which('firebase', { nothrow: true }))) {
    throw new ScriptError(
      'The Firebase CLI was not found. Install it with: npm install --global firebase-tools@14',
    );
  }
}

export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const command of CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new ScriptError('Chromium was not found. Add it to PATH, or set CHROMIUM_PATH.');
}

export async function assertPortsAvailable(stack: Stack, services: ServiceName[]): Promise<void> {
  for (const service of services) {
    const port = stack.ports[service];
    const server = createServer((socket) => socket.destroy()).listen(port, stack.bindAddress);
    await once(server, 'listening').catch((cause: unknown) => {
      throw new ScriptError(
        `Port ${port} (${service}) is in use. Stop the process that listens on it and try again.`,
        { cause },
      );
    });
    await once(server.close(), 'close');
  }
}
