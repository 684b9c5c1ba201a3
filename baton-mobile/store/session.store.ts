import type { Membership } from '@baton/core/models/member';
import { create } from 'zustand';
import { SessionEndedError } from '../lib/errors';
import type { AuthUser, Session } from '../types/session';

/** Why the app signed the user out without being asked to. */
export type SignOutReason = 'accessRemoved' | 'expired';

interface SessionState {
  /** True until the persisted sign-in and the remembered workspace have been read. */
  isRestoring: boolean;
  user: AuthUser | null;
  /** Null until storage or `join` has supplied them. */
  memberships: Membership[] | null;
  joinStatus: 'idle' | 'pending' | 'failed';
  /** Null while signed out and until a workspace is chosen. */
  session: Session | null;
  signOutReason: SignOutReason | null;
  /** Prefills the reset form. As a route parameter it would stay in a browser's history. */
  passwordResetEmail: string;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestoring: true,
  user: null,
  memberships: null,
  joinStatus: 'idle',
  session: null,
  signOutReason: null,
  passwordResetEmail: '',
}));

/** Throws `SessionEndedError` if no workspace is open. */
export function getSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new SessionEndedError();
  return session;
}

/** False once a sign-out or workspace switch has ended `session`. */
export function isCurrentSession(session: Session): boolean {
  return useSessionStore.getState().session === session;
}

export function selectActiveMembership(state: SessionState): Membership | undefined {
  return state.memberships?.find(({ workspace_id }) => workspace_id === state.session?.workspaceId);
}

export function selectIsAdmin(state: SessionState): boolean {
  return selectActiveMembership(state)?.role === 'admin';
}
