import type { Member } from '@baton/core/models/member';
import { useDirectoryStore } from '../store/directory.store';

/** Null if `memberId` is null or is not in the directory. */
export function useMember(memberId: string | null): Member | null {
  return useDirectoryStore((state) => (memberId ? (state.membersById[memberId] ?? null) : null));
}
