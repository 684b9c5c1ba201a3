import type { LegendListRef } from '@legendapp/list/react-native';
import { t } from 'i18next';
import { useDeferredValue, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import { useThreadRows } from '../../hooks/useThreadRows';
import { useThreadScroll } from '../../hooks/useThreadScroll';
import type { Thread } from '../../types/thread';
import { hasNewerMessages } from '../../utils/thread';
import { AiDraftBubble } from './AiDraftBubble';
import { JumpToLatestButton } from './JumpToLatestButton';
import { PageStatusRow } from './PageStatusRow';
import { StaticRows } from './StaticRows';
import { VirtualizedRows } from './VirtualizedRows';
import { VisitorTypingBubble } from './VisitorTypingBubble';

export interface MessageListProps {
  conversationId: string;
  thread: Thread;
  isReadOnly: boolean;
  listRef: RefObject<LegendListRef | null>;
  onShowLatest: () => void;
}

/**
 * A virtualized list needs several frames to measure its rows and scroll to its end. So a thread
 * opens as static rows, and the list mounts behind them after the first frame.
 */
export function MessageList({
  conversationId,
  thread,
  isReadOnly,
  listRef,
  onShowLatest,
}: MessageListProps): ReactElement {
  const rows = useThreadRows(conversationId, thread);
  const scroll = useThreadScroll({ conversationId, thread, rows, listRef });
  const isFirstFrame = useDeferredValue(false, true);
  const isStatic = !scroll.isReady && scroll.initialIndex === null;

  const header = <PageStatusRow status={thread.pageStatus.older} onRetry={scroll.loadOlderPage} />;
  const footer = hasNewerMessages(thread) ? (
    <PageStatusRow status={thread.pageStatus.newer} onRetry={scroll.loadNewerPage} />
  ) : (
    <View className="px-4 pb-3">
      <VisitorTypingBubble conversationId={conversationId} />
      {!isReadOnly && <AiDraftBubble conversationId={conversationId} />}
    </View>
  );
  const content = { conversationId, rows, footer };

  return (
    <View
      role="region"
      aria-label={t('thread.messages')}
      aria-busy={!scroll.isReady}
      className="flex-1"
    >
      {!isFirstFrame && (
        <View
          aria-hidden={isStatic}
          // Flattening this view once it is visible would reattach the native list.
          collapsable={false}
          className={`flex-1 ${isStatic ? 'web:invisible' : ''}`}
          // Until it is ready, the list hides its rows but not its header and footer.
          style={{ opacity: isStatic ? 0 : 1 }}
        >
          <VirtualizedRows ref={listRef} scroll={scroll} header={header} {...content} />
        </View>
      )}
      {isStatic && <StaticRows {...content} />}
      {!scroll.isAtLatest && <JumpToLatestButton thread={thread} onPress={onShowLatest} />}
    </View>
  );
}
