import type { Member } from '@baton/core/models/member';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useProfileForm } from '../../hooks/useProfileForm';
import { FormScreen } from '../layout/FormScreen';
import { FormField } from '../ui/FormField';
import { SettingsCard } from '../ui/SettingsCard';
import { SettingsRow } from '../ui/SettingsRow';
import { AvatarField } from './AvatarField';

interface Props {
  member: Member;
}

export function ProfileEditor({ member }: Props): ReactElement {
  const { control, isDirty, isSaving, submitForm } = useProfileForm(member);
  const isDisabled = useIsOffline() || isSaving;

  return (
    <FormScreen
      title={t('settings.profile.title')}
      isDirty={isDirty}
      isSaving={isSaving}
      onSave={submitForm}
    >
      <SettingsCard>
        <View className="gap-2 p-4">
          <AvatarField control={control} disabled={isDisabled} />
          <FormField
            control={control}
            name="display_name"
            label={t('settings.profile.name')}
            hint={t('settings.profile.nameHint')}
            icon="person-outline"
            autoCapitalize="words"
            autoComplete="name"
            enterKeyHint="done"
            disabled={isDisabled}
            onSubmitEditing={submitForm}
          />
        </View>
      </SettingsCard>
      <SettingsCard title={t('settings.profile.account')}>
        <SettingsRow
          icon="mail-outline"
          label={t('settings.profile.email')}
          description={member.email}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('settings.profile.role')}
          description={t(`team.roles.${member.role}`)}
        />
      </SettingsCard>
    </FormScreen>
  );
}
