import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { pickAvatar } from '../../services/avatar.service';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';

interface Props {
  control: ProfileForm['control'];
  disabled: boolean;
}

export function AvatarField({ control, disabled }: Props): ReactElement {
  const name = useWatch({ control, name: 'display_name' });
  const { value: avatarUrl, onChange } = useController({ control, name: 'avatar_url' }).field;
  const pickMutation = useMutation({
    mutationFn: pickAvatar,
    onSuccess: (pickedUrl) => {
      if (pickedUrl !== null) onChange(pickedUrl);
    },
  });

  return (
    <View className="items-center gap-2 pt-2">
      <Avatar name={name} imageUrl={avatarUrl} size={80} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="text"
          size="compact"
          label={avatarUrl ? t('settings.profile.changePhoto') : t('settings.profile.addPhoto')}
          isBusy={pickMutation.isPending}
          disabled={disabled}
          onPress={() => pickMutation.mutate()}
        />
        {avatarUrl !== null && (
          <Button
            variant="text"
            size="compact"
            label={t('settings.profile.removePhoto')}
            isDestructive
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {pickMutation.isError && <FieldMessage error={t('settings.profile.photoError')} />}
    </View>
  );
}
