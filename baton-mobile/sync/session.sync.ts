import { membershipSchema, type Access, type Membership } from '@baton/core/models/member';
import { z } from 'zod';
import { getDependencies } from '../lib/dependencies';
import { readCacheEntry, setStorageOwner, writeCacheEntry } from '../lib/storage';
import { listenToAccess } from '../services/access.service';
import { listenToAuthUser, signOutAuthUser } from '../services/auth.service';
import { callTeam } from '../services/command.service';
import { listenToForegroundState } from '../services/device.service';
import { useConnectionStore } from '../store/connection.store';
import {
  selectActiveMembership,
  useSessionStore,
  type SignOutReason,
} from '../store/session.store';
import type { AuthUser, Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';

const JOIN_TIMEOUT_MS = 30_000;
const PUSH_UNREGISTER_TIMEOUT_MS = 3000;
const MEMBERSHIPS_ENTRY = 'memberships';

const savedMembershipsSchema = z.object({
  memberships: z.array(membershipSchema),
  workspaceId: z.string(),
});

const { getState, setState } = useSessionStore;

function createSession(
  uid: string,
  memberships: Membership[],
  workspaceId: string,
): Session | null {
  const membership = memberships.find(({ workspace_id }) => workspace_id === workspaceId);
  return membership ? { uid, workspaceId, memberId: membership.member_id } : null;
}

function saveMemberships(): void {
  const { session, memberships } = getState();
  if (!session) return;
  const { uid, workspaceId } = session;
  void writeCacheEntry({ uid }, MEMBERSHIPS_ENTRY, { memberships, workspaceId });
}

/** Opens and remembers a workspace. Returns false if the user is not a member of `workspaceId`. */
export function switchWorkspace(workspaceId: string): boolean {
  const { user, memberships, session: previousSession } = getState();
  if (previousSession?.workspaceId === workspaceId) return true;
  const session = user && createSession(user.uid, memberships ?? [], workspaceId);
  if (!session) return false;
  setState({ session });
  saveMemberships();
  return true;
}

/** Resets the store synchronously, which stops every sync, then deletes the user's storage. */
function clearUser(signOutReason: SignOutReason | null): Promise<void> {
  setState({ ...useSessionStore.getInitialState(), isRestoring: false, signOutReason });
  return setStorageOwner(null).catch(console.warn);
}

async function unregisterPush(): Promise<void> {
  const unregistration = getDependencies().pushChannel?.unregister().catch(console.warn);
  if (useConnectionStore.getState().status !== 'live') return;
  await Promise.race([
    unregistration,
    new Promise((resolve) => setTimeout(resolve, PUSH_UNREGISTER_TIMEOUT_MS)),
  ]);
}

export async function signOut(): Promise<void> {
  // Deleting the push subscriptions requires the user's token.
  await unregisterPush();
  await Promise.all([clearUser(null), signOutAuthUser()]);
}

/** Signs out after a removal. The workspace's data leaves the screen before any request is made. */
export async function handleAccessRemoved(): Promise<void> {
  await Promise.all([unregisterPush(), clearUser('accessRemoved')]);
  await signOutAuthUser();
}

/** Stores `memberships`, with the role of the active workspace taken from `access`. */
function updateMemberships(memberships: Membership[], access: Access): void {
  setState({
    memberships: memberships.map((membership) =>
      membership.member_id === access.member_id ? { ...membership, role: access.role } : membership,
    ),
  });
  saveMemberships();
}

function applyJoinResult(memberships: Membership[]): void {
  const activeMembership = selectActiveMembership(getState());
  if (!activeMembership) {
    setState({ memberships });
    if (memberships.length === 1 && memberships[0]) switchWorkspace(memberships[0].workspace_id);
  } else if (memberships.some(({ member_id }) => member_id === activeMembership.member_id)) {
    // The access listener may already have delivered a newer role than the one in this result.
    updateMemberships(memberships, activeMembership);
  } else {
    void handleAccessRemoved();
  }
}

/** Runs `join`, which accepts pending invitations. A failure only sets `joinStatus`. */
export async function refreshMemberships(): Promise<void> {
  const { user, joinStatus } = getState();
  if (!user || joinStatus === 'pending') return;
  setState({ joinStatus: 'pending' });
  const response = await callTeam<'join'>({ command: 'join' }, { timeout: JOIN_TIMEOUT_MS }).catch(
    () => null,
  );
  if (getState().user !== user) return;
  setState({ joinStatus: response ? 'idle' : 'failed' });
  if (response) applyJoinResult(response.memberships);
}

/** Repeats `join` on return to the foreground and after an outage, to pick up what was missed. */
export function startMembershipSync(): Unsubscribe {
  return combineUnsubscribes([
    listenToForegroundState((isForeground) => {
      if (isForeground) void refreshMemberships();
    }),
    useConnectionStore.subscribe(({ status }, previousState) => {
      if (status === 'live' && previousState.status !== 'live') void refreshMemberships();
    }),
  ]);
}

/** Watches the access record, so that a removal or a role change reaches an idle screen. */
export function startAccessSync(session: Session): Unsubscribe {
  return listenToAccess(session, (access) => {
    // Another `member_id` means that the user was removed and later invited again.
    if (access?.member_id !== session.memberId) void handleAccessRemoved();
    else updateMemberships(getState().memberships ?? [], access);
  });
}

/** Follows Firebase Auth. A remembered workspace opens from storage, with `join` behind it. */
export function startAuthSync(): Unsubscribe {
  let latestUser: AuthUser | null = null;

  async function restoreUser(user: AuthUser): Promise<void> {
    void setStorageOwner(user.uid).catch(console.warn);
    const saved = await readCacheEntry(user, MEMBERSHIPS_ENTRY, savedMembershipsSchema);
    if (user !== latestUser) return;
    setState({
      ...useSessionStore.getInitialState(),
      isRestoring: false,
      user,
      memberships: saved?.memberships ?? null,
      session: saved && createSession(user.uid, saved.memberships, saved.workspaceId),
    });
    await refreshMemberships();
  }

  return listenToAuthUser((user) => {
    latestUser = user;
    if (user) void restoreUser(user);
    else void clearUser(getState().user ? 'expired' : getState().signOutReason);
  });
}
