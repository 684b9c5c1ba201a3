import { tagFieldsSchema, type Tag, type TagFields } from '@baton/core/models/tag';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { PALETTE } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSaveTag } from '../../hooks/useTags';
import { getErrorMessage } from '../../lib/error-message';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { useSheetDiscardGuard } from '../ui/SheetContext';
import { TagChip } from '../ui/TagChip';
import { Text } from '../ui/Text';
import { ColorPicker } from './ColorPicker';

interface Props {
  /** The tag to edit. Without it, the form creates a tag. */
  tag?: Tag;
  onSaved: (tagId: string) => void;
  onCancel?: () => void;
}

export function TagForm({ tag, onSaved, onCancel }: Props): ReactElement {
  const isOffline = useIsOffline();
  const saveMutation = useSaveTag(tag?.id);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(tagFieldsSchema),
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? PALETTE.blue },
  });
  const [name, color] = useWatch({ control, name: ['name', 'color'] });
  useSheetDiscardGuard(formState.isDirty);

  function saveTag(fields: TagFields): void {
    saveMutation.mutate(fields, {
      onSuccess: (tagId) => onSaved(tagId),
      onError: (error) => setError('name', { message: getErrorMessage(error) }),
    });
  }

  function submitForm(): void {
    if (!saveMutation.isPending) void handleSubmit(saveTag)();
  }

  return (
    <View className="gap-4">
      <FormField
        control={control}
        name="name"
        label={t('tags.name')}
        icon="pricetag-outline"
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        disabled={isOffline}
      />
      <View className="gap-2">
        <View className="flex-row items-center justify-between gap-4">
          <Text aria-hidden variant="preview" weight="medium">
            {t('tags.color')}
          </Text>
          <TagChip name={name.trim() || t('tags.preview')} color={color} />
        </View>
        <ColorPicker
          value={color}
          disabled={isOffline}
          onChange={(value) => setValue('color', value, { shouldDirty: true })}
        />
      </View>
      <View className="flex-row gap-3">
        {onCancel && (
          <Button
            variant="outline"
            className="flex-1"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )}
        <Button
          className="flex-1"
          label={tag ? t('common.save') : t('tags.create')}
          isBusy={saveMutation.isPending}
          disabled={isOffline}
          onPress={submitForm}
        />
      </View>
    </View>
  );
}
