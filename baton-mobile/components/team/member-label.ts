import type { Member } from '@baton/core/models/member';

/** An invitee has not chosen a name yet, so the email address identifies them. */
export function getMemberLabel(member: Member): string {
  return member.joined_at === null ? member.email : member.display_name;
}
