import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildWidget } from './bundle';
import { parseSettings } from './settings';

describe('the production widget', () => {
  let outputDirectory: string;
  const readBundle = (fileName: string) => readFile(join(outputDirectory, fileName), 'utf8');

  beforeAll(async () => {
    outputDirectory = await mkdtemp(join(tmpdir(), 'baton-widget-'));
    await buildWidget({
      chatEntryPath: join(import.meta.dirname, '../src/chat.entry.ts'),
      outputDirectory,
      environment: parseSettings({
        FIREBASE_API_KEY: 'example-key',
      }),
    });
  });

  afterAll(() => rm(outputDirectory, { recursive: true }));

  it.each([
    ['widget.js', 12_000],
    ['panel.js', 20_000],
    ['chat.js', 200_000],
  ])('keeps %s within %d bytes after gzip', async (fileName, maxByteCount) => {
    expect(gzipSync(await readBundle(fileName)).length).toBeLessThanOrEqual(maxByteCount);
  });

  it('names a missing setting at start-up', async () => {
    const { startChat } = await import(join(outputDirectory, 'chat.js'));

    expect(startChat).toThrow('the widget was built without FIREBASE_PROJECT_ID');
  });
});
