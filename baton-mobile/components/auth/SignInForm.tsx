import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSignInForm } from '../../hooks/useSignInForm';
import { useSessionStore } from '../../store/session.store';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EmailField } from './EmailField';
import { InlineAlert } from './InlineAlert';
import { PasswordField } from './PasswordField';

export function SignInForm(): ReactElement {
  const { form, failure, pendingMethod, clearFailure, submitPassword, submitGoogle } =
    useSignInForm();

  function handleForgotPassword(): void {
    useSessionStore.setState({ passwordResetEmail: form.getValues('email') });
    router.navigate('/forgot-password');
  }

  return (
    <View className="gap-3">
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={clearFailure}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          enterKeyHint="go"
          onChange={clearFailure}
          onSubmitEditing={submitPassword}
        />
        <Touchable
          role="link"
          className="min-h-11 justify-center self-end"
          onPress={handleForgotPassword}
        >
          <Text variant="preview" weight="semibold" color="accent">
            {t('auth.forgotPassword')}
          </Text>
        </Touchable>
      </View>
      {failure && <InlineAlert message={t(`auth.failures.${failure}`)} />}
      <Button
        label={t('auth.signIn')}
        isBusy={pendingMethod === 'password'}
        disabled={pendingMethod === 'google'}
        onPress={submitPassword}
      />
      <Button
        label={t('auth.continueWithGoogle')}
        variant="outline"
        icon="logo-google"
        isBusy={pendingMethod === 'google'}
        disabled={pendingMethod === 'password'}
        onPress={submitGoogle}
      />
    </View>
  );
}
