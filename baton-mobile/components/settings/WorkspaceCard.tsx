import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useDeletionRequestCount } from '../../hooks/useDeletionRequestCount';
import { useIsAdmin } from '../../hooks/useSession';
import { useSessionStore } from '../../store/session.store';
import { Badge } from '../ui/Badge';
import { SettingsCard } from '../ui/SettingsCard';
import { SettingsRow } from '../ui/SettingsRow';

export function WorkspaceCard(): ReactElement | null {
  const isAdmin = useIsAdmin();
  const requestCount = useDeletionRequestCount();
  const canSwitch = useSessionStore((state) => (state.memberships?.length ?? 0) > 1);
  if (!isAdmin && !canSwitch) return null;

  return (
    <SettingsCard title={t('settings.workspace')}>
      {isAdmin && (
        <>
          <SettingsRow
            icon="people-outline"
            label={t('team.title')}
            badge={
              requestCount > 0 && (
                <Badge tone="error" label={t('team.deletion.count', { count: requestCount })} />
              )
            }
            onPress={() => router.navigate('/admin/team')}
          />
          <SettingsRow
            icon="pricetags-outline"
            label={t('tags.title')}
            onPress={() => router.navigate('/admin/tags')}
          />
          <SettingsRow
            icon="options-outline"
            label={t('workspace.title')}
            onPress={() => router.navigate('/admin/workspace')}
          />
        </>
      )}
      {canSwitch && (
        <SettingsRow
          icon="swap-horizontal-outline"
          label={t('settings.switchWorkspace')}
          onPress={() => router.navigate('/workspaces')}
        />
      )}
    </SettingsCard>
  );
}
