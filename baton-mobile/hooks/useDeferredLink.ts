import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSessionStore } from '../store/session.store';
import { parseGuardedLink } from '../utils/guarded-link';

/** Keeps a link that the session guard rejects, and opens it after sign-in. */
export function useDeferredLink(): void {
  const hasSession = useSessionStore((state) => state.session !== null);
  // Read during the first render, because on web the guard's redirect replaces the URL.
  const [initialUrl] = useState(getLinkingURL);
  const deferredPath = useRef<string | null>(null);

  useEffect(() => {
    function deferLink(url: string | null): void {
      if (useSessionStore.getState().session) return;
      deferredPath.current = parseGuardedLink(url) ?? deferredPath.current;
    }
    deferLink(initialUrl);
    const subscription = addEventListener('url', ({ url }) => deferLink(url));
    return () => subscription.remove();
  }, [initialUrl]);

  useEffect(() => {
    if (!hasSession || !deferredPath.current) return;
    router.navigate(deferredPath.current);
    deferredPath.current = null;
  }, [hasSession]);
}
