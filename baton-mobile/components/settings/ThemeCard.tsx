import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showToast } from '../../lib/toast';
import { saveThemePreference, useThemeStore, type ThemePreference } from '../../store/theme.store';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingsCard } from '../ui/SettingsCard';

export function ThemeCard(): ReactElement {
  const preference = useThemeStore((state) => state.preference);

  function handleChange(value: ThemePreference): void {
    saveThemePreference(value).catch(() => showToast(t('settings.theme.saveError'), 'error'));
  }

  return (
    <SettingsCard title={t('settings.theme.title')}>
      <View className="px-3 py-2">
        <SegmentedControl
          label={t('settings.theme.title')}
          options={[
            { value: 'system', label: t('settings.theme.system'), icon: 'phone-portrait-outline' },
            { value: 'light', label: t('settings.theme.light'), icon: 'sunny-outline' },
            { value: 'dark', label: t('settings.theme.dark'), icon: 'moon-outline' },
          ]}
          value={preference}
          isFullWidth
          onChange={handleChange}
        />
      </View>
    </SettingsCard>
  );
}
