import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from '../ui/FormField';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormField<Values, Values>>,
  'label'
>;

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return (
    <FormField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
