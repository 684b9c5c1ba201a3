import type { PushPayload } from '@baton/core/models/notification';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/useSession';
import { openConversation } from '../../lib/navigation';
import { showToast } from '../../lib/toast';
import { usePushStore } from '../../store/push.store';
import { dismissPush } from '../../sync/push.sync';
import { switchWorkspace } from '../../sync/session.sync';
import { Banner } from '../ui/Banner';

export function PushBanner(): ReactNode {
  const { workspaceId } = useSession();
  const push = usePushStore((state) => state.visiblePush);
  if (!push) return null;

  const { title, workspace_name: workspaceName } = push;
  const isFromOtherWorkspace = push.workspace_id !== workspaceId;

  function openPush({ workspace_id, conversation_id, message_id }: PushPayload): void {
    dismissPush();
    // The screens on the stack belong to the workspace that is about to close.
    if (isFromOtherWorkspace && router.canDismiss()) router.dismissAll();
    if (switchWorkspace(workspace_id)) openConversation(conversation_id, message_id);
    else showToast(t('notifications.workspaceUnavailable', { workspaceName }), 'error');
  }

  return (
    <Banner
      key={push.id}
      title={
        isFromOtherWorkspace ? t('notifications.titleInWorkspace', { workspaceName, title }) : title
      }
      body={push.body}
      avatarName={title}
      onPress={() => openPush(push)}
      onDismiss={dismissPush}
    />
  );
}
