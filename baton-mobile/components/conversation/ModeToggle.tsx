import type { Conversation, Mode } from '@baton/core/models/conversation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useIsControlPending } from '../../hooks/useIsControlPending';
import { useIsOffline } from '../../hooks/useIsOffline';
import { returnToAi, takeOver } from '../../sync/control.sync';
import { SegmentedControl } from '../ui/SegmentedControl';

interface Props {
  conversation: Conversation;
}

export function ModeToggle({ conversation }: Props): ReactElement {
  const isOffline = useIsOffline();
  const isPending = useIsControlPending(conversation.id, 'mode');

  function handleChange(mode: Mode): void {
    if (mode === 'human') void takeOver(conversation);
    else void returnToAi(conversation);
  }

  return (
    <SegmentedControl
      label={t('conversation.mode.label')}
      options={[
        { value: 'ai', label: t('conversation.mode.ai'), color: 'ai' },
        { value: 'human', label: t('conversation.mode.human'), color: 'accent' },
      ]}
      value={conversation.mode}
      disabled={isOffline || isPending}
      onChange={handleChange}
    />
  );
}
