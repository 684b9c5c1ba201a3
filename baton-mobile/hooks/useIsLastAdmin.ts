import { isLastAdmin } from '@baton/core/models/member';
import { useDirectoryStore } from '../store/directory.store';

export function useIsLastAdmin(memberId: string): boolean {
  return useDirectoryStore(({ membersById }) => {
    const member = membersById[memberId];
    return member !== undefined && isLastAdmin(member, Object.values(membersById));
  });
}
