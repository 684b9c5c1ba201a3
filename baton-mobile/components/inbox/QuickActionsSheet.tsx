import type { Conversation } from '@baton/core/models/conversation';
import type { ReactElement } from 'react';
import { useQuickActions, type QuickAction } from '../../hooks/useQuickActions';
import { useConversationStore } from '../../store/conversation.store';
import type { IconName } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';

const ACTION_ICONS: Record<QuickAction['name'], IconName> = {
  takeOver: 'hand-left-outline',
  assignToMe: 'person-add-outline',
  resolve: 'checkmark-circle-outline',
};

interface Props {
  /** The conversation as it was at the long press. */
  conversation: Conversation;
  onClose: () => void;
}

export function QuickActionsSheet({ conversation, onClose }: Props): ReactElement {
  const latestVersion = useConversationStore((state) => state.conversationsById[conversation.id]);
  const actions = useQuickActions(latestVersion ?? conversation, conversation.seq);

  return (
    <Sheet isOpen title={conversation.visitor_label} onClose={onClose}>
      {actions.map(({ name, label, disabledReason, run }) => (
        <SheetRow
          key={name}
          icon={ACTION_ICONS[name]}
          label={label}
          description={disabledReason ?? undefined}
          disabled={disabledReason !== null}
          onPress={() => {
            onClose();
            void run();
          }}
        />
      ))}
    </Sheet>
  );
}
