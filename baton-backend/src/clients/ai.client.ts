import OpenAI from 'openai';

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_OUTPUT_LENGTH = 200_000;

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface CompletionOptions {
  signal?: AbortSignal;
  /** Called after each chunk with the output so far. */
  onProgress?: (output: string) => void;
}

export interface AiClient {
  /** Resolves with the model's raw output. Rejects on an error, a timeout or an abort. */
  createCompletion(messages: ChatMessage[], options?: CompletionOptions): Promise<string>;
}

export interface AiSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs?: number;
}

/** A client for any server that implements OpenAI's chat completions protocol. */
export function createAiClient({
  baseUrl,
  model,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: AiSettings): AiClient {
  const client = new OpenAI({
    baseURL: baseUrl,
    // The constructor requires a key. A null header omits it from requests.
    apiKey: apiKey || 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    maxRetries: 0,
  });

  return {
    async createCompletion(messages, options = {}) {
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      const signal = options.signal
        ? AbortSignal.any([options.signal, timeoutSignal])
        : timeoutSignal;
      const stream = await client.chat.completions.create(
        { model, messages, stream: true },
        { signal },
      );

      let output = '';
      for await (const chunk of stream) {
        // Some servers send chunks without `choices` or `delta`.
        output += chunk.choices?.[0]?.delta?.content ?? '';
        if (output.length > MAX_OUTPUT_LENGTH) break;
        options.onProgress?.(output);
      }
      // An aborted stream ends without an error, which would pass a partial answer as complete.
      timeoutSignal.throwIfAborted();
      options.signal?.throwIfAborted();
      return output;
    },
  };
}
