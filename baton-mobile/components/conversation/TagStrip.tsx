import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDirectoryStore } from '../../store/directory.store';
import { TagChip } from '../ui/TagChip';

interface Props {
  tagIds: string[];
}

export function TagStrip({ tagIds }: Props): ReactNode {
  const { t } = useTranslation();
  const tagsById = useDirectoryStore((state) => state.tagsById);
  const tags = tagIds.flatMap((tagId) => tagsById[tagId] ?? []);
  if (tags.length === 0) return null;

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('conversation.actions.tags')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5 px-4 pb-2"
    >
      {tags.map(({ id, name, color }) => (
        <TagChip key={id} name={name} color={color} />
      ))}
    </ScrollView>
  );
}
