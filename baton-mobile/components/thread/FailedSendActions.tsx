import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getSeenSeq } from '../../store/thread.store';
import { getOutbox } from '../../sync/outbox.sync';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface Props {
  conversationId: string;
  clientId: string;
}

export function FailedSendActions({ conversationId, clientId }: Props): ReactElement {
  const isOffline = useIsOffline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Text variant="chip" weight="regular" color="secondary" className="pr-2">
        {t('thread.delivery.failed')}
      </Text>
      <Button
        variant="text"
        size="compact"
        label={t('common.discard')}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <Button
        variant="text"
        size="compact"
        icon="refresh"
        label={t('common.retry')}
        isDestructive
        disabled={isOffline}
        className="-mr-2"
        onPress={() => getOutbox(conversationId).retryMessage(clientId, getSeenSeq(conversationId))}
      />
      <Dialog
        isOpen={isConfirmingDiscard}
        title={t('thread.discardTitle')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={() => getOutbox(conversationId).removeMessages([clientId])}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}
