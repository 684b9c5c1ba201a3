import type { InboxFilterName } from '@baton/core/conversation/inbox-filters';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useIsLive } from '../../hooks/useIsLive';
import type { InboxListState } from '../../store/inbox.store';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

interface Props {
  filterName: InboxFilterName;
  status: InboxListState['status'];
  onRetry: () => void;
}

/** The content of a list without rows. Only a server snapshot can establish that it is empty. */
export function ListPlaceholder({ filterName, status, onRetry }: Props): ReactElement {
  const isLive = useIsLive();

  if (status === 'failed') return <ErrorState message={t('inbox.loadError')} onRetry={onRetry} />;
  if (status === 'loading') {
    return isLive ? (
      <Skeleton rowCount={4} />
    ) : (
      <EmptyState icon="cloud-offline-outline" message={t('inbox.nothingSaved')} />
    );
  }
  if (filterName === 'needs_human') {
    return <EmptyState icon="checkmark-circle-outline" message={t('inbox.needsHuman.empty')} />;
  }
  return <EmptyState icon="chatbubbles-outline" message={t('inbox.empty')} />;
}
