import type { Message } from '@baton/core/models/message';

// At about 3 UTF-8 bytes per token, this leaves 700 tokens of a 4,096-token context for the answer.
const MAX_PROMPT_BYTES = 10_000;
const MIN_HISTORY_BYTES = 2000;
const MESSAGE_OVERHEAD_BYTES = 16;

/** The newest messages that fit beside `systemPrompt`. The oldest of them may be truncated. */
export function selectHistory(systemPrompt: string, messages: Message[]): Message[] {
  let remainingBytes = Math.max(
    MIN_HISTORY_BYTES,
    MAX_PROMPT_BYTES - Buffer.byteLength(systemPrompt),
  );
  const history: Message[] = [];
  for (const message of messages.toReversed()) {
    if (remainingBytes <= MESSAGE_OVERHEAD_BYTES) break;
    const { read, written } = new TextEncoder().encodeInto(
      message.body,
      new Uint8Array(remainingBytes),
    );
    history.unshift({ ...message, body: message.body.slice(0, read) });
    remainingBytes -= written + MESSAGE_OVERHEAD_BYTES;
  }
  return history;
}
