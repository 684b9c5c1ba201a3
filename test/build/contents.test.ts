import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { AI_PHRASES } from '../../dev/ai/phrases';
import { SEED_ACCOUNTS } from '../../dev/seed/accounts';
import { SHOP_WORKSPACE } from '../../dev/seed/shop-workspace';
import { resolveFromRoot } from '../../dev/stack/paths';
import { DEV_STACK, getFirebaseOptions, LOOPBACK_ADDRESS } from '../../dev/stack/stack';

const { auth, firestore, functions } = DEV_STACK.ports;

const DEV_STRINGS_BY_KIND = {
  'test login': SEED_ACCOUNTS.flatMap(({ email, password }) => [email, password]),
  'stand-in': [
    'last_push',
    'BATON_STACK',
    AI_PHRASES.failure,
    SHOP_WORKSPACE.name,
    SHOP_WORKSPACE.widget_key,
  ],
  'emulator address': [
    ...Object.values(getFirebaseOptions(DEV_STACK)),
    ...[auth, firestore, functions].flatMap((port) => [
      `${LOOPBACK_ADDRESS}:${port}`,
      `localhost:${port}`,
    ]),
  ],
};

function listFiles(directory: string): string[] {
  return readdirSync(resolveFromRoot(directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Returns one `file: text` entry per match. It compares bytes, so it also reads Hermes bytecode. */
function findMatches(directory: string, texts: string[]): string[] {
  return listFiles(directory).flatMap((filePath) => {
    const content = readFileSync(filePath);
    return texts.filter((text) => content.includes(text)).map((text) => `${filePath}: ${text}`);
  });
}

describe.each(['baton-backend/dist', 'baton-widget/dist', 'baton-mobile/dist'])(
  '%s',
  (directory) => {
    it.each(Object.entries(DEV_STRINGS_BY_KIND))('contains no %s', (_kind, texts) => {
      expect(findMatches(directory, texts)).toEqual([]);
    });
  },
);

describe('the app export', () => {
  it.each([
    ['ios', '.hbc'],
    ['android', '.hbc'],
    ['web', '.js'],
  ])('contains the screens for %s in a %s bundle', (platform, extension) => {
    const matches = findMatches(`baton-mobile/dist/_expo/static/js/${platform}`, [
      'Continue with Google',
    ]);
    expect(matches).toEqual([expect.stringContaining(`${extension}: `)]);
  });
});
