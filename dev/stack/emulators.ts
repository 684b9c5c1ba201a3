import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import type { Closeable } from '../http/listen';
import { openEmulatorLog } from './emulator-log';
import {
  getOfflineGoogleEnvironment,
  OFFLINE_FIREBASE_CLI_ENVIRONMENT,
} from './offline-environment';
import { resolveFromRoot, resolveStackOutput } from './paths';
import { ScriptError } from './script';
import { getFunctionUrl, LOOPBACK_ADDRESS, type Stack } from './stack';

// The first start also downloads the Firestore emulator.
const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

// `emulators:exec` shuts the emulators down when its command exits. This command exits when stdin
// closes, so Java is stopped even if this process is killed.
const WAIT_FOR_STDIN_CLOSE = 'node -e "process.stdin.resume()"';

/** Starts the Auth, Firestore and Functions emulators, and resolves once the functions respond. */
export async function startEmulators(stack: Stack, signal?: AbortSignal): Promise<Closeable> {
  const workingDirectory = resolveStackOutput(stack);
  await writeJson(path.join(workingDirectory, 'firebase.json'), createFirebaseConfig(stack));
  // The CLI downloads its message of the day unless its config store records a recent download.
  await writeJson(path.join(workingDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });

  const log = openEmulatorLog(path.join(workingDirectory, 'emulators.log'));
  const subprocess = execa({
    cwd: workingDirectory,
    env: {
      ...getOfflineGoogleEnvironment(stack),
      ...OFFLINE_FIREBASE_CLI_ENVIRONMENT,
      XDG_CONFIG_HOME: workingDirectory,
      // A worker serves one request at a time and uses about 140 MB.
      FUNCTIONS_EMULATOR_PARALLEL: '8',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Discovery over HTTP would take a random port from 8000 to 9000, which may be a stand-in's.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
    stdout: log.stream,
    stderr: log.stream,
    // Keeps Ctrl-C from reaching the CLI, which abandons Java when it receives a second signal.
    detached: true,
    reject: false,
  })`firebase emulators:exec --only auth,firestore,functions --project ${stack.projectId}
    --log-verbosity QUIET ${WAIT_FOR_STDIN_CLOSE}`;

  async function close(): Promise<void> {
    subprocess.stdin.end();
    await subprocess;
    log.close();
  }

  try {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await areFunctionsLoaded(stack))) {
      if (subprocess.exitCode !== null || Date.now() > deadline) {
        throw new ScriptError(`The emulators did not start. See the logs in ${workingDirectory}.`);
      }
      await sleep(POLL_INTERVAL_MS, undefined, { signal });
    }
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}

/** Runs `action` while the emulator drops Firestore events. Re-enabling restarts the workers. */
export async function runWithoutTriggers(stack: Stack, action: () => Promise<void>): Promise<void> {
  const hubUrl = `http://${LOOPBACK_ADDRESS}:${stack.ports.hub}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  await action();
  await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
}

function createFirebaseConfig({ bindAddress, ports }: Stack): object {
  return {
    firestore: { rules: resolveFromRoot('baton-backend/firestore.rules') },
    functions: { source: 'functions', runtime: `nodejs${parseInt(process.versions.node, 10)}` },
    emulators: {
      auth: { host: bindAddress, port: ports.auth },
      firestore: {
        host: bindAddress,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host: bindAddress, port: ports.functions },
      hub: { host: LOOPBACK_ADDRESS, port: ports.hub },
      logging: { host: LOOPBACK_ADDRESS, port: ports.logging },
      eventarc: { host: LOOPBACK_ADDRESS, port: ports.eventarc },
      tasks: { host: LOOPBACK_ADDRESS, port: ports.tasks },
      ui: { enabled: false },
      // Race tests and rules tests use project ids of their own.
      singleProjectMode: false,
    },
  };
}

function areFunctionsLoaded(stack: Stack): Promise<boolean> {
  return fetch(getFunctionUrl(stack, 'team'), { method: 'OPTIONS' }).then(
    (response) => response.ok,
    () => false,
  );
}

async function writeJson(filePath: string, value: object): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}
