import { useEffect } from 'react';
import { useThreadStore } from '../store/thread.store';
import { jumpToMessage } from '../sync/message.sync';
import { publishPresence } from '../sync/presence.sync';
import { markRead } from '../sync/read-marker.sync';
import { openThread } from '../sync/thread.sync';
import { useIsLive } from './useIsLive';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useSession } from './useSession';

/**
 * Syncs a conversation's thread while the screen is mounted. While the screen is also visible, it
 * publishes presence and advances the read marker.
 */
export function useThreadSubscription(conversationId: string, targetMessageId?: string): void {
  const session = useSession();
  const isVisible = useIsScreenVisible();
  const isLive = useIsLive();
  const status = useThreadStore((threads) => threads[conversationId]?.status);
  const lastMessageTime = useThreadStore(
    (threads) => threads[conversationId]?.latestMessages.at(-1)?.created_at,
  );
  // The "New messages" line needs the previous marker, which `markRead` overwrites.
  const isMarkerLoaded = useThreadStore(
    (threads) => threads[conversationId]?.initialReadAt !== undefined,
  );
  const canMarkRead = isVisible && isMarkerLoaded;
  // While connected, the server's first page may still replace the cached range.
  const canJump = status === 'live' || (status === 'cached' && !isLive);

  useEffect(() => openThread(session, conversationId), [session, conversationId]);

  useEffect(() => {
    if (isVisible && isLive) return publishPresence(session, conversationId);
  }, [session, conversationId, isVisible, isLive]);

  useEffect(() => {
    if (canMarkRead && lastMessageTime !== undefined) markRead(conversationId, lastMessageTime);
  }, [conversationId, canMarkRead, lastMessageTime]);

  useEffect(() => {
    if (canJump && targetMessageId) void jumpToMessage(session, conversationId, targetMessageId);
  }, [session, conversationId, canJump, targetMessageId]);
}
