import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '@/api/api-error';
import type { LinkPurpose } from '@/api/types';
import { Screen } from '@/components/layout/Screen';
import { ScreenIntro } from '@/components/layout/ScreenIntro';
import { Header } from '@/components/navigation/Header';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useTextField } from '@/lib/use-text-field';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { useAuthenticate } from '../hooks/use-authenticate';
import { getAuthErrorMessage } from '../utils/auth-error-messages';
import { type Credentials, signInSchema, signUpSchema } from '../utils/credential-schemas';

interface CredentialsFormProps {
  isNewAccount: boolean;
  title: string;
  message: string;
  /** Links under the fields. */
  children: ReactNode;
}

export function CredentialsForm({ isNewAccount, title, message, children }: CredentialsFormProps) {
  const { sendCredentials, isSending, error } = useAuthenticate(
    isNewAccount ? '/auth/signup' : '/auth/login',
  );
  const { control, getValues, handleSubmit, setFocus } = useForm<Credentials>({
    resolver: standardSchemaResolver(isNewAccount ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const emailField = useTextField(control, 'email');
  const passwordField = useTextField(control, 'password');

  const actionLabel = isNewAccount ? 'Create account' : 'Sign in';
  const submitForm = handleSubmit((credentials) => sendCredentials(credentials));

  function openLinkRequest(purpose: LinkPurpose) {
    router.push({ pathname: '/email-link', params: { purpose, email: getValues('email') } });
  }

  return (
    <Screen
      layout="form"
      header={<Header title={actionLabel} />}
      footer={
        <>
          {error && <Banner tone="danger" message={getAuthErrorMessage(error)} />}
          <Button
            label={hasErrorCode(error, 'unreachable') ? 'Try again' : actionLabel}
            isLoading={isSending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenIntro title={title} message={message} />
      <EmailField
        {...emailField}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        {...passwordField}
        label="Password"
        isNew={isNewAccount}
        onSubmitEditing={submitForm}
      />
      {!isNewAccount && (
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() => openLinkRequest('setPassword')}
        />
      )}
      <Button
        label="Email me a sign-in link"
        variant="secondary"
        icon={Mail}
        onPress={() => openLinkRequest('signIn')}
      />
      {children}
    </Screen>
  );
}
