import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: Props): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" message={message}>
      <Button
        variant="tinted"
        size="compact"
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
