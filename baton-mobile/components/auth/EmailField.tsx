import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../ui/FormField';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormField<Values, Values>>,
  'label'
>;

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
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
