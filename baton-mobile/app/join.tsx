import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AuthScreen } from '../components/auth/AuthScreen';
import { SignOutButton } from '../components/auth/SignOutButton';
import { StatusMessage } from '../components/auth/StatusMessage';
import { Button } from '../components/ui/Button';
import { Spinner } from '../components/ui/Spinner';
import { Text } from '../components/ui/Text';
import { WorkspacePicker } from '../components/workspace/WorkspacePicker';
import { useSessionStore } from '../store/session.store';
import { refreshMemberships, switchWorkspace } from '../sync/session.sync';

/** Shown while the user is signed in and no workspace is open. */
export default function JoinScreen(): ReactElement {
  const { user, memberships, joinStatus } = useSessionStore();

  if (memberships?.length) {
    return <WorkspacePicker activeWorkspaceId={null} onSelect={switchWorkspace} />;
  }

  const hasFailed = joinStatus === 'failed';
  if (!memberships && !hasFailed) {
    return (
      <AuthScreen>
        <Spinner color="accent" />
        <Text color="secondary" className="text-center">
          {t('auth.join.loading')}
        </Text>
      </AuthScreen>
    );
  }

  return (
    <AuthScreen>
      <StatusMessage
        icon={hasFailed ? 'cloud-offline-outline' : 'people-outline'}
        title={t(hasFailed ? 'auth.join.failedTitle' : 'auth.join.emptyTitle')}
        message={
          hasFailed
            ? t('auth.join.failedMessage')
            : t('auth.join.emptyMessage', { email: user?.email })
        }
      >
        <Button
          label={t(hasFailed ? 'common.retry' : 'auth.join.checkAgain')}
          isBusy={joinStatus === 'pending'}
          onPress={() => void refreshMemberships()}
        />
        <SignOutButton />
      </StatusMessage>
    </AuthScreen>
  );
}
