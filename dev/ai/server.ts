import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import express, { type Response } from 'express';
import { z } from 'zod';
import { startHttpServer, type Closeable } from '../http/listen';
import type { Stack } from '../stack/stack';
import { chatMessageSchema, planCompletion } from './completion';

const requestSchema = z.object({
  model: z.string(),
  messages: z.array(chatMessageSchema).min(1),
  stream: z.literal(true),
});

/** Holds completions in mid-stream until a test releases them. */
class PauseRegistry {
  readonly #releasedIds = new Set<string>();
  readonly #releases = new EventEmitter();

  release(pauseId: string): void {
    this.#releasedIds.add(pauseId);
    this.#releases.emit(pauseId);
  }

  async waitForRelease(pauseId: string): Promise<void> {
    if (!this.#releasedIds.has(pauseId)) await once(this.#releases, pauseId);
  }
}

/** Starts a scripted server for the streaming form of OpenAI's chat completions protocol. */
export function startAiServer(stack: Stack): Promise<Closeable> {
  const pauses = new PauseRegistry();
  const app = express().use(express.json({ limit: '1mb' }));

  app.post('/v1/chat/completions', async (request, response) => {
    const { data, error } = requestSchema.safeParse(request.body);
    if (error) return sendError(response, 400, z.prettifyError(error));
    const completion = planCompletion(data.messages);
    if (!completion) return sendError(response, 500, 'Scripted failure.');

    response.type('text/event-stream');
    const words = completion.text.split(/(?<= )/);
    for (const [index, word] of words.entries()) {
      if (completion.pauseId && index === Math.floor(words.length / 2)) {
        await pauses.waitForRelease(completion.pauseId);
      }
      if (response.destroyed) return;
      writeChunk(response, data.model, { delta: { content: word }, finish_reason: null });
      await sleep(completion.wordDelayMs);
    }
    writeChunk(response, data.model, { delta: {}, finish_reason: 'stop' });
    response.end('data: [DONE]\n\n');
  });

  app.delete('/pauses/:pauseId', (request, response) => {
    pauses.release(request.params.pauseId);
    response.sendStatus(204);
  });

  return startHttpServer(stack, 'ai', app);
}

function writeChunk(response: Response, model: string, choice: object): void {
  const chunk = { object: 'chat.completion.chunk', model, choices: [{ index: 0, ...choice }] };
  response.write(`data: ${JSON.stringify(chunk)}\n\n`);
}

function sendError(response: Response, status: number, message: string): void {
  response.status(status).json({ error: { message } });
}
