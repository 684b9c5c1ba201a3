import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ConnectionBanner } from '../../components/connection/ConnectionBanner';
import { InviteForm } from '../../components/team/InviteForm';
import { TeamList } from '../../components/team/TeamList';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { useIsOffline } from '../../hooks/useIsOffline';

export default function TeamScreen(): ReactElement {
  const isOffline = useIsOffline();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      isScrollable
      header={
        <Header title={t('team.title')} hasBackButton>
          <ConnectionBanner />
        </Header>
      }
    >
      <Button
        icon="person-add-outline"
        label={t('team.invite.title')}
        disabled={isOffline}
        onPress={() => setIsInviting(true)}
      />
      <TeamList />
      <Sheet
        isOpen={isInviting}
        title={t('team.invite.title')}
        onClose={() => setIsInviting(false)}
      >
        <InviteForm onInvited={() => setIsInviting(false)} />
      </Sheet>
    </Screen>
  );
}
