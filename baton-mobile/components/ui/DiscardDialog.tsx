import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface Props {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      isDestructive
      {...props}
    />
  );
}
