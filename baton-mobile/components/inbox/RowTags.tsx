import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDirectoryStore } from '../../store/directory.store';
import { countFittingTags } from '../../utils/tag-layout';
import { TagChip } from '../ui/TagChip';
import { Text } from '../ui/Text';

interface Props {
  tagIds: string[];
}

/** The tags that fit on one line, followed by a count of the others. */
export function RowTags({ tagIds }: Props): ReactElement {
  const tagsById = useDirectoryStore((state) => state.tagsById);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);

  const tags = width === 0 ? [] : tagIds.flatMap((id) => tagsById[id] ?? []);
  const names = tags.map(({ name }) => name);
  const visibleCount = countFittingTags(names, width, fontScale);

  return (
    <View
      className="min-w-5 flex-1 flex-row items-center gap-1.5"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {tags.slice(0, visibleCount).map(({ id, name, color }) => (
        <TagChip key={id} name={name} color={color} />
      ))}
      {visibleCount < tags.length && (
        <Text variant="caption" weight="semibold" color="secondary">
          {`+${tags.length - visibleCount}`}
        </Text>
      )}
    </View>
  );
}
