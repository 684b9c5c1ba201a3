import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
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
