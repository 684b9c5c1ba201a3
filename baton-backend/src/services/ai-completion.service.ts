import { RefusalError } from '@baton/core/errors';
import { warn } from 'firebase-functions/logger';
import type { ChatMessage, CompletionOptions } from '../clients/ai.client';
import type { BackendContext } from '../context';
import { parseAiOutput, type AiOutput } from '../prompts/output';
import { describeError } from './describe-error';

/** Refuses with `AI_UNAVAILABLE` on an error, a timeout, an empty output or no configured server. */
export async function generateOutput(
  { ai }: BackendContext,
  prompt: ChatMessage[],
  options: CompletionOptions = {},
): Promise<AiOutput> {
  try {
    const output = parseAiOutput((await ai?.createCompletion(prompt, options)) ?? '');
    if (output.body !== '' || output.handoffReason !== null) return output;
    warn(ai ? 'The AI server returned an empty answer.' : 'AI_BASE_URL is not set.');
  } catch (error: unknown) {
    if (!options.signal?.aborted) warn('The AI request failed.', describeError(error));
  }
  throw new RefusalError({ code: 'AI_UNAVAILABLE' });
}
