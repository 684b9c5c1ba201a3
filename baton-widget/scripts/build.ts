import { resolve } from 'node:path';
import { buildWidget } from './bundle';
import { parseSettings } from './settings';

try {
  const settings = parseSettings(process.env);
  for (const [name, value] of Object.entries(settings)) {
    if (!value)
      console.warn(`${name} is not set in baton-widget/.env, so this widget cannot connect.`);
  }
  await buildWidget({
    chatEntryPath: resolve(import.meta.dirname, '../src/chat.entry.ts'),
    outputDirectory: resolve(import.meta.dirname, '../dist'),
    environment: settings,
  });
} catch (error: unknown) {
  console.error(`The widget build failed. ${String(error)}`);
  process.exitCode = 1;
}
