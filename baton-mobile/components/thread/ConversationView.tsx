import type { Conversation } from '@baton/core/models/conversation';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConversationNotifications } from '../../hooks/useConversationNotifications';
import { useThreadSubscription } from '../../hooks/useThreadSubscription';
import { showLatestPage } from '../../sync/message.sync';
import { Composer } from '../composer/Composer';
import { ReadOnlyNotice } from '../composer/ReadOnlyNotice';
import { ActionBar } from '../conversation/ActionBar';
import { ConversationHeader } from '../conversation/ConversationHeader';
import { ThreadContent } from './ThreadContent';

interface Props {
  conversation: Conversation;
  targetMessageId?: string;
  isReadOnly: boolean;
}

export function ConversationView({
  conversation,
  targetMessageId,
  isReadOnly,
}: Props): ReactElement {
  const { id, mode } = conversation;
  const insets = useSafeAreaInsets();
  const listRef = useRef<LegendListRef>(null);
  useThreadSubscription(id, targetMessageId);
  useConversationNotifications(id);

  function handleShowLatest(): void {
    showLatestPage(id);
    // Sending shrinks the composer, and the list can mistake that resize for an upward scroll.
    requestAnimationFrame(() => void listRef.current?.scrollToEnd({ animated: false }));
  }

  return (
    <View className="flex-1 bg-page">
      {/* The keyboard covers the bottom inset, which the composer includes in its own padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={StyleSheet.absoluteFill}
      >
        <ConversationHeader conversation={conversation} isReadOnly={isReadOnly} />
        <ThreadContent
          conversationId={id}
          isReadOnly={isReadOnly}
          listRef={listRef}
          onShowLatest={handleShowLatest}
        />
        {isReadOnly ? (
          <ReadOnlyNotice />
        ) : (
          <>
            <ActionBar conversation={conversation} />
            <Composer conversationId={id} mode={mode} onSend={handleShowLatest} />
          </>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
