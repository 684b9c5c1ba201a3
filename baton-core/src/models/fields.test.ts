import { describe, expect, it } from 'vitest';
import { emailSchema, idSchema } from './fields';
import { messageBodySchema } from './message';

describe('a message body', () => {
  it('counts an emoji sequence as one character', () => {
    expect(messageBodySchema.safeParse('👨‍👩‍👧'.repeat(5000)).success).toBe(true);
  });

  it.each([
    ['5,001 characters', 'a'.repeat(5001), 'A message can be at most 5,000 characters.'],
    [
      'one letter with 100,000 accents',
      `a${'\u0301'.repeat(100_000)}`,
      'A message can be at most 5,000 characters.',
    ],
    ['only whitespace', ' \n\u3000', 'A message can’t be empty.'],
  ])('rejects %s', (_, body, message) => {
    expect(messageBodySchema.safeParse(body).error?.issues).toMatchObject([{ message }]);
  });

  it('replaces a lone surrogate, which UTF-8 cannot encode', () => {
    expect(messageBodySchema.parse('a\ud83d 😀')).toBe('a\ufffd 😀');
  });
});

describe('an email address', () => {
  it('ignores case and outer spaces', () => {
    expect(emailSchema.parse(' Ana@Example.COM ')).toBe('ana@example.com');
  });

  it.each(["a.o'neil+shop@mail.example.co.uk", '-a-@my--shop.example', 'zoë@bücher.example'])(
    'accepts %j',
    (email) => {
      expect(emailSchema.safeParse(email).success).toBe(true);
    },
  );

  it.each([
    'ana',
    'ana@example',
    'a b@example.com',
    'ana@example.com\nBcc: x@example.com',
    'a..b@example.com',
    '.a@example.com',
    'a.@example.com',
    'a@example..com',
    'a@-example.com',
    'a@example-.com',
    'a@example.-com',
    'a@example.com-',
  ])('rejects %j', (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  });
});

describe('a client id', () => {
  it.each(['', 'a.1', 'a/b', '__name__', 'a'.repeat(65)])('rejects %j', (id) => {
    expect(idSchema.safeParse(id).success).toBe(false);
  });
});
