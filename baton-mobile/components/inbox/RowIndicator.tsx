import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsControlPending } from '../../hooks/useIsControlPending';
import { Spinner } from '../ui/Spinner';

interface Props {
  conversationId: string;
  isUnread: boolean;
}

/** A spinner while a quick action is pending, and otherwise the unread dot. */
export function RowIndicator({ conversationId, isUnread }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isModePending = useIsControlPending(conversationId, 'mode');
  const isAssigneePending = useIsControlPending(conversationId, 'assignee');
  const isStatusPending = useIsControlPending(conversationId, 'status');

  if (isModePending || isAssigneePending || isStatusPending) return <Spinner />;
  if (!isUnread) return null;
  return (
    <View
      role="img"
      aria-label={t('inbox.row.unread')}
      className="h-2.5 w-2.5 rounded-full bg-accent-fill"
    />
  );
}
