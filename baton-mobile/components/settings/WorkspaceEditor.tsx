import type { Workspace } from '@baton/core/models/workspace';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useWorkspaceForm } from '../../hooks/useWorkspaceForm';
import { FormScreen } from '../layout/FormScreen';
import { SettingsCard } from '../ui/SettingsCard';
import { WidgetSnippetCard } from './WidgetSnippetCard';
import { WorkspaceFields } from './WorkspaceFields';

interface Props {
  workspace: Workspace;
}

export function WorkspaceEditor({ workspace }: Props): ReactElement {
  const isOffline = useIsOffline();
  const { control, isDirty, isSaving, submitForm } = useWorkspaceForm(workspace);

  return (
    <FormScreen
      title={t('workspace.title')}
      isDirty={isDirty}
      isSaving={isSaving}
      onSave={submitForm}
    >
      <SettingsCard>
        <WorkspaceFields control={control} disabled={isOffline || isSaving} />
      </SettingsCard>
      <WidgetSnippetCard widgetKey={workspace.widget_key} />
    </FormScreen>
  );
}
