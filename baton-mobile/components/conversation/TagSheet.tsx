import type { Conversation } from '@baton/core/models/conversation';
import type { Tag } from '@baton/core/models/tag';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsControlPending } from '../../hooks/useIsControlPending';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsAdmin } from '../../hooks/useSession';
import { useDirectoryStore } from '../../store/directory.store';
import { addTag, removeTag } from '../../sync/control.sync';
import type { ConversationSheetProps } from '../../types/conversation-sheet';
import { sortTagsByName } from '../../utils/tags';
import { TagForm } from '../tags/TagForm';
import { Sheet } from '../ui/Sheet';
import { SheetRow } from '../ui/SheetRow';
import { Text } from '../ui/Text';

export function TagSheet({ conversation, isOpen, onClose }: ConversationSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={t('conversation.actions.tags')} onClose={onClose}>
      <TagOptions conversation={conversation} />
    </Sheet>
  );
}

function TagOptions({ conversation }: { conversation: Conversation }): ReactElement {
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const tags = sortTagsByName(Object.values(useDirectoryStore((state) => state.tagsById)));
  const [isCreating, setIsCreating] = useState(false);

  function handleTagCreated(tagId: string): void {
    setIsCreating(false);
    void addTag(conversation, tagId);
  }

  if (isCreating)
    return <TagForm onSaved={handleTagCreated} onCancel={() => setIsCreating(false)} />;
  return (
    <>
      {tags.length === 0 && (
        <Text color="secondary" className="py-3">
          {isAdmin ? t('conversation.tags.emptyForAdmin') : t('conversation.tags.empty')}
        </Text>
      )}
      {tags.map((tag) => (
        <TagOption key={tag.id} conversation={conversation} tag={tag} />
      ))}
      {isAdmin && (
        <SheetRow
          icon="add"
          label={t('conversation.tags.new')}
          disabled={isOffline}
          onPress={() => setIsCreating(true)}
        />
      )}
    </>
  );
}

function TagOption({ conversation, tag }: { conversation: Conversation; tag: Tag }): ReactElement {
  const isOffline = useIsOffline();
  const isPending = useIsControlPending(conversation.id, `tag:${tag.id}`);
  const isSelected = conversation.tag_ids.includes(tag.id);
  const toggleTag = isSelected ? removeTag : addTag;
  return (
    <SheetRow
      role="checkbox"
      label={tag.name}
      leading={
        <View
          className="mx-[3px] h-4 w-4 rounded-full border-hair border-line"
          style={{ backgroundColor: tag.color }}
        />
      }
      isSelected={isSelected}
      isBusy={isPending}
      disabled={isOffline}
      onPress={() => void toggleTag(conversation, tag.id)}
    />
  );
}
