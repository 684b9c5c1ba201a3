import { buildMember } from '@baton/core/test/builders';
import { expect, it } from 'vitest';
import { sortAssignees } from './assignees';

it('sorts the signed-in member first, then online members by name, then away members', () => {
  const members = [
    buildMember('ana', { display_name: 'Ana', availability: 'away' }),
    buildMember('finn', { display_name: 'Finn', availability: 'online' }),
    buildMember('emile', { display_name: 'émile', availability: 'online' }),
    buildMember('zoe', { display_name: 'Zoe', availability: 'away' }),
  ];

  expect(sortAssignees(members, 'zoe').map(({ id }) => id)).toEqual([
    'zoe',
    'emile',
    'finn',
    'ana',
  ]);
});
