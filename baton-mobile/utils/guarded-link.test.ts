import { expect, it } from 'vitest';
import { parseGuardedLink } from './guarded-link';

it.each([
  ['baton://conversation/a1-b2', '/conversation/a1-b2'],
  ['baton:///conversation/a1?messageId=m.2', '/conversation/a1?messageId=m.2'],
  ['https://inbox.example.com/conversation/a1#fragment', '/conversation/a1'],
  ['https://inbox.example.com/admin/team', '/admin/team'],
])('extracts the route from %s', (url, expectedPath) => {
  expect(parseGuardedLink(url)).toBe(expectedPath);
});

it.each([null, 'baton://sign-in', 'baton://conversation/', 'https://settings.example.com/'])(
  'returns null for %s',
  (url) => {
    expect(parseGuardedLink(url)).toBeNull();
  },
);
