import { t } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefresh } from '../../hooks/useRefresh';
import { useDirectoryStore } from '../../store/directory.store';
import { selectActiveMembership, useSessionStore } from '../../store/session.store';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { AvailabilityToggle } from './AvailabilityToggle';

function RefreshButton(): ReactElement {
  const { isRefreshing, refreshData } = useRefresh();
  const isOffline = useIsOffline();
  return (
    <IconButton
      icon="refresh-outline"
      label={t('inbox.refresh')}
      isBusy={isRefreshing}
      disabled={isOffline}
      onPress={refreshData}
    />
  );
}

export function InboxHeader({ children }: PropsWithChildren): ReactElement {
  const workspaceName = useDirectoryStore((state) => state.workspace?.name);
  const nameAtJoin = useSessionStore((state) => selectActiveMembership(state)?.workspace_name);

  const actions = (
    <>
      {/* Browsers have no pull-to-refresh control. */}
      {Platform.OS === 'web' && <RefreshButton />}
      <AvailabilityToggle />
    </>
  );
  return (
    <Header title={t('inbox.title')} subtitle={workspaceName ?? nameAtJoin} actions={actions}>
      {children}
    </Header>
  );
}
