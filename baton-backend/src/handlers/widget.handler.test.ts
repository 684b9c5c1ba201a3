import { once } from 'node:events';
import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createWidgetHandler } from './widget.handler';

describe('createWidgetHandler', () => {
  let directory: string;
  let server: Server;

  function fetchFile(fileName: string) {
    return fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}/${fileName}`);
  }

  async function deployFile(fileName: string, source: string) {
    await writeFile(path.join(directory, fileName), source);
    await utimes(path.join(directory, fileName), 0, 0);
  }

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'baton-widget-'));
    await deployFile('widget.js', 'startWidget();');
    server = createWidgetHandler(directory).listen(0, '127.0.0.1');
    await once(server, 'listening');
  });

  afterAll(async () => {
    server.close();
    await rm(directory, { recursive: true });
  });

  it('serves the page script compressed, cacheable and to any origin', async () => {
    const response = await fetchFile('widget.js');

    expect(await response.text()).toBe('startWidget();');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'cache-control': 'public, max-age=300',
      'content-encoding': 'gzip',
      'content-type': 'text/javascript; charset=utf-8',
    });
  });

  it('changes the ETag when the content changes at the same size and modification time', async () => {
    await deployFile('chat.js', 'version(1);');
    const firstResponse = await fetchFile('chat.js');
    await deployFile('chat.js', 'version(2);');
    const secondResponse = await fetchFile('chat.js');

    expect(secondResponse.headers.get('etag')).not.toBe(firstResponse.headers.get('etag'));
  });

  it('serves no other file of the directory', async () => {
    await deployFile('other.js', 'other();');

    expect((await fetchFile('other.js')).status).toBe(404);
  });
});
