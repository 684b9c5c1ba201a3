import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLive } from '../../hooks/useIsLive';
import { useMember } from '../../hooks/useMember';
import { useSession } from '../../hooks/useSession';
import { showErrorToast } from '../../lib/toast';
import { setAvailability } from '../../sync/settings.sync';
import { LoadingState } from '../connection/LoadingState';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingsCard } from '../ui/SettingsCard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Above this scale, a long first name breaks mid-word on a 360-point screen.
const MAX_NAME_FONT_SCALE = 1.5;

export function ProfileCard(): ReactElement {
  const member = useMember(useSession().memberId);
  const isLive = useIsLive();
  if (!member) {
    return (
      <SettingsCard>
        <LoadingState rowCount={2} />
      </SettingsCard>
    );
  }

  return (
    <SettingsCard footer={t('settings.availabilityHint')}>
      <Touchable
        aria-label={t('settings.editProfile', { name: member.display_name })}
        className="flex-row items-center gap-4 border-hairline border-b-hair p-4"
        onPress={() => router.navigate('/profile')}
      >
        <Avatar
          name={member.display_name}
          imageUrl={member.avatar_url}
          size={60}
          presence={member.availability}
        />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {member.display_name}
          </Text>
          <Text variant="preview" color="secondary" numberOfLines={1}>
            {member.email}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Touchable>
      {/* Unlike a SettingsRow, this wraps its control below the label when the text is large. */}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-1">
        <View className="min-h-11 flex-row items-center gap-3">
          <Icon name="pulse-outline" />
          <Text>{t('settings.availability')}</Text>
        </View>
        <SegmentedControl
          label={t('settings.availability')}
          options={[
            { value: 'online', label: t('common.online'), color: 'success' },
            { value: 'away', label: t('common.away'), color: 'note' },
          ]}
          value={member.availability}
          disabled={!isLive}
          onChange={(availability) => void setAvailability(availability).catch(showErrorToast)}
        />
      </View>
    </SettingsCard>
  );
}
