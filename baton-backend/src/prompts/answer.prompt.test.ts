import type { Message } from '@baton/core/models/message';
import type { Workspace } from '@baton/core/models/workspace';
import { describe, expect, it } from 'vitest';
import { buildAnswerPrompt } from './answer.prompt';

function buildPrompt(
  turns: [Message['sender_type'], string][],
  answeredSeq: number,
  instructions = 'Returns are free.',
) {
  const workspace = { name: 'Fern & Field', ai_instructions: instructions } as Workspace;
  const replies = turns.map(
    ([sender_type, body], index) => ({ sender_type, body, seq: index + 1 }) as Message,
  );
  return buildAnswerPrompt(workspace, replies, answeredSeq);
}

describe('buildAnswerPrompt', () => {
  it('starts with the workspace’s instructions', () => {
    expect(buildPrompt([['visitor', 'Hi']], 0)[0]).toEqual({
      role: 'system',
      content: expect.stringContaining('Returns are free.'),
    });
  });

  it('alternates roles, starting with the visitor', () => {
    const prompt = buildPrompt(
      [
        ['ai', 'a'],
        ['visitor', 'b'],
        ['ai', 'c'],
        ['operator', 'd'],
        ['visitor', 'e'],
        ['visitor', 'f'],
      ],
      2,
    );
    expect(prompt.slice(1)).toEqual([
      { role: 'user', content: 'b' },
      { role: 'assistant', content: 'c\n\nd' },
      { role: 'user', content: 'e\n\nf' },
    ]);
  });

  it('ends with a message that arrived during the previous answer', () => {
    const prompt = buildPrompt(
      [
        ['visitor', 'first'],
        ['visitor', 'second'],
        ['ai', 'answer'],
      ],
      1,
    );
    expect(prompt.slice(1).map(({ content }) => content)).toEqual(['first', 'answer', 'second']);
  });

  it.each(['a', '花'])('stays within 10,000 bytes for 40 messages of 5,000 "%s"', (character) => {
    const prompt = buildPrompt(
      Array(40).fill(['visitor', character.repeat(5000)]),
      0,
      'i'.repeat(4000),
    );
    expect(prompt.at(-1)?.role).toBe('user');
    expect(Buffer.byteLength(prompt.map(({ content }) => content).join(''))).toBeLessThanOrEqual(
      10_000,
    );
  });
});
