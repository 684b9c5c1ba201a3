import { execa } from 'execa';
import { OFFLINE_EXPO_ENVIRONMENT } from './offline-environment';
import { resolveFromRoot } from './paths';

interface ExpoOptions {
  /** The Expo project's directory, relative to the repository root. */
  project: 'baton-mobile' | 'dev/app';
  env?: Record<string, string>;
  signal: AbortSignal;
}

/** Runs the Expo CLI without network access. Rejects if it fails or `signal` aborts. */
export async function runExpo(
  args: string[],
  { project, env, signal }: ExpoOptions,
): Promise<void> {
  await execa('expo', args, {
    cwd: resolveFromRoot(project),
    env: { ...OFFLINE_EXPO_ENVIRONMENT, ...env },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    cancelSignal: signal,
  });
}
