import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useLockedValue } from '../../hooks/useLockedValue';
import { useConnectionStore } from '../../store/connection.store';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  /** Defers status changes, because showing or hiding the banner shifts the rows below it. */
  isLayoutLocked?: boolean;
}

/** A full-width strip for a screen's header. Renders nothing while the connection is live. */
export function ConnectionBanner({ isLayoutLocked = false }: Props): ReactNode {
  const currentStatus = useConnectionStore((state) => state.status);
  const status = useLockedValue(currentStatus, isLayoutLocked);
  if (status === 'live') return null;

  const isOffline = status === 'offline';
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-secondary px-4 py-2"
    >
      <Icon name={isOffline ? 'cloud-offline-outline' : 'sync-outline'} size={16} color="surface" />
      <Text
        variant="chip"
        color="surface"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="shrink"
      >
        {isOffline ? t('connection.offline') : t('connection.reconnecting')}
      </Text>
    </View>
  );
}
