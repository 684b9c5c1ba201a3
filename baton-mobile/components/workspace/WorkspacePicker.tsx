import type { Membership } from '@baton/core/models/member';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSessionStore } from '../../store/session.store';
import { SignOutButton } from '../auth/SignOutButton';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Header } from '../ui/Header';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { SettingsCard } from '../ui/SettingsCard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  /** Null at sign-in, when no workspace is open yet. */
  activeWorkspaceId: string | null;
  onSelect: (workspaceId: string) => void;
}

export function WorkspacePicker({ activeWorkspaceId, onSelect }: Props): ReactElement {
  const email = useSessionStore((state) => state.user?.email);
  const memberships = useSessionStore((state) => state.memberships);
  const isSwitching = activeWorkspaceId !== null;
  return (
    <Screen
      isScrollable
      header={
        <Header title={t('auth.picker.title')} subtitle={email} hasBackButton={isSwitching}>
          {isSwitching && <ConnectionBanner />}
        </Header>
      }
    >
      <SettingsCard>
        {memberships?.map((membership) => (
          <WorkspaceRow
            key={membership.workspace_id}
            membership={membership}
            isActive={membership.workspace_id === activeWorkspaceId}
            onPress={() => onSelect(membership.workspace_id)}
          />
        ))}
      </SettingsCard>
      {!isSwitching && <SignOutButton />}
    </Screen>
  );
}

interface RowProps {
  membership: Membership;
  isActive: boolean;
  onPress: () => void;
}

function WorkspaceRow({ membership, isActive, onPress }: RowProps): ReactElement {
  return (
    <Touchable
      className="flex-row items-center gap-3 border-hairline border-b-hair px-4 py-3"
      onPress={onPress}
    >
      <Avatar name={membership.workspace_name} size={52} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {membership.workspace_name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="preview" color="secondary">
            {t(`team.roles.${membership.role}`)}
          </Text>
          {isActive && <Badge label={t('auth.picker.current')} tone="accent" />}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
