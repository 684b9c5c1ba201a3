import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { showToast } from '../../lib/toast';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Offers the system permission while it can be requested, and warns once it is denied. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { permission, requestPermission } = useNotificationPermission();

  function handleOpenSettings(): void {
    openSettings().catch(() => showToast(t('settings.permission.instructions')));
  }

  if (permission === null || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  const color = isDenied ? 'note' : 'accent';
  return (
    <View className={`gap-3 rounded-2xl p-4 ${isDenied ? 'bg-note-tint' : 'bg-accent-tint'}`}>
      <View className="flex-row items-center gap-3">
        <Icon
          name={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
          color={color}
        />
        <Text variant="preview" weight="medium" color={color} className="flex-1">
          {isDenied ? t('settings.permission.denied') : t('settings.permission.offer')}
        </Text>
      </View>
      {isDenied ? (
        <Button
          variant="outline"
          size="compact"
          label={t('settings.permission.openSettings')}
          onPress={handleOpenSettings}
        />
      ) : (
        <Button size="compact" label={t('settings.permission.allow')} onPress={requestPermission} />
      )}
    </View>
  );
}
