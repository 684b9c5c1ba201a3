import { describe, expect, it } from 'vitest';
import { parseAiOutput, parsePartialAnswer } from './output';

describe('parseAiOutput', () => {
  it.each([
    [' Hello \n', 'Hello', null],
    ['<think>Maybe [[handoff]]?\n</think>\nHello', 'Hello', null],
    ['The user greets me.</think>Hello', 'Hello', null],
    ['<think>Never finished', '', null],
    ['One moment. [[handoff]] wants\na refund', 'One moment.', 'wants a refund'],
    ['[[ HANDOFF ]]', '', ''],
  ])('parses %j', (output, body, handoffReason) => {
    expect(parseAiOutput(output)).toEqual({ body, handoffReason });
  });

  it('truncates an answer to the message limit', () => {
    expect(parseAiOutput('a'.repeat(9000)).body).toHaveLength(5000);
  });
});

describe('parsePartialAnswer', () => {
  it.each(['Sure. [', 'Sure. [[hand', 'Sure. [[handoff]', 'Sure. <thi'])(
    'hides the incomplete marker in %j',
    (output) => {
      expect(parsePartialAnswer(output)).toBe('Sure.');
    },
  );
});
