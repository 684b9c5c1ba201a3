import type { WorkspaceSettings } from '@baton/core/models/workspace';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { showErrorToast, showToast } from '../lib/toast';
import { runCommand } from '../sync/command.sync';
import type { EditForm } from '../types/form';
import {
  createWorkspaceFormValues,
  workspaceFormSchema,
  type WorkspaceFormValues,
} from '../utils/workspace-form';

export type WorkspaceForm = EditForm<WorkspaceFormValues, WorkspaceSettings>;

export function useWorkspaceForm(workspace: WorkspaceSettings): WorkspaceForm {
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(workspaceFormSchema),
    // Unedited fields follow the server, so a save does not revert another admin's change.
    values: createWorkspaceFormValues(workspace),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (settings: WorkspaceSettings) => runCommand('updateWorkspace', settings),
    onSuccess: (_response, settings) => {
      reset(createWorkspaceFormValues(settings), { keepDirtyValues: false });
      showToast(t('workspace.saved'));
    },
    onError: showErrorToast,
  });

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: isPending,
    submitForm: () => void handleSubmit((settings) => mutate(settings))(),
  };
}
