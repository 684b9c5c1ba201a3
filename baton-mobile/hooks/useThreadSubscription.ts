import { useEffect } from 'react';
import { useConnectionStore } from '../store/connection.store';
import { useThreadStore } from '../store/thread.store';
import { jumpToMessage } from '../sync/message.sync';
import { publishPresence } from '../sync/presence.sync';
import { markRead } from '../sync/read-marker.sync';
import { openThread } from '../sync/thread.sync';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useSession } from './useSession';

/**
 * Syncs a conversation's thread while the screen is mounted. While the screen is also visible, it
 * publishes presence and advances the read marker.
 */
export function useThreadSubscription(conversationId: string, targetMessageId?: string): void {
  const session = useSession();
  const isVisible = useIsScreenVisible();
  const isConnected = useConnectionStore((state) => state.status === 'live');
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
  const canJump = status === 'live' || (status === 'cached' && !isConnected);

  useEffect(() => openThread(session, conversationId), [session, conversationId]);

  useEffect(() => {
    if (isVisible && isConnected) return publishPresence(session, conversationId);
  }, [session, conversationId, isVisible, isConnected]);

  useEffect(() => {
    if (canMarkRead && lastMessageTime !== undefined) markRead(conversationId, lastMessageTime);
  }, [conversationId, canMarkRead, lastMessageTime]);

  useEffect(() => {
    if (canJump && targetMessageId) void jumpToMessage(session, conversationId, targetMessageId);
  }, [session, conversationId, canJump, targetMessageId]);
}
