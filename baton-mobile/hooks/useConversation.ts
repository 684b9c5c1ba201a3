import type { Conversation } from '@baton/core/models/conversation';
import { idSchema } from '@baton/core/models/fields';
import { useEffect, useState } from 'react';
import { listenToConversation } from '../services/inbox.service';
import {
  recordOpenedConversation,
  upsertConversations,
  useConversationStore,
} from '../store/conversation.store';
import { isCurrentSession } from '../store/session.store';
import { useSession } from './useSession';

interface ConversationResult {
  /** Null while loading, and if `isMissing`. */
  conversation: Conversation | null;
  /** True if the id is malformed, or the server has confirmed that no such conversation exists. */
  isMissing: boolean;
}

/** Returns the stored conversation at once, and listens to it while the component is mounted. */
export function useConversation(conversationId: string): ConversationResult {
  const session = useSession();
  const conversation = useConversationStore((state) => state.conversationsById[conversationId]);
  const [missingId, setMissingId] = useState<string | null>(null);
  const isValidId = idSchema.safeParse(conversationId).success;

  useEffect(() => {
    if (!isValidId) return;
    return listenToConversation(session.workspaceId, conversationId, {
      onValue: (value) => {
        setMissingId(value ? null : conversationId);
        if (!value || !isCurrentSession(session)) return;
        upsertConversations([value]);
        recordOpenedConversation(conversationId);
      },
    });
  }, [session, conversationId, isValidId]);

  const isMissing = !isValidId || missingId === conversationId;
  // The id comparison excludes inherited properties, such as `constructor`.
  const isLoaded = !isMissing && conversation?.id === conversationId;
  return { conversation: isLoaded ? conversation : null, isMissing };
}
