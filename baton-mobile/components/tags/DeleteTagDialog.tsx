import type { Tag } from '@baton/core/models/tag';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useDeleteTag } from '../../hooks/useTags';
import { showErrorToast, showToast } from '../../lib/toast';
import { Dialog } from '../ui/Dialog';

interface Props {
  tag: Tag;
  onClose: () => void;
}

export function DeleteTagDialog({ tag, onClose }: Props): ReactElement {
  const { mutate: deleteTag, isPending } = useDeleteTag();

  function handleConfirm(): void {
    deleteTag(tag.id, {
      onSuccess: () => showToast(t('tags.deleted')),
      onError: showErrorToast,
      onSettled: onClose,
    });
  }

  return (
    <Dialog
      isOpen
      title={t('tags.deleteTitle', { name: tag.name })}
      message={t('tags.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isPending}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
