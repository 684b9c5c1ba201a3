import { listenToPendingDeletionRequests } from '../services/directory.service';
import { useDeletionRequestStore } from '../store/deletion-request.store';
import { selectIsAdmin, useSessionStore } from '../store/session.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';

const { getInitialState, setState } = useDeletionRequestStore;

/** Listens to the workspace's pending deletion requests while the member is an admin. */
export function startDeletionRequestSync({ workspaceId }: Session): Unsubscribe {
  let unsubscribe: Unsubscribe | null = null;

  function startListener(): void {
    unsubscribe ??= listenToPendingDeletionRequests(workspaceId, {
      onValue: (pendingRequests) => setState({ pendingRequests }),
    });
  }

  function stopListener(): void {
    unsubscribe?.();
    unsubscribe = null;
    setState(getInitialState());
  }

  function applyRole(): void {
    if (selectIsAdmin(useSessionStore.getState())) startListener();
    else stopListener();
  }

  applyRole();
  return combineUnsubscribes([useSessionStore.subscribe(applyRole), stopListener]);
}
