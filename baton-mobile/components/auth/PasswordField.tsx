import { t } from 'i18next';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormField<Values, Values>>,
  'label'
>;

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label={t('auth.password')}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
