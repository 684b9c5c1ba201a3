import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useIsLive } from '../../hooks/useIsLive';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

interface Props extends ComponentProps<typeof Skeleton> {
  offlineMessage?: string;
}

/** A skeleton while data can arrive, and `offlineMessage` while the connection is not live. */
export function LoadingState({ offlineMessage, ...skeletonProps }: Props): ReactElement {
  const isLive = useIsLive();
  if (isLive) return <Skeleton {...skeletonProps} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      message={offlineMessage ?? t('connection.notLoaded')}
    />
  );
}
