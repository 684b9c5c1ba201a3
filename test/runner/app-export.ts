import express from 'express';
import { startHttpServer, type Closeable } from '../../dev/http/listen';
import { runExpo } from '../../scripts/expo';
import { resolveStackOutput } from '../../dev/stack/paths';
import type { Stack } from '../../dev/stack/stack';

/** Builds the web version of the dev app, connected to `stack`. */
export function exportApp(stack: Stack, signal: AbortSignal): Promise<void> {
  return runExpo(
    ['export', '--platform', 'web', '--output-dir', resolveStackOutput(stack, 'app')],
    {
      project: 'dev/app',
      env: { EXPO_PUBLIC_BATON_STACK: stack.name },
      stdout: 'pipe',
      signal,
    },
  );
}

/** Serves the output of `exportApp` as a single-page application. */
export function startAppServer(stack: Stack): Promise<Closeable> {
  const root = resolveStackOutput(stack, 'app');
  const app = express()
    .use(express.static(root))
    .get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root }));
  return startHttpServer(stack, 'app', app);
}
