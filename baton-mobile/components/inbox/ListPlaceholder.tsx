import type { InboxFilterName } from '@baton/core/conversation/inbox-filters';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { selectFilterName, useInboxStore, type InboxListState } from '../../store/inbox.store';
import { LoadingState } from '../connection/LoadingState';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';

interface Props {
  filterName: InboxFilterName;
  status: InboxListState['status'];
  onRetry: () => void;
}

/** The content of a list without rows. Only a server snapshot can establish that it is empty. */
export function ListPlaceholder({ filterName, status, onRetry }: Props): ReactElement | null {
  const isSelected = useInboxStore((state) => selectFilterName(state) === filterName);

  // A placeholder is cheap to mount, so a hidden list does not retain one.
  if (!isSelected) return null;
  if (status === 'failed') return <ErrorState message={t('inbox.loadError')} onRetry={onRetry} />;
  if (status === 'loading') {
    return <LoadingState rowCount={4} offlineMessage={t('inbox.nothingSaved')} />;
  }
  if (filterName === 'needs_human') {
    return <EmptyState icon="checkmark-circle-outline" message={t('inbox.needsHuman.empty')} />;
  }
  return <EmptyState icon="chatbubbles-outline" message={t('inbox.empty')} />;
}
