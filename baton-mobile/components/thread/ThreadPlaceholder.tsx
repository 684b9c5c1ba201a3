import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { EmptyState } from '../ui/EmptyState';

/** Stands in for a conversation that is neither loaded nor cached. */
export function ThreadPlaceholder(): ReactElement {
  const isOffline = useIsOffline();

  if (isOffline) return <EmptyState icon="cloud-offline-outline" message={t('thread.notSaved')} />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 justify-end gap-3 overflow-hidden p-4"
    >
      <View className="h-10 w-3/5 rounded-2xl bg-hairline" />
      <View className="h-16 w-3/4 self-end rounded-2xl bg-hairline" />
      <View className="h-10 w-2/5 rounded-2xl bg-hairline" />
    </View>
  );
}
