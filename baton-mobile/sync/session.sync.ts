import { membershipSchema, type Access, type Membership } from '@baton/core/models/member';
import { z } from 'zod';
import { getDependencies } from '../lib/dependencies';
import { subscribeToFailedListenerCount } from '../lib/listener-recovery';
import { readCacheEntry, readStorageOwner, setStorageOwner, writeCacheEntry } from '../lib/storage';
import { listenToAccess } from '../services/access.service';
import {
  listenToAuthUser,
  signOutAuthUser,
  waitForAuthInitialization,
} from '../services/auth.service';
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
import { rejectAfterTimeout } from '../utils/timeout';

const PUSH_UNREGISTER_TIMEOUT_MS = 3000;
const SESSION_ENTRY = 'session';

const savedSessionSchema = z.object({
  email: z.string(),
  memberships: z.array(membershipSchema),
  workspaceId: z.string(),
});

const { getInitialState, getState, setState } = useSessionStore;

function saveSession(): void {
  const { user, memberships, session } = getState();
  if (!user || !session) return;
  const { workspaceId } = session;
  void writeCacheEntry(user, SESSION_ENTRY, { email: user.email, memberships, workspaceId });
}

/** Resets the store synchronously, which stops every sync, then deletes other users' storage. */
function replaceUser(
  user: AuthUser | null,
  signOutReason: SignOutReason | null = null,
): Promise<void> {
  setState({ ...getInitialState(), isRestoring: getState().isRestoring, user, signOutReason });
  return setStorageOwner(user?.uid ?? null).catch(console.warn);
}

/** Opens and remembers a workspace. Returns false if the user is not a member of `workspaceId`. */
export function switchWorkspace(workspaceId: string): boolean {
  const { user, memberships, session } = getState();
  const membership = memberships?.find(({ workspace_id }) => workspace_id === workspaceId);
  if (!user || !membership) return false;
  if (session?.workspaceId !== workspaceId) {
    setState({ session: { uid: user.uid, workspaceId, memberId: membership.member_id } });
    saveSession();
  }
  return true;
}

async function unregisterPush(): Promise<void> {
  const { pushChannel } = getDependencies();
  if (!pushChannel) return;
  const result = rejectAfterTimeout(pushChannel.unregister(), PUSH_UNREGISTER_TIMEOUT_MS).catch(
    console.warn,
  );
  if (useConnectionStore.getState().status !== 'offline') await result;
}

export async function signOut(): Promise<void> {
  // The SDK defers a sign-out until it has initialized, and the screen must not claim it earlier.
  await waitForAuthInitialization();
  // Deleting the push subscriptions requires the user's token.
  await unregisterPush();
  await Promise.all([replaceUser(null), signOutAuthUser()]);
}

/** Signs out after a removal. The workspace's data leaves the screen without awaiting a request. */
export async function handleAccessRemoved(): Promise<void> {
  await Promise.all([unregisterPush(), replaceUser(null, 'accessRemoved')]);
  await signOutAuthUser();
}

/** Stores `memberships`, with the role in the active workspace taken from `access`. */
function updateMemberships(memberships: Membership[], access: Access): void {
  setState({
    memberships: memberships.map((membership) =>
      membership.member_id === access.member_id ? { ...membership, role: access.role } : membership,
    ),
  });
  saveSession();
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
  const response = await callTeam<'join'>({ command: 'join' }).catch(() => null);
  if (getState().user !== user) return;
  setState({ joinStatus: response ? 'idle' : 'failed' });
  if (response) applyJoinResult(response.memberships);
}

/** Repeats `join` whenever the memberships may have changed unobserved. */
export function startMembershipSync(): Unsubscribe {
  return combineUnsubscribes([
    listenToForegroundState((isForeground) => {
      if (isForeground) void refreshMemberships();
    }),
    // A removal makes the rules deny other listeners, which can hold back the access snapshot.
    subscribeToFailedListenerCount((failedCount) => {
      if (failedCount > 0) void refreshMemberships();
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

async function restoreSession(): Promise<void> {
  const uid = await readStorageOwner();
  const saved = uid && (await readCacheEntry({ uid }, SESSION_ENTRY, savedSessionSchema));
  if (!saved) return;
  void replaceUser({ uid, email: saved.email });
  setState({ memberships: saved.memberships });
  switchWorkspace(saved.workspaceId);
  setState({ isRestoring: false });
}

function handleAuthUser(user: AuthUser | null): void {
  const { user: previousUser, signOutReason } = getState();
  if (previousUser && previousUser.uid !== user?.uid) void unregisterPush();
  if (!user) void replaceUser(null, previousUser ? 'expired' : signOutReason);
  else if (user.uid !== previousUser?.uid) void replaceUser(user);
  setState({ isRestoring: false });
  void refreshMemberships();
}

/**
 * Opens the saved session, then follows Firebase Auth. The SDK reports a persisted user only after
 * an account lookup, which takes up to 60 s on a stalled connection.
 */
export function startAuthSync(): Unsubscribe {
  const subscription = restoreSession().then(() => listenToAuthUser(handleAuthUser));
  return () => void subscription.then((unsubscribe) => unsubscribe());
}
