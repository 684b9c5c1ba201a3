import path from 'node:path';
import type { Stack } from './stack';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export function resolveFromRoot(...segments: string[]): string {
  return path.join(ROOT_DIRECTORY, ...segments);
}

/**
 * Resolves a path among the generated files of `stack`. They are not under `.cache` because the
 * Functions emulator does not watch hidden directories.
 */
export function resolveStackOutput(stack: Stack, ...segments: string[]): string {
  return resolveFromRoot('dev/dist', stack.name, ...segments);
}
