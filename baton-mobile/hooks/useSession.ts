import { useState } from 'react';
import { getSession, selectIsAdmin, useSessionStore } from '../store/session.store';
import type { Session } from '../types/session';

/** For components under the root layout's session guard. */
export function useSession(): Session {
  // A sheet's portal unmounts after its screen, so it can render once more after a sign-out.
  const [sessionAtMount] = useState(getSession);
  return useSessionStore((state) => state.session) ?? sessionAtMount;
}

export function useIsAdmin(): boolean {
  return useSessionStore(selectIsAdmin);
}
