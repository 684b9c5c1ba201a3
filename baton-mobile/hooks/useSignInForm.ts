import { emailSchema } from '@baton/core/models/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { signInWithPassword } from '../services/auth.service';
import { signInWithGoogle } from '../services/google.service';
import { getAuthFailure, getGoogleAuthFailure, type AuthFailure } from '../utils/auth-failure';

const MIN_PASSWORD_LENGTH = 8;

interface SignInForm {
  form: UseFormReturn<{ email: string; password: string }>;
  failure: AuthFailure | null;
  pendingMethod: 'password' | 'google' | null;
  clearFailure: () => void;
  submitPassword: () => void;
  submitGoogle: () => void;
}

export function useSignInForm(): SignInForm {
  const [failure, setFailure] = useState<SignInForm['failure']>(null);
  const [pendingMethod, setPendingMethod] = useState<SignInForm['pendingMethod']>(null);
  const passwordSchema = z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('auth.passwordTooShort', { minLength: MIN_PASSWORD_LENGTH }));
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailSchema, password: passwordSchema })),
    defaultValues: { email: '', password: '' },
  });

  function startSignIn(method: 'password' | 'google', signIn: () => Promise<void>): void {
    if (pendingMethod) return;
    const getFailure = method === 'google' ? getGoogleAuthFailure : getAuthFailure;
    setFailure(null);
    setPendingMethod(method);
    signIn()
      .catch((error: unknown) => setFailure(getFailure(error)))
      .finally(() => setPendingMethod(null));
  }

  const submitCredentials = form.handleSubmit(({ email, password }) =>
    startSignIn('password', () => signInWithPassword(email, password)),
  );

  return {
    form,
    failure,
    pendingMethod,
    clearFailure: () => setFailure(null),
    submitPassword: () => void submitCredentials(),
    submitGoogle: () => startSignIn('google', signInWithGoogle),
  };
}
