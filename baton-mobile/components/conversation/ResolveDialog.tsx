import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useControlStore } from '../../store/control.store';
import { cancelResolve, confirmResolve } from '../../sync/control.sync';
import { Dialog } from '../ui/Dialog';

/** Mounted once for all screens, because the refusal may arrive after the user has navigated. */
export function ResolveDialog(): ReactElement {
  const conversation = useControlStore((state) => state.conversationToResolve);
  return (
    <Dialog
      isOpen={conversation !== null}
      title={t('conversation.resolveDialog.title')}
      message={t('conversation.resolveDialog.message', { name: conversation?.visitor_label })}
      confirmLabel={t('conversation.resolveDialog.confirm')}
      onConfirm={confirmResolve}
      onCancel={cancelResolve}
    />
  );
}
