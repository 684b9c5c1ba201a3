import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSessionStore } from '../store/session.store';
import { parseConversationLink } from '../utils/conversation-link';

/** Keeps a conversation link that the session guard rejects, and opens it after sign-in. */
export function useDeferredLink(): void {
  const hasSession = useSessionStore((state) => state.session !== null);
  // Read during the first render, because on web the guard's redirect replaces the URL.
  const [initialUrl] = useState(getLinkingURL);
  const deferredPath = useRef<string | null>(null);

  useEffect(() => {
    function deferLink(url: string | null): void {
      if (useSessionStore.getState().session) return;
      deferredPath.current = parseConversationLink(url) ?? deferredPath.current;
    }
    deferLink(initialUrl);
    const subscription = addEventListener('url', ({ url }) => deferLink(url));
    return () => subscription.remove();
  }, [initialUrl]);

  useEffect(() => {
    if (!hasSession || !deferredPath.current) return;
    router.push(deferredPath.current);
    deferredPath.current = null;
  }, [hasSession]);
}
