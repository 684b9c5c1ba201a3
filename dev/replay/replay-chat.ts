import { setTimeout as sleep } from 'node:timers/promises';
import { isRefusal } from '@baton/core/errors';
import { MAX_LENGTH } from '@baton/core/limits';
import { truncateText } from '@baton/core/text/characters';
import type { TeamCommandRunner, VisitorCommandRunner } from '../client/commands';
import type { Chat } from './chat-file';

const RATE_LIMIT_RETRY_DELAY_MS = 2000;

interface Participants {
  runOperatorCommand: TeamCommandRunner;
  runVisitorCommand: VisitorCommandRunner;
}

/** Sends the turns of `chat`, with a takeover after the first. Returns the conversation's id. */
export async function replayChat(
  chat: Chat,
  { runOperatorCommand, runVisitorCommand }: Participants,
): Promise<string> {
  // The chat's id becomes the visitor's name, so that a search in the app finds it.
  const name = truncateText(chat.id, MAX_LENGTH.displayName);
  let conversation_id = '';
  for (const [index, { from, text: body }] of chat.turns.entries()) {
    if (from === 'visitor') {
      ({ conversation_id } = await retryWhileRateLimited(() =>
        runVisitorCommand('sendMessage', { body, name }),
      ));
    } else {
      await runOperatorCommand('sendMessage', {
        conversation_id,
        kind: 'reply',
        body,
        take_over: true,
      });
    }
    if (index === 0) await runOperatorCommand('takeOver', { conversation_id });
  }
  return conversation_id;
}

async function retryWhileRateLimited<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    if (!isRefusal(error, 'RATE_LIMITED')) throw error;
    await sleep(RATE_LIMIT_RETRY_DELAY_MS);
    return retryWhileRateLimited(sendRequest);
  }
}
