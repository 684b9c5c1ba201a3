import { displayNameSchema, memberSchema, type Member } from '@baton/core/models/member';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { showErrorToast, showToast } from '../lib/toast';
import { updateOwnMember } from '../services/settings.service';
import type { EditForm } from '../types/form';
import { rejectAfterTimeout } from '../utils/timeout';
import { useSession } from './useSession';

// Firestore leaves a write pending for as long as the server is unreachable.
const SAVE_TIMEOUT_MS = 15_000;

const profileSchema = z.object({
  display_name: displayNameSchema,
  avatar_url: memberSchema.shape.avatar_url,
});
type Profile = z.infer<typeof profileSchema>;

export type ProfileForm = EditForm<Profile>;

export function useProfileForm({ display_name, avatar_url }: Member): ProfileForm {
  const session = useSession();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { display_name, avatar_url },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (profile: Profile) =>
      rejectAfterTimeout(updateOwnMember(session, profile), SAVE_TIMEOUT_MS),
  });

  function saveProfile(profile: Profile): void {
    mutate(profile, {
      onSuccess: () => {
        reset(profile);
        showToast(t('settings.profile.saved'));
      },
      onError: showErrorToast,
    });
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: isPending,
    submitForm: () => void handleSubmit(saveProfile)(),
  };
}
