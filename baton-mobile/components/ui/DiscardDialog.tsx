import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Dialog } from './Dialog';

interface Props {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(props: Props): ReactElement {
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
