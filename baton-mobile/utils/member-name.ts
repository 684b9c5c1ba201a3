import { FORMER_MEMBER_NAME, type Member } from '@baton/core/models/member';

const MAX_INLINE_NAME_LENGTH = 24;

/** The first word of a member's name. An undefined `displayName` denotes a former member. */
export function getShortName(displayName: string = FORMER_MEMBER_NAME): string {
  return displayName === FORMER_MEMBER_NAME ? displayName : displayName.trim().replace(/\s.*/s, '');
}

/** Shortens a name that would push the rest of its sentence out of a truncated line. */
export function getInlineName(displayName: string = FORMER_MEMBER_NAME): string {
  return displayName.length > MAX_INLINE_NAME_LENGTH ? getShortName(displayName) : displayName;
}

/** An invitee has not chosen a name yet, so the email address identifies them. */
export function getMemberLabel(member: Member): string {
  return member.joined_at === null ? member.email : member.display_name;
}
