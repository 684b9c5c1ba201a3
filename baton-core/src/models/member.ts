import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import { createRequiredTextSchema, timestampSchema } from './fields';

export const FORMER_MEMBER_NAME = 'Former member';

export const roleSchema = z.enum(['admin', 'operator']);
export type Role = z.infer<typeof roleSchema>;

export const displayNameSchema = createRequiredTextSchema('The name', MAX_LENGTH.displayName);

export const memberSchema = z.object({
  id: z.string(),
  workspace_id: z.string(),
  user_id: z.string(),
  email: z.string(),
  // Owners write this field directly, so parsing must accept whatever the security rules accept.
  display_name: z.string(),
  avatar_url: z.string().nullable(),
  role: roleSchema,
  availability: z.enum(['online', 'away']),
  /** False after removal. */
  active: z.boolean(),
  invited_at: timestampSchema,
  /** Null until the invitation is accepted. */
  joined_at: timestampSchema.nullable(),
  /** Delivery state of the most recent invitation email. */
  invitation_delivery: z.enum(['sending', 'sent', 'failed']).nullable().default(null),
});
export type Member = z.infer<typeof memberSchema>;

/** `users/{uid}/access/{workspace_id}`: exists while the membership is joined and active. */
export const accessSchema = z.object({
  workspace_id: z.string(),
  member_id: z.string(),
  role: roleSchema,
});
export type Access = z.infer<typeof accessSchema>;

export const membershipSchema = accessSchema.extend({ workspace_name: z.string() });
export type Membership = z.infer<typeof membershipSchema>;

export const deletionRequestSchema = z.object({
  /** Equals `member_id`: a member has at most one request. */
  id: z.string(),
  member_id: z.string(),
  requested_at: timestampSchema,
  state: z.enum(['pending', 'done']),
  /** When the sweep next tries to complete a pending request. */
  due_at: timestampSchema,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** True if the member has joined and has not been removed. */
export function hasAccess(member: Member): boolean {
  return member.active && member.joined_at !== null;
}

/** True if `member` is the only admin among `members`. An invitee does not count as one. */
export function isLastAdmin(member: Member, members: Member[]): boolean {
  return isJoinedAdmin(member) && members.filter(isJoinedAdmin).every(({ id }) => id === member.id);
}

function isJoinedAdmin(member: Member): boolean {
  return member.role === 'admin' && hasAccess(member);
}
