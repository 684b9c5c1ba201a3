import { FORMER_MEMBER_NAME, type Member } from '@baton/core/models/member';

/** The first word of a member's name. An undefined `displayName` denotes a former member. */
export function getShortName(displayName: string = FORMER_MEMBER_NAME): string {
  return displayName === FORMER_MEMBER_NAME ? displayName : displayName.trim().replace(/\s.*/s, '');
}

/** An invitee has not chosen a name yet, so the email address identifies them. */
export function getMemberLabel(member: Member): string {
  return member.joined_at === null ? member.email : member.display_name;
}
