import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { WorkspacePicker } from '../components/workspace/WorkspacePicker';
import { useSession } from '../hooks/useSession';
import { refreshMemberships, switchWorkspace } from '../sync/session.sync';

export default function WorkspacesScreen(): ReactElement {
  const session = useSession();

  useEffect(() => {
    void refreshMemberships();
  }, []);

  function handleSelect(workspaceId: string): void {
    router.dismissTo('/');
    switchWorkspace(workspaceId);
  }

  return <WorkspacePicker activeWorkspaceId={session.workspaceId} onSelect={handleSelect} />;
}
