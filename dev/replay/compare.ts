import type { Message } from '@baton/core/models/message';
import type { Turn } from './chat-file';

type StoredMessage = Pick<Message, 'sender_type' | 'body'>;

/** Describes the first difference, or returns null. AI and system messages are not turns. */
export function findDifference(expectedTurns: Turn[], messages: StoredMessage[]): string | null {
  const storedTurns = messages.flatMap(convertToTurns);
  for (let index = 0; index < Math.max(expectedTurns.length, storedTurns.length); index += 1) {
    const expected = formatTurn(expectedTurns[index]);
    const stored = formatTurn(storedTurns[index]);
    if (expected !== stored) return `turns[${index}]: expected ${expected}, stored ${stored}`;
  }
  return null;
}

function convertToTurns({ sender_type, body }: StoredMessage): Turn[] {
  if (sender_type === 'visitor') return [{ from: 'visitor', text: body }];
  if (sender_type === 'operator') return [{ from: 'agent', text: body }];
  return [];
}

function formatTurn(turn: Turn | undefined): string {
  return turn ? `${turn.from} ${JSON.stringify(turn.text)}` : 'nothing';
}
