import type { AiClient, ChatMessage, CompletionOptions } from '@baton/backend/clients/ai.client';
import { waitUntil } from '../../dev/client/wait';

export interface AiRequest extends CompletionOptions {
  prompt: ChatMessage[];
  resolve: (output: string) => void;
  reject: (error: Error) => void;
}

/** An AI client whose requests the test settles. It ignores aborts, as a late response would. */
export class ManualAiClient implements AiClient {
  private readonly requests: AiRequest[] = [];

  createCompletion(prompt: ChatMessage[], options?: CompletionOptions): Promise<string> {
    return new Promise((resolve, reject) =>
      this.requests.push({ ...options, prompt, resolve, reject }),
    );
  }

  waitForRequest(): Promise<AiRequest> {
    return waitUntil('the AI receives a request', () => Promise.resolve(this.requests.shift()));
  }
}
