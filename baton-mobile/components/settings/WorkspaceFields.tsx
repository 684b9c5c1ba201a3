import { MAX_LENGTH } from '@baton/core/limits';
import { countCharacters } from '@baton/core/text/characters';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { WorkspaceForm } from '../../hooks/useWorkspaceForm';
import { FieldMessage } from '../ui/FieldMessage';
import { FormField } from '../ui/FormField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

interface Props {
  control: WorkspaceForm['control'];
  disabled: boolean;
}

export function WorkspaceFields(props: Props): ReactElement {
  return (
    <View className="gap-5 p-4">
      <FormField
        {...props}
        name="name"
        label={t('workspace.name')}
        icon="business-outline"
        autoCapitalize="words"
      />
      <DefaultModeField {...props} />
      <AiInstructionsField {...props} />
      <FormField
        {...props}
        name="auto_return_minutes"
        label={t('workspace.autoReturn')}
        hint={t('workspace.autoReturnHint')}
        icon="timer-outline"
        inputMode="numeric"
      />
    </View>
  );
}

function DefaultModeField({ control, disabled }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: 'default_mode' }).field;
  return (
    <View className="gap-0.5">
      <Text aria-hidden variant="preview" weight="medium">
        {t('workspace.defaultMode')}
      </Text>
      <SegmentedControl
        label={t('workspace.defaultMode')}
        options={[
          { value: 'ai', label: t('workspace.mode.ai'), icon: 'sparkles', color: 'ai' },
          { value: 'human', label: t('workspace.mode.human'), icon: 'person', color: 'accent' },
        ]}
        value={value}
        isFullWidth
        disabled={disabled}
        onChange={onChange}
      />
      <FieldMessage hint={t(`workspace.modeHint.${value}`)} />
    </View>
  );
}

function AiInstructionsField({ control, disabled }: Props): ReactElement {
  const instructions = useWatch({ control, name: 'ai_instructions' });
  return (
    <FormField
      control={control}
      name="ai_instructions"
      label={t('workspace.aiInstructions')}
      placeholder={t('workspace.aiInstructionsPlaceholder')}
      labelDetail={t('workspace.characterCount', {
        length: countCharacters(instructions.trim()),
        maxLength: MAX_LENGTH.aiInstructions,
      })}
      multiline
      disabled={disabled}
    />
  );
}
