import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../lib/navigation';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />;
}
