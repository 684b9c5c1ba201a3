import { FORMER_MEMBER_NAME } from '@baton/core/models/member';

/** The first word of a member's name. An undefined `displayName` denotes a former member. */
export function getShortName(displayName: string = FORMER_MEMBER_NAME): string {
  return displayName === FORMER_MEMBER_NAME ? displayName : displayName.trim().replace(/\s.*/s, '');
}
