import { useDeletionRequestStore } from '../store/deletion-request.store';
import { useSession } from './useSession';

/** The number of colleagues' requests that await this admin. 0 for an operator. */
export function useDeletionRequestCount(): number {
  const { memberId } = useSession();
  return useDeletionRequestStore(
    ({ pendingRequests }) =>
      pendingRequests.filter(({ member_id }) => member_id !== memberId).length,
  );
}
