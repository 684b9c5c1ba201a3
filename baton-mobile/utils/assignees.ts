import type { Member } from '@baton/core/models/member';

/** The signed-in member first, then online before away, then by name. */
export function sortAssignees(members: Member[], ownMemberId: string): Member[] {
  function getRank({ id, availability }: Member): number {
    if (id === ownMemberId) return 0;
    return availability === 'online' ? 1 : 2;
  }

  return [...members].sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.display_name.localeCompare(second.display_name),
  );
}
