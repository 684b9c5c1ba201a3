import type { Tag } from '@baton/core/models/tag';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTags } from '../../hooks/useTags';
import { getErrorMessage } from '../../lib/error-message';
import { LoadingState } from '../connection/LoadingState';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SettingsCard } from '../ui/SettingsCard';
import { TagChip } from '../ui/TagChip';
import { Touchable } from '../ui/Touchable';

interface Props {
  onEdit: (tag: Tag) => void;
  onDelete: (tag: Tag) => void;
}

export function TagList({ onEdit, onDelete }: Props): ReactElement {
  const isOffline = useIsOffline();
  const { data: tags, error, refetch } = useTags();

  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  if (!tags) return <LoadingState isTextOnly />;
  if (tags.length === 0) return <EmptyState icon="pricetags-outline" message={t('tags.empty')} />;
  return (
    <SettingsCard>
      {tags.map((tag) => (
        <View key={tag.id} className="flex-row items-center border-hairline border-b-hair pr-1">
          <Touchable
            aria-label={t('tags.editNamed', { name: tag.name })}
            disabled={isOffline}
            isDimmedWhenDisabled={false}
            className="min-h-[52px] flex-1 flex-row items-center justify-between gap-3 py-2 pl-4 pr-2.5"
            onPress={() => onEdit(tag)}
          >
            <TagChip name={tag.name} color={tag.color} size="large" />
            <Icon name="create-outline" size={24} color={isOffline ? 'line' : 'secondary'} />
          </Touchable>
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('tags.deleteNamed', { name: tag.name })}
            disabled={isOffline}
            onPress={() => onDelete(tag)}
          />
        </View>
      ))}
    </SettingsCard>
  );
}
