import path from 'node:path';
import { execa } from 'execa';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ExpoOptions {
  /** The Expo project's directory, relative to the repository root. */
  project: 'baton-mobile' | 'dev/app';
  env?: Record<string, string>;
  stdout?: 'inherit' | 'pipe';
  signal?: AbortSignal;
}

/** Runs the Expo CLI without network access. Rejects if it fails or `signal` aborts. */
export async function runExpo(
  args: string[],
  { project, env, stdout = 'inherit', signal }: ExpoOptions,
): Promise<void> {
  await execa('expo', args, {
    cwd: path.resolve(import.meta.dirname, '..', project),
    env: { ...OFFLINE_ENVIRONMENT, ...env },
    preferLocal: true,
    stdio: ['ignore', stdout, 'inherit'],
    cancelSignal: signal,
  });
}
