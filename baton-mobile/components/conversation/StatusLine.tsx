import type { Conversation } from '@baton/core/models/conversation';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useIsLive } from '../../hooks/useIsLive';
import { usePresence } from '../../hooks/usePresence';
import { useDirectoryStore } from '../../store/directory.store';
import { describePresence } from '../../utils/conversation-labels';
import { TagChip } from '../ui/TagChip';
import { Text } from '../ui/Text';
import { StatusBadge } from './StatusBadge';

interface Props {
  conversation: Conversation;
  isReadOnly: boolean;
}

/** The status, the presence and the tags on one scrolling line, so the header keeps its height. */
export function StatusLine({ conversation, isReadOnly }: Props): ReactElement {
  const presence = usePresence(conversation.id);
  const isLive = useIsLive();
  const membersById = useDirectoryStore((state) => state.membersById);
  const tagsById = useDirectoryStore((state) => state.tagsById);
  const tags = conversation.tag_ids.flatMap((tagId) => tagsById[tagId] ?? []);

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-1.5 pb-2 pr-3"
    >
      <StatusBadge status={conversation.status} />
      {isLive && !isReadOnly && (
        <Text variant="caption" color={presence.colleagues.length > 0 ? 'accent' : 'secondary'}>
          {describePresence(presence, membersById)}
        </Text>
      )}
      {tags.map(({ id, name, color }) => (
        <TagChip key={id} name={name} color={color} />
      ))}
    </ScrollView>
  );
}
