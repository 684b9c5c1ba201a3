import type { Member } from '@baton/core/models/member';

/** Removes avatars, which are data URLs, once their total length would exceed `maxTotalLength`. */
export function limitAvatarSize(members: Member[], maxTotalLength: number): Member[] {
  let totalLength = 0;
  return members.map((member) => {
    totalLength += member.avatar_url?.length ?? 0;
    return totalLength <= maxTotalLength ? member : { ...member, avatar_url: null };
  });
}
