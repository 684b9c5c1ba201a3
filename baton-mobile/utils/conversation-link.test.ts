import { expect, it } from 'vitest';
import { parseConversationLink } from './conversation-link';

it.each([
  'baton://conversation/a1-b2',
  'baton:///conversation/a1-b2',
  'https://inbox.example.com/conversation/a1-b2#fragment',
])('extracts the conversation route from %s', (url) => {
  expect(parseConversationLink(url)).toBe('/conversation/a1-b2');
});

it('keeps the query that names a message', () => {
  expect(parseConversationLink('baton://conversation/a1?messageId=m.2')).toBe(
    '/conversation/a1?messageId=m.2',
  );
});

it.each([null, 'baton://admin/team', 'baton://conversation/'])('returns null for %s', (url) => {
  expect(parseConversationLink(url)).toBeNull();
});
