import Constants from 'expo-constants';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { ConnectionBanner } from '../../components/connection/ConnectionBanner';
import { DataDeletionCard } from '../../components/settings/DataDeletionCard';
import { NotificationPermissionNotice } from '../../components/settings/NotificationPermissionNotice';
import { NotificationPrefsCard } from '../../components/settings/NotificationPrefsCard';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { ThemeCard } from '../../components/settings/ThemeCard';
import { WorkspaceCard } from '../../components/settings/WorkspaceCard';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useDirectoryStore } from '../../store/directory.store';

export default function SettingsScreen(): ReactElement {
  const workspaceName = useDirectoryStore((state) => state.workspace?.name);

  return (
    <Screen
      isScrollable
      header={
        <Header title={t('settings.title')} subtitle={workspaceName}>
          <ConnectionBanner />
        </Header>
      }
    >
      <ProfileCard />
      <NotificationPermissionNotice />
      <NotificationPrefsCard />
      <WorkspaceCard />
      <ThemeCard />
      <DataDeletionCard />
      <SignOutButton />
      <Text variant="caption" color="secondary" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
