import { useEffect } from 'react';
import { keepNotificationsRead } from '../sync/notification.sync';
import { muteConversationPushes } from '../sync/push.sync';
import { combineUnsubscribes } from '../utils/subscriptions';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useSession } from './useSession';

/** While the screen is visible, marks the conversation's notifications read and mutes its banner. */
export function useConversationNotifications(conversationId: string): void {
  const session = useSession();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    return combineUnsubscribes([
      keepNotificationsRead(session, conversationId),
      muteConversationPushes(conversationId),
    ]);
  }, [session, conversationId, isVisible]);
}
