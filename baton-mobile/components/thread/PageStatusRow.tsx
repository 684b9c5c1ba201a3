import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { PageStatus } from '../../types/thread';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { BarTextScope, Text } from '../ui/Text';

interface Props {
  status: PageStatus;
  onRetry: () => void;
}

/** Has a fixed height, so that a change of status does not move the messages. */
export function PageStatusRow({ status, onRetry }: Props): ReactElement {
  const isOffline = useIsOffline();

  return (
    <View className="h-11 flex-row items-center justify-center px-4">
      <BarTextScope>
        {status === 'loading' && <Spinner />}
        {status === 'failed' && (
          <Text variant="caption" color="secondary" className="shrink text-center">
            {t(isOffline ? 'thread.pageOffline' : 'thread.pageFailed')}
          </Text>
        )}
        {status === 'failed' && !isOffline && (
          <Button variant="text" size="compact" label={t('common.retry')} onPress={onRetry} />
        )}
      </BarTextScope>
    </View>
  );
}
