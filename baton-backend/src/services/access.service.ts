import { RefusalError } from '@baton/core/errors';
import { hasAccess, type Member } from '@baton/core/models/member';
import { lru } from 'tiny-lru';
import type { BackendContext } from '../context';
import { findMemberByUid } from '../repositories/member.repository';
import { getMemberRef } from '../repositories/references';
import {
  readDocuments,
  type Reader,
  type References,
  type Snapshots,
} from '../repositories/unit-of-work';

// Only predicts which document to read. Access is always decided from the document itself.
const memberIdCache = lru<string>(10_000);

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

/** Like `requireMember`, and reads `refs` in the same round trip. */
export async function readAsMember<Models extends unknown[]>(
  context: BackendContext,
  { reader, workspaceId, uid }: { reader: Reader; workspaceId: string; uid: string },
  ...refs: References<Models>
): Promise<[Member, Snapshots<Models>]> {
  const cacheKey = `${workspaceId}/${uid}`;
  const memberId =
    memberIdCache.get(cacheKey) ?? (await requireMember(context, workspaceId, uid)).id;
  const [memberSnapshot, ...snapshots] = await readDocuments<[Member, ...Models]>(
    reader,
    getMemberRef(context.db, workspaceId, memberId),
    ...refs,
  );
  const candidate = memberSnapshot.data();
  const member =
    candidate?.user_id === uid && hasAccess(candidate)
      ? candidate
      : await requireMember(context, workspaceId, uid);
  memberIdCache.set(cacheKey, member.id);
  return [member, snapshots];
}
