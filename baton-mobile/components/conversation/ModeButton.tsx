import { canTakeOver } from '@baton/core/conversation/state';
import type { Conversation } from '@baton/core/models/conversation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsControlPending } from '../../hooks/useIsControlPending';
import { useIsOffline } from '../../hooks/useIsOffline';
import { returnToAi, takeOver } from '../../sync/control.sync';
import { Button } from '../ui/Button';

// A press this soon after the action changes was aimed at the previous, opposite action.
const PRESS_GUARD_MS = 500;

interface Props {
  conversation: Conversation;
}

/** Take over while nobody holds the conversation; otherwise Return to AI. */
export function ModeButton({ conversation }: Props): ReactElement {
  const isOffline = useIsOffline();
  const isPending = useIsControlPending(conversation.id, 'mode');
  const isTakeover = canTakeOver(conversation);
  const wasTakeover = useDebouncedValue(isTakeover, PRESS_GUARD_MS) ?? isTakeover;
  const hasActionChanged = isTakeover !== wasTakeover;
  const changeMode = isTakeover ? takeOver : returnToAi;

  return (
    <Button
      size="compact"
      variant={isTakeover ? 'filled' : 'tinted'}
      className="grow"
      label={isTakeover ? t('conversation.actions.takeOver') : t('conversation.actions.returnToAi')}
      isBusy={isPending}
      disabled={isOffline || hasActionChanged}
      onPress={() => void changeMode(conversation)}
    />
  );
}
