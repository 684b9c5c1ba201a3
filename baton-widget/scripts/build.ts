import { resolve } from 'node:path';
import { buildWidget } from './bundle';
import { parseSettings } from './settings';

try {
  await buildWidget({
    entryPath: resolve(import.meta.dirname, '../src/chat.entry.ts'),
    outputDirectory: resolve(import.meta.dirname, '../dist'),
    environment: parseSettings(process.env),
  });
} catch (error: unknown) {
  console.error(`The widget build failed. ${String(error)}`);
  process.exitCode = 1;
}
