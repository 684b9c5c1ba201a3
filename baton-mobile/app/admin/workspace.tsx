import { t } from 'i18next';
import type { ReactElement } from 'react';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { WorkspaceEditor } from '../../components/settings/WorkspaceEditor';
import { useDirectoryStore } from '../../store/directory.store';

export default function WorkspaceSettingsScreen(): ReactElement {
  const workspace = useDirectoryStore((state) => state.workspace);
  if (!workspace) return <LoadingScreen title={t('workspace.title')} />;
  return <WorkspaceEditor workspace={workspace} />;
}
