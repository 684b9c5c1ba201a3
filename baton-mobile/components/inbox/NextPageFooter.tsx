import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { InboxListState } from '../../store/inbox.store';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { BarTextScope, Text } from '../ui/Text';

interface Props {
  status: InboxListState['nextPageStatus'];
  onLoad: () => void;
}

export function NextPageFooter({ status, onLoad }: Props): ReactElement | null {
  if (status === 'none') return null;
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-center gap-2 px-4">
      <BarTextScope>
        {status === 'failed' && (
          <Text variant="preview" color="secondary">
            {t('inbox.nextPageError')}
          </Text>
        )}
        {status === 'loading' ? (
          <Spinner />
        ) : (
          <Button
            variant="text"
            size="compact"
            label={status === 'failed' ? t('common.retry') : t('inbox.loadMore')}
            onPress={onLoad}
          />
        )}
      </BarTextScope>
    </View>
  );
}
