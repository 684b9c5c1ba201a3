import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { assertEmulatorPrerequisites, assertPortsAvailable, findChromium } from './prerequisites';
import { TEST_STACK } from './stack';

describe('start-up checks', () => {
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('names a busy port and its service', async () => {
    const server = createServer().listen(0, TEST_STACK.bindAddress);
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    const stack = { ...TEST_STACK, ports: { ...TEST_STACK.ports, shop: port } };

    await expect(assertPortsAvailable(stack, ['shop'])).rejects.toThrow(
      `Port ${port} (shop) is in use.`,
    );
  });

  it('reports that Java is missing', async () => {
    vi.stubEnv('PATH', import.meta.dirname);
    await expect(assertEmulatorPrerequisites()).rejects.toThrow('Java was not found.');
  });

  it('reports that Chromium is missing', () => {
    vi.stubEnv('CHROMIUM_PATH', 'missing-chromium');
    expect(findChromium).toThrow('Chromium was not found.');
  });
});
