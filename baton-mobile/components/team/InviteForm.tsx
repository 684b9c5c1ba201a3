import { isRefusal } from '@baton/core/errors';
import { emailSchema } from '@baton/core/models/fields';
import { roleSchema } from '@baton/core/models/member';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTeamMutation } from '../../hooks/useTeam';
import { showErrorToast, showToast } from '../../lib/toast';
import { EmailField } from '../auth/EmailField';
import { Button } from '../ui/Button';
import { useSheetDiscardGuard } from '../ui/SheetContext';
import { RoleOptions } from './RoleOptions';

const invitationSchema = z.object({ email: emailSchema, role: roleSchema });

interface Props {
  onInvited: () => void;
}

export function InviteForm({ onInvited }: Props): ReactElement {
  const isOffline = useIsOffline();
  const { control, formState, handleSubmit, setError } = useForm<z.infer<typeof invitationSchema>>({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'operator' },
  });
  const { field: roleField } = useController({ control, name: 'role' });
  useSheetDiscardGuard(formState.isDirty);

  const { mutate, isPending } = useTeamMutation('inviteMember', {
    onSuccess: ({ email }) => {
      showToast(t('team.invite.done', { email }));
      onInvited();
    },
    onError: (error) => {
      if (isRefusal(error, 'INVALID_INPUT')) setError('email', { message: error.message });
      else showErrorToast(error);
    },
  });
  const submitForm = handleSubmit((invitation) => mutate(invitation));

  return (
    <View className="gap-4">
      <EmailField control={control} name="email" autoComplete="off" enterKeyHint="done" />
      <RoleOptions value={roleField.value} disabled={isPending} onChange={roleField.onChange} />
      <Button
        label={t('team.invite.submit')}
        isBusy={isPending}
        disabled={isOffline}
        onPress={() => void submitForm()}
      />
    </View>
  );
}
