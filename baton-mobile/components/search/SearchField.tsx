import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

interface Props {
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, error, onChange }: Props): ReactElement {
  return (
    <Field
      label={t('search.label')}
      isLabelHidden
      placeholder={t('search.label')}
      role="searchbox"
      icon="search-outline"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      error={error}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
