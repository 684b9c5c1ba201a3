import { hasAccess, type Member } from '@baton/core/models/member';
import { useDirectoryStore } from '../store/directory.store';

/** The members who have joined and have not been removed. */
export function useActiveMembers(): Member[] {
  const membersById = useDirectoryStore((state) => state.membersById);
  return Object.values(membersById).filter(hasAccess);
}
