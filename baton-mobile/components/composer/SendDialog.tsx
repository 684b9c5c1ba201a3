import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import type { DraftSender } from '../../hooks/useSendDraft';
import { selectConflict, useOutboxStore } from '../../store/outbox.store';
import { getOutbox } from '../../sync/outbox.sync';
import { Dialog } from '../ui/Dialog';

type DialogText = Pick<ComponentProps<typeof Dialog>, 'title' | 'message' | 'confirmLabel'>;

interface Props {
  conversationId: string;
  sender: DraftSender;
}

/**
 * Asks about a refused message first, then about the draft. Every branch returns the same `Dialog`
 * element type, because iOS cannot present one modal while it dismisses another.
 */
export function SendDialog({ conversationId, sender }: Props): ReactElement | null {
  const isFocused = useIsFocused();
  const conflict = useOutboxStore((outboxes) => selectConflict(outboxes[conversationId]));
  const { confirmation } = sender;

  const takeOverText: DialogText = {
    title: t('composer.takeOver.title'),
    message: t('composer.takeOver.message'),
    confirmLabel: t('composer.takeOver.confirm'),
  };

  if (conflict) {
    const text: DialogText =
      conflict.code === 'AI_MODE'
        ? takeOverText
        : {
            title: t('composer.newerReply.title', { name: conflict.senderName }),
            message: t('composer.newerReply.message'),
            confirmLabel: t('composer.newerReply.confirm'),
          };
    return (
      <Dialog
        isOpen={isFocused}
        {...text}
        onConfirm={() => getOutbox(conversationId).overrideConflict()}
        onCancel={() => getOutbox(conversationId).cancelConflict()}
      />
    );
  }
  if (confirmation?.type === 'takeOver') {
    return (
      <Dialog
        isOpen={isFocused}
        {...takeOverText}
        onConfirm={sender.takeOverAndSend}
        onCancel={sender.cancelSend}
      />
    );
  }
  if (confirmation?.type === 'mention') {
    return (
      <Dialog
        isOpen={isFocused}
        title={t('composer.mentionInReply.title')}
        message={t('composer.mentionInReply.message', { name: confirmation.memberName })}
        confirmLabel={t('composer.mentionInReply.sendAsNote')}
        cancelLabel={t('composer.mentionInReply.sendAsReply')}
        onConfirm={sender.sendAsNote}
        onCancel={sender.sendAsReply}
        onDismiss={sender.cancelSend}
      />
    );
  }
  return null;
}
