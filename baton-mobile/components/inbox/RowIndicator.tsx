import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useIsControlPending } from '../../hooks/useIsControlPending';
import { Spinner } from '../ui/Spinner';
import { UnreadDot } from '../ui/UnreadDot';

interface Props {
  conversationId: string;
  isUnread: boolean;
}

/** A spinner while a quick action is pending, and otherwise the unread dot. */
export function RowIndicator({ conversationId, isUnread }: Props): ReactElement | null {
  const isModePending = useIsControlPending(conversationId, 'mode');
  const isAssigneePending = useIsControlPending(conversationId, 'assignee');
  const isStatusPending = useIsControlPending(conversationId, 'status');

  if (isModePending || isAssigneePending || isStatusPending) return <Spinner />;
  return isUnread ? <UnreadDot label={t('inbox.row.unread')} /> : null;
}
