import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { showErrorToast } from '../../lib/toast';
import { addDraftParagraph } from '../../store/draft.store';
import { runCommand } from '../../sync/command.sync';
import { Button } from '../ui/Button';

interface Props {
  conversationId: string;
}

export function SuggestButton({ conversationId }: Props): ReactElement {
  const { mutate: suggestReply, isPending } = useMutation({
    mutationFn: () => runCommand('suggestReply', { conversation_id: conversationId }),
    onSuccess: ({ text }) =>
      addDraftParagraph(conversationId, { kind: 'reply', text, position: 'end' }),
    onError: showErrorToast,
  });

  return (
    <Button
      variant="text"
      size="compact"
      icon="sparkles-outline"
      label={t('composer.suggest')}
      isBusy={isPending}
      className="-mr-2 shrink"
      onPress={() => suggestReply()}
    />
  );
}
