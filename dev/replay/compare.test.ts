import { describe, expect, it } from 'vitest';
import type { Turn } from './chat-file';
import { findDifference } from './compare';

const TURNS: Turn[] = [
  { from: 'visitor', text: 'Hello' },
  { from: 'agent', text: 'Hi' },
];
const QUESTION = { sender_type: 'visitor', body: 'Hello' } as const;
const REPLY = { sender_type: 'operator', body: 'Hi' } as const;

describe('findDifference', () => {
  it('ignores AI and system messages', () => {
    const otherMessages = [
      { sender_type: 'ai', body: 'Welcome' },
      { sender_type: 'system', body: 'Taken over by Ben' },
    ] as const;
    expect(findDifference(TURNS, [QUESTION, ...otherMessages, REPLY])).toBeNull();
  });

  it('reports a missing message', () => {
    expect(findDifference(TURNS, [QUESTION])).toBe('turns[1]: expected agent "Hi", stored nothing');
  });

  it('reports a duplicate message', () => {
    expect(findDifference(TURNS, [QUESTION, REPLY, REPLY])).toBe(
      'turns[2]: expected nothing, stored agent "Hi"',
    );
  });

  it('reports reordered messages', () => {
    expect(findDifference(TURNS, [REPLY, QUESTION])).toBe(
      'turns[0]: expected visitor "Hello", stored agent "Hi"',
    );
  });
});
