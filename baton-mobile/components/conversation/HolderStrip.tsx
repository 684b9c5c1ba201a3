import { getAutoReturnTime } from '@baton/core/conversation/state';
import type { Conversation, EscalationReason } from '@baton/core/models/conversation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RELATIVE_TIME_INTERVAL_MS } from '../../constants/inbox';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useDirectoryStore } from '../../store/directory.store';
import { describeAssignee, describeHolder } from '../../utils/conversation-labels';
import { formatDuration } from '../../utils/time';
import { Text } from '../ui/Text';
import { AutoReturnCountdown } from './AutoReturnCountdown';
import { SummaryButton } from './SummaryButton';

interface Props {
  conversation: Conversation;
}

/** States why a human is needed, who answers the visitor, and when the AI takes it back. */
export function HolderStrip({ conversation }: Props): ReactElement {
  const autoReturnMinutes = useDirectoryStore((state) => state.workspace?.auto_return_minutes ?? 0);
  const autoReturnTime = getAutoReturnTime(conversation, autoReturnMinutes);
  const { holder_id, needs_human, waiting_since } = conversation;
  const isEscalated = needs_human !== null && waiting_since !== null;

  return (
    <View
      className={`flex-row items-center border-hairline border-t-hair pl-4 ${isEscalated ? 'bg-note-tint' : 'bg-surface'}`}
    >
      <View className="flex-1 py-1">
        {isEscalated && <EscalationText reason={needs_human} waitingSince={waiting_since} />}
        {(!isEscalated || holder_id !== null) && <HolderText conversation={conversation} />}
        {autoReturnTime !== null && <AutoReturnCountdown autoReturnTime={autoReturnTime} />}
      </View>
      <SummaryButton conversationId={conversation.id} />
    </View>
  );
}

function HolderText({ conversation }: Props): ReactElement {
  const { memberId } = useSession();
  const membersById = useDirectoryStore((state) => state.membersById);
  const assigneeText = describeAssignee(conversation, membersById, memberId);
  return (
    <>
      <Text aria-live="polite" variant="chip" numberOfLines={2}>
        {describeHolder(conversation, membersById, memberId)}
      </Text>
      {assigneeText !== null && (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {assigneeText}
        </Text>
      )}
    </>
  );
}

interface EscalationTextProps {
  reason: EscalationReason;
  waitingSince: number;
}

function EscalationText({ reason, waitingSince }: EscalationTextProps): ReactElement {
  const now = useNow(RELATIVE_TIME_INTERVAL_MS);
  return (
    <>
      <Text variant="chip" color="note">
        {t('conversation.escalation.title', { wait: formatDuration(now - waitingSince) })}
      </Text>
      <Text variant="caption" color="note">
        {t(`conversation.escalation.${reason}`)}
      </Text>
    </>
  );
}
