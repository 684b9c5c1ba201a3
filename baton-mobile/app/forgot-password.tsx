import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordResetForm } from '../components/auth/PasswordResetForm';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useSessionStore } from '../store/session.store';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.passwordResetEmail);
  return (
    <Screen isScrollable header={<Header title={t('auth.reset.title')} hasBackButton />}>
      <PasswordResetForm initialEmail={email} />
    </Screen>
  );
}
