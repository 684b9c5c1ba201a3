import { describe, expect, it } from 'vitest';
import { parseChatFile } from './chat-file';

function createLine(turn: object = {}): string {
  return JSON.stringify({ id: 'chat', turns: [{ from: 'visitor', text: 'Hello', ...turn }] });
}

describe('parseChatFile', () => {
  it('accepts a byte order mark, CRLF and blank lines', () => {
    const chats = parseChatFile(`\ufeff${createLine()}\r\n\r\n${createLine()}\r\n`);
    expect(chats.map((chat) => chat.lineNumber)).toEqual([1, 3]);
  });

  it('ignores case and outer spaces in the sender', () => {
    expect(parseChatFile(createLine({ from: ' Visitor ' }))[0]?.turns[0]?.from).toBe('visitor');
  });

  it('changes text only by trimming it', () => {
    expect(parseChatFile(createLine({ text: ' 你好  <b>\n👋 ' }))[0]?.turns[0]?.text).toBe(
      '你好  <b>\n👋',
    );
  });

  it.each([
    ['invalid JSON', '{"id":', 'Line 2: invalid JSON'],
    ['an unknown sender', createLine({ from: 'bot' }), 'Line 2, turns[0].from:'],
    ['empty text', createLine({ text: ' ' }), 'Line 2, turns[0].text: A message can’t be empty.'],
    [
      'oversized text',
      createLine({ text: 'a'.repeat(5001) }),
      'Line 2, turns[0].text: A message can be at most 5,000',
    ],
    [
      'an agent as the first sender',
      createLine({ from: 'agent' }),
      'Line 2, turns: The first turn',
    ],
  ])('names the line that has %s', (_description, line, expectedMessage) => {
    expect(() => parseChatFile(`${createLine()}\n${line}`)).toThrow(expectedMessage);
  });

  it('rejects a file without chats', () => {
    expect(() => parseChatFile('\n')).toThrow('The file contains no chats.');
  });
});
