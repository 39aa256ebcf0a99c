import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '@/api/api-error';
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
  const authenticate = useAuthenticate(isNewAccount ? '/auth/signup' : '/auth/login');
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    resolver: standardSchemaResolver(isNewAccount ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const emailField = useTextField(control, 'email');
  const passwordField = useTextField(control, 'password');

  const actionLabel = isNewAccount ? 'Create account' : 'Sign in';
  const submitForm = handleSubmit((credentials) => authenticate.mutate(credentials));

  return (
    <Screen
      layout="form"
      header={<Header title={actionLabel} />}
      footer={
        <>
          {authenticate.error && (
            <Banner tone="danger" message={getAuthErrorMessage(authenticate.error)} />
          )}
          <Button
            label={hasErrorCode(authenticate.error, 'unreachable') ? 'Try again' : actionLabel}
            isLoading={authenticate.isPending}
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
      {children}
    </Screen>
  );
}
