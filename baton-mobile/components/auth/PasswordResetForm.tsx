import { emailSchema } from '@baton/core/models/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { sendPasswordReset } from '../../services/auth.service';
import { getAuthFailure } from '../../utils/auth-failure';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { EmailField } from './EmailField';
import { InlineAlert } from './InlineAlert';
import { StatusMessage } from './StatusMessage';

const resetSchema = z.object({ email: emailSchema });

interface Props {
  initialEmail: string;
}

export function PasswordResetForm({ initialEmail }: Props): ReactElement {
  const request = useMutation({ mutationFn: sendPasswordReset });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => request.mutate(email));

  if (request.isSuccess) {
    return (
      <StatusMessage
        icon="mail-unread-outline"
        title={t('auth.reset.sentTitle')}
        message={t('auth.reset.sentMessage', { email: request.variables })}
      >
        <Button label={t('auth.reset.backToSignIn')} onPress={() => router.dismissTo('/sign-in')} />
        <Button label={t('auth.reset.tryAgain')} variant="text" onPress={request.reset} />
      </StatusMessage>
    );
  }

  return (
    <View className="gap-4">
      <Text color="secondary">{t('auth.reset.intro')}</Text>
      <EmailField
        control={control}
        name="email"
        autoComplete="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      {request.error && (
        <InlineAlert message={t(`auth.failures.${getAuthFailure(request.error)}`)} />
      )}
      <Button
        label={t('auth.reset.submit')}
        isBusy={request.isPending}
        onPress={() => void submitForm()}
      />
    </View>
  );
}
