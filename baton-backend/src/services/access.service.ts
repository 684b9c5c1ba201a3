import { RefusalError } from '@baton/core/errors';
import type { Member } from '@baton/core/models/member';
import type { BackendContext } from '../context';
import { findMemberByUid } from '../repositories/member.repository';

/** Returns the user's live membership, or refuses with `ACCESS_REMOVED`. */
export async function requireMember(
  { db }: BackendContext,
  workspaceId: string,
  uid: string,
): Promise<Member> {
  const member = await findMemberByUid(db, workspaceId, uid);
  if (!member) throw new RefusalError({ code: 'ACCESS_REMOVED' });
  return member;
}
