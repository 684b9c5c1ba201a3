import type { Conversation } from '@baton/core/models/conversation';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useIsUnread } from '../../hooks/useIsUnread';
import type { LayoutLockControls } from '../../hooks/useLayoutLock';
import { useQuickActions } from '../../hooks/useQuickActions';
import { openConversation } from '../../lib/navigation';
import { useConversationStore } from '../../store/conversation.store';
import { useSheetStore } from '../../store/sheet.store';
import { Touchable } from '../ui/Touchable';
import { RowIndicator } from './RowIndicator';
import { RowLayout } from './RowLayout';
import { RowPreview } from './RowPreview';

export interface RowHandlers {
  layoutLock: LayoutLockControls;
  onLongPress: (conversation: Conversation) => void;
}

interface Props extends RowHandlers {
  conversationId: string;
}

/** Selects its own conversation, so that a new message renders this row and no other. */
export function ConversationRow({ conversationId, ...handlers }: Props): ReactElement | null {
  const conversation = useConversationStore((state) => state.conversationsById[conversationId]);
  return conversation ? <LoadedRow conversation={conversation} {...handlers} /> : null;
}

function LoadedRow({
  conversation,
  layoutLock,
  onLongPress,
}: RowHandlers & { conversation: Conversation }): ReactElement {
  const isUnread = useIsUnread(conversation);
  const enabledActions = useQuickActions(conversation, conversation.seq).filter(
    (action) => action.disabledReason === null,
  );
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onBegin(() => layoutLock.beginInteraction('press'))
    .onStart(() => onLongPress(conversation))
    .onFinalize(() => layoutLock.endInteraction('press'));

  function handlePress(): void {
    // On web, releasing a long press also produces a press.
    if (useSheetStore.getState().openSheetCount === 0) openConversation(conversation.id);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    void enabledActions.find(({ name }) => name === nativeEvent.actionName)?.run();
  }

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false} {...layoutLock.touchHandlers}>
        <Touchable
          accessibilityActions={enabledActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={handlePress}
        >
          <RowLayout
            conversation={conversation}
            indicator={<RowIndicator conversationId={conversation.id} isUnread={isUnread} />}
          >
            <RowPreview conversation={conversation} isUnread={isUnread} />
          </RowLayout>
        </Touchable>
      </View>
    </GestureDetector>
  );
}
