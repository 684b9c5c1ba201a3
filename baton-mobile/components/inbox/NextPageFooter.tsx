import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InboxListState } from '../../store/inbox.store';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

interface Props {
  status: InboxListState['nextPageStatus'];
  onRetry: () => void;
}

export function NextPageFooter({ status, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'none') return null;
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-center gap-2 px-4">
      {status === 'failed' ? (
        <>
          <Text variant="preview" color="secondary">
            {t('inbox.nextPageError')}
          </Text>
          <Button variant="text" size="compact" label={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <Spinner />
      )}
    </View>
  );
}
