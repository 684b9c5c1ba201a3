import { buildMember } from '@baton/core/test/builders';
import { describe, expect, it } from 'vitest';
import { limitAvatarSize } from './avatar-budget';

describe('limitAvatarSize', () => {
  it('retains every member and removes the avatars beyond the limit', () => {
    const members = ['ana', 'ben', 'chloe'].map((id) => buildMember(id, { avatar_url: 'data:' }));

    const avatarUrls = limitAvatarSize(members, 10).map((member) => member.avatar_url);

    expect(avatarUrls).toEqual(['data:', 'data:', null]);
  });
});
