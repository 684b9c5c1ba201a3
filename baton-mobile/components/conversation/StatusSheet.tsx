import { statusSchema, type Status } from '@baton/core/models/conversation';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getSeenSeq } from '../../store/thread.store';
import { setStatus } from '../../sync/control.sync';
import type { ConversationSheetProps } from '../../types/conversation-sheet';
import type { IconName } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';

const STATUS_ICONS: Record<Status, IconName> = {
  new: 'mail-unread-outline',
  active: 'chatbubbles-outline',
  resolved: 'checkmark-circle-outline',
};

export function StatusSheet({ isOpen, ...props }: ConversationSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={t('conversation.actions.status')} onClose={props.onClose}>
      <StatusOptions {...props} />
    </Sheet>
  );
}

function StatusOptions({
  conversation,
  onClose,
}: Omit<ConversationSheetProps, 'isOpen'>): ReactElement {
  const isOffline = useIsOffline();
  // The sheet covers the newest messages, so one that arrives after it opens counts as unseen.
  const [seenSeq] = useState(() => getSeenSeq(conversation.id) ?? conversation.seq);

  function handleSelect(status: Status): void {
    onClose();
    if (status !== conversation.status) void setStatus(conversation, status, seenSeq);
  }

  return (
    <View role="radiogroup" aria-label={t('conversation.actions.status')}>
      {statusSchema.options.map((status) => (
        <SheetRow
          key={status}
          role="radio"
          icon={STATUS_ICONS[status]}
          label={t(`conversation.status.${status}`)}
          description={t(`conversation.statusDescription.${status}`)}
          isSelected={status === conversation.status}
          disabled={isOffline || (status === 'new' && conversation.status !== 'new')}
          onPress={() => handleSelect(status)}
        />
      ))}
    </View>
  );
}
