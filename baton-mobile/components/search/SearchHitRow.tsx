import type { SearchHit } from '@baton/core/commands/team';
import type { ReactElement } from 'react';
import { openConversation } from '../../lib/navigation';
import { useConversationStore } from '../../store/conversation.store';
import { RowLayout } from '../inbox/RowLayout';
import { RowPreview } from '../inbox/RowPreview';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HighlightedText } from './HighlightedText';

interface Props {
  hit: SearchHit;
}

export function SearchHitRow({ hit }: Props): ReactElement {
  const latestVersion = useConversationStore(
    (state) => state.conversationsById[hit.conversation_id],
  );
  const conversation = latestVersion ?? hit.conversation;
  const match = <HighlightedText snippet={hit.snippet} highlights={hit.highlights} />;
  const isTitleMatch = hit.message_id === null && hit.snippet === conversation.visitor_label;

  return (
    <Touchable onPress={() => openConversation(hit.conversation_id, hit.message_id)}>
      <RowLayout conversation={conversation} title={isTitleMatch ? match : undefined}>
        {isTitleMatch ? (
          <RowPreview conversation={conversation} isUnread={false} />
        ) : (
          <Text variant="preview" color="secondary" numberOfLines={2}>
            {match}
          </Text>
        )}
      </RowLayout>
    </Touchable>
  );
}
