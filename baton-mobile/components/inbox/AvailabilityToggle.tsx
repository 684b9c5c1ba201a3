import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMember } from '../../hooks/useMember';
import { useSession } from '../../hooks/useSession';
import { showErrorToast } from '../../lib/toast';
import { setAvailability } from '../../sync/settings.sync';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function AvailabilityToggle(): ReactElement | null {
  const member = useMember(useSession().memberId);
  const isOffline = useIsOffline();
  if (!member) return null;

  const isOnline = member.availability === 'online';
  return (
    <Touchable
      aria-label={t(`inbox.availability.${member.availability}`)}
      disabled={isOffline}
      className="min-h-11 flex-row items-center gap-1.5 px-2"
      onPress={() => void setAvailability(isOnline ? 'away' : 'online').catch(showErrorToast)}
    >
      <View className={`h-2.5 w-2.5 rounded-full ${isOnline ? 'bg-online' : 'bg-away'}`} />
      <Text variant="chip">{t(`common.${member.availability}`)}</Text>
    </Touchable>
  );
}
