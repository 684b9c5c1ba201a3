import { t } from 'i18next';
import type { ReactElement } from 'react';
import { PasswordResetForm } from '../components/auth/PasswordResetForm';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useSessionStore } from '../store/session.store';

export default function ForgotPasswordScreen(): ReactElement {
  const email = useSessionStore((state) => state.passwordResetEmail);
  return (
    <Screen isScrollable header={<Header title={t('auth.reset.title')} hasBackButton />}>
      <PasswordResetForm initialEmail={email} />
    </Screen>
  );
}
