import type { Conversation } from '@baton/core/models/conversation';

export interface ConversationSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
}
