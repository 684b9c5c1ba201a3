import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AuthScreen } from '../components/auth/AuthScreen';
import { InlineAlert } from '../components/auth/InlineAlert';
import { SignInForm } from '../components/auth/SignInForm';
import { Logo } from '../components/ui/Logo';
import { Text } from '../components/ui/Text';
import { useSessionStore } from '../store/session.store';

export default function SignInScreen(): ReactElement {
  const signOutReason = useSessionStore((state) => state.signOutReason);
  return (
    <AuthScreen>
      <View className="items-center gap-1 pb-2">
        <Logo size={72} />
        <Text role="heading" variant="title" className="mt-3">
          {t('common.appName')}
        </Text>
        <Text color="secondary" className="text-center">
          {t('auth.tagline')}
        </Text>
      </View>
      {signOutReason && <InlineAlert message={t(`auth.signOutReasons.${signOutReason}`)} />}
      <SignInForm />
      <Text variant="caption" color="secondary" className="text-center">
        {t('auth.invitationHint')}
      </Text>
    </AuthScreen>
  );
}
