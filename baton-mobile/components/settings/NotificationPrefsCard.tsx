import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useIsLive } from '../../hooks/useIsLive';
import { showErrorToast } from '../../lib/toast';
import { useSettingsStore } from '../../store/settings.store';
import { saveNotificationPrefs } from '../../sync/settings.sync';
import { Icon } from '../ui/Icon';
import { SettingsCard } from '../ui/SettingsCard';
import { SettingsRow } from '../ui/SettingsRow';
import { Spinner } from '../ui/Spinner';
import { Switch } from '../ui/Switch';

const PREF_ROWS = [
  { name: 'new_conversations', icon: 'chatbubbles-outline' },
  { name: 'assigned_messages', icon: 'person-outline' },
  { name: 'mentions', icon: 'at-outline' },
] as const;

export function NotificationPrefsCard(): ReactElement {
  const prefs = useSettingsStore((state) => state.notificationPrefs);
  const isLive = useIsLive();
  const placeholder = isLive ? (
    <Spinner />
  ) : (
    <Icon name="cloud-offline-outline" color="secondary" />
  );

  return (
    <SettingsCard title={t('settings.push.title')}>
      {PREF_ROWS.map(({ name, icon }) => {
        const label = t(`settings.push.${name}`);
        const control = prefs && (
          <Switch
            label={label}
            value={prefs[name]}
            disabled={!isLive}
            onChange={(isEnabled) =>
              void saveNotificationPrefs({ ...prefs, [name]: isEnabled }).catch(showErrorToast)
            }
          />
        );
        return (
          <SettingsRow key={name} icon={icon} label={label} trailing={control ?? placeholder} />
        );
      })}
    </SettingsCard>
  );
}
