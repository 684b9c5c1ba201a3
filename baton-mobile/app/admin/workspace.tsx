import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { WorkspaceEditor } from '../../components/settings/WorkspaceEditor';
import { useDirectoryStore } from '../../store/directory.store';

export default function WorkspaceSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const workspace = useDirectoryStore((state) => state.workspace);
  if (!workspace) return <LoadingScreen title={t('workspace.title')} />;
  return <WorkspaceEditor workspace={workspace} />;
}
