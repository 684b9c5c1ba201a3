import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createAiClient, type AiSettings, type CompletionOptions } from './ai.client';

function createChunk(content: string | null) {
  return { choices: [{ delta: { content } }] };
}

function writeEvents(response: ServerResponse, events: object[]) {
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  for (const event of events) response.write(`data: ${JSON.stringify(event)}\n\n`);
  return response;
}

async function startServer(
  respond: (response: ServerResponse) => void,
  settings: Partial<AiSettings> = {},
) {
  const requestHeaders: IncomingHttpHeaders[] = [];
  const server = createServer((request, response) => {
    requestHeaders.push(request.headers);
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  const client = createAiClient({ baseUrl, model: 'test', ...settings });
  const createCompletion = (options?: CompletionOptions) =>
    client.createCompletion([{ role: 'user', content: 'Hello' }], options);
  return { createCompletion, requestHeaders };
}

describe('the AI client', () => {
  it.each([
    ['no choices field', { usage: { total_tokens: 3 } }],
    ['empty choices', { choices: [] }],
    ['no delta', { choices: [{ finish_reason: null }] }],
    ['null content', createChunk(null)],
    ['reasoning beside the answer', { choices: [{ delta: { reasoning_content: 'Hmm' } }] }],
  ])('skips a chunk with %s', async (_, chunk) => {
    const { createCompletion } = await startServer((response) =>
      writeEvents(response, [createChunk('Hi '), chunk, createChunk('there')]).end(
        'data: [DONE]\n\n',
      ),
    );
    await expect(createCompletion()).resolves.toBe('Hi there');
  });

  it('rejects an error inside a 200 stream', async () => {
    const { createCompletion } = await startServer((response) =>
      writeEvents(response, [createChunk('Hi'), { error: { message: 'overloaded' } }]).end(),
    );
    await expect(createCompletion()).rejects.toThrow('overloaded');
  });

  it('rejects an HTTP error', async () => {
    const { createCompletion } = await startServer((response) => response.writeHead(500).end());
    await expect(createCompletion()).rejects.toMatchObject({ status: 500 });
  });

  it('rejects a partial answer when the connection closes', async () => {
    const { createCompletion } = await startServer((response) =>
      writeEvents(response, [createChunk('Hi')]).socket?.end(),
    );
    await expect(createCompletion()).rejects.toThrow();
  });

  it('rejects a partial answer at the timeout', async () => {
    const { createCompletion } = await startServer(
      (response) => writeEvents(response, [createChunk('Hi')]),
      { timeoutMs: 300 },
    );
    await expect(createCompletion()).rejects.toThrow(/aborted/);
  });

  it('rejects a partial answer when the caller aborts', async () => {
    const controller = new AbortController();
    const { createCompletion } = await startServer((response) =>
      writeEvents(response, [createChunk('Hi')]),
    );
    await expect(
      createCompletion({ signal: controller.signal, onProgress: () => controller.abort() }),
    ).rejects.toThrow(/aborted/);
  });

  it.each([
    [undefined, undefined],
    ['secret', 'Bearer secret'],
  ])('with the key %s sends the authorization header %s', async (apiKey, expected) => {
    const { createCompletion, requestHeaders } = await startServer(
      (response) => writeEvents(response, []).end(),
      { apiKey },
    );
    await createCompletion();
    expect(requestHeaders.map(({ authorization }) => authorization)).toEqual([expected]);
  });
});
