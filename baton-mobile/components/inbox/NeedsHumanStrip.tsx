import { t } from 'i18next';
import type { ReactElement } from 'react';
import { MAX_ALERT_COUNT, RELATIVE_TIME_INTERVAL_MS } from '../../constants/inbox';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useLockedValue } from '../../hooks/useLockedValue';
import { useNow } from '../../hooks/useNow';
import { useConversationStore } from '../../store/conversation.store';
import { selectList, toggleNeedsHuman, useInboxStore } from '../../store/inbox.store';
import { formatCount } from '../../utils/inbox-rows';
import { formatDuration } from '../../utils/time';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  isLayoutLocked: boolean;
}

/** Summarizes the conversations that await a person. A press toggles their list. */
export function NeedsHumanStrip({ isLayoutLocked }: Props): ReactElement | null {
  const now = useNow(RELATIVE_TIME_INTERVAL_MS);
  const isSelected = useInboxStore((state) => state.isNeedsHumanSelected);
  const ids = useInboxStore((state) => selectList(state, 'needs_human').conversationIds);
  const longestWaitStart = useConversationStore(
    (state) => state.conversationsById[ids[0] ?? '']?.waiting_since,
  );

  // Showing or hiding the strip shifts the rows below it.
  const isVisible = useLockedValue(isSelected || ids.length > 0, isLayoutLocked);
  if (!isVisible) return null;

  const summary = t('inbox.needsHuman.summary', {
    count: ids.length,
    countLabel: formatCount(ids.length, MAX_ALERT_COUNT),
    wait: formatDuration(now - (longestWaitStart ?? now)),
  });
  const color = isSelected ? 'surface' : 'note';
  return (
    <Touchable
      aria-expanded={isSelected}
      className={`min-h-11 flex-row items-center gap-2 border-hairline border-b-hair px-4 py-2 ${isSelected ? 'bg-note' : 'bg-note-tint'}`}
      onPress={toggleNeedsHuman}
    >
      <Icon name="hand-left-outline" size={18} color={color} />
      <Text
        variant="preview"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="flex-1"
      >
        {summary}
      </Text>
      <Icon name={isSelected ? 'close' : 'chevron-forward'} size={18} color={color} />
    </Touchable>
  );
}
