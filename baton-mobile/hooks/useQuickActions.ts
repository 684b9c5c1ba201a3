import { canTakeOver } from '@baton/core/conversation/state';
import type { Conversation } from '@baton/core/models/conversation';
import { FORMER_MEMBER_NAME } from '@baton/core/models/member';
import { t } from 'i18next';
import { assignConversation, setStatus, takeOver } from '../sync/control.sync';
import { useIsOffline } from './useIsOffline';
import { useMember } from './useMember';
import { useSession } from './useSession';

export interface QuickAction {
  name: 'takeOver' | 'assignToMe' | 'resolve';
  label: string;
  /** User-facing. Null if the action is enabled. */
  disabledReason: string | null;
  run: () => Promise<void>;
}

/** `seenSeq` is the conversation's `seq` when the member last saw its preview. */
export function useQuickActions(conversation: Conversation, seenSeq: number): QuickAction[] {
  const { memberId } = useSession();
  const holder = useMember(conversation.holder_id);
  const offlineReason = useIsOffline() ? t('inbox.actions.offline') : null;
  const heldReason =
    conversation.holder_id === memberId
      ? t('inbox.actions.heldByMe')
      : t('inbox.actions.heldByColleague', { name: holder?.display_name ?? FORMER_MEMBER_NAME });
  const isMine = conversation.assignee_id === memberId;
  const isResolved = conversation.status === 'resolved';

  return [
    {
      name: 'takeOver',
      label: t('inbox.actions.takeOver'),
      disabledReason: canTakeOver(conversation) ? offlineReason : heldReason,
      run: () => takeOver(conversation),
    },
    {
      name: 'assignToMe',
      label: t('inbox.actions.assignToMe'),
      disabledReason: isMine ? t('inbox.actions.assignedToMe') : offlineReason,
      run: () => assignConversation(conversation, memberId),
    },
    {
      name: 'resolve',
      label: t('inbox.actions.resolve'),
      disabledReason: isResolved ? t('inbox.actions.resolved') : offlineReason,
      run: () => setStatus(conversation, 'resolved', seenSeq),
    },
  ];
}
