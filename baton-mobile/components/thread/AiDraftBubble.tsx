import { getPendingAiTurn, isAiTurnPending } from '@baton/core/conversation/state';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsControlPending } from '../../hooks/useIsControlPending';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAiDraftStore } from '../../store/ai-draft.store';
import { useConversationStore } from '../../store/conversation.store';
import { takeOver } from '../../sync/control.sync';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { MessageText } from './MessageText';
import { SenderLabel } from './SenderLabel';
import { TypingDots } from './TypingDots';

interface Props {
  conversationId: string;
}

/** The answer that the AI is writing, which the visitor has not received. */
export function AiDraftBubble({ conversationId }: Props): ReactElement | null {
  const conversation = useConversationStore((state) => state.conversationsById[conversationId]);
  const draft = useAiDraftStore((drafts) => drafts[conversationId]);
  const isTakingOver = useIsControlPending(conversationId, 'mode');
  const isOffline = useIsOffline();

  if (isOffline || !conversation || !getPendingAiTurn(conversation)) return null;
  const text = draft && isAiTurnPending(conversation, draft) ? draft.text : '';

  // The fixed width and the button's position at the bottom keep it still while the text grows.
  return (
    <View
      role="group"
      aria-label={t('thread.aiDraft')}
      className="mt-2.5 w-[78%] self-end rounded-2xl border border-dashed border-ai bg-ai-tint px-3 py-2"
    >
      <SenderLabel variant="ai" label={t('thread.aiWriting')} />
      {text === '' ? (
        <TypingDots />
      ) : (
        <MessageText variant="ai" body={text} segments={[{ type: 'text', text }]} />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-1 pt-2">
        <Text variant="caption" color="ai">
          {t('thread.aiDraftHint')}
        </Text>
        <Button
          variant="outline"
          size="compact"
          icon="hand-left-outline"
          label={t('thread.takeOver')}
          isBusy={isTakingOver}
          onPress={() => void takeOver(conversation)}
        />
      </View>
    </View>
  );
}
