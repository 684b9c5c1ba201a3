import { describe, expect, it } from 'vitest';
import { findMentions } from './mentions';

const MEMBERS = Object.entries({
  ben: 'Ben Okafor',
  anaReyes: 'Ana Reyes',
  anaLima: 'Ana Lima',
  zoe: 'Zoë',
  isil: 'Işıl',
  wang: '王伟',
  omar: 'عمر',
}).map(([id, display_name]) => ({ id, display_name }));

describe('findMentions', () => {
  it.each([
    ['@Ben check refund', ['ben']],
    ['cc @ben  okafor, thanks', ['ben']],
    ['@Ana Lima and @Ben', ['anaLima', 'ben']],
    ['@ZOE?', ['zoe']],
    ['@ISIL', ['isil']],
    ['请＠王伟看一下', ['wang']],
    ['@عمر من فضلك', ['omar']],
    ['@Ben @Ben', ['ben']],
    ['@Ana is ambiguous', []],
    ['@Benjamin', []],
    ['sales@ben.example', []],
    ['@ Ben', []],
  ])('resolves "%s" to %j', (body, memberIds) => {
    expect(findMentions(body, MEMBERS).memberIds).toEqual(memberIds);
  });

  it('spans the whole name, combining marks included', () => {
    expect(findMentions('hi @Zoe\u0308!', MEMBERS).spans).toEqual([
      { member_id: 'zoe', start: 3, end: 8 },
    ]);
  });

  it('stops scanning for a name after 256 code units', () => {
    expect(findMentions(`@${'\u0301'.repeat(256)}Ben`, MEMBERS).memberIds).toEqual([]);
  });

  it('resolves a shared name to the selected member', () => {
    expect(findMentions('@Ana', MEMBERS, ['anaLima']).spans).toMatchObject([
      { member_id: 'anaLima' },
    ]);
  });

  it('ignores a selected id that is not a member', () => {
    expect(findMentions('hello', MEMBERS, ['stranger']).memberIds).toEqual([]);
  });
});
