import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import { hasErrorCode } from '@/api/api-error';
import { Screen } from '@/components/layout/Screen';
import { ScreenIntro } from '@/components/layout/ScreenIntro';
import { Header } from '@/components/navigation/Header';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useTextField } from '@/lib/use-text-field';
import { showToast } from '@/store/toast-store';

import { ExpiredLink } from './LinkFailure';
import { PasswordField } from './PasswordField';
import { useSetPassword } from '../hooks/use-set-password';
import { getAuthErrorMessage } from '../utils/auth-error-messages';
import { setPasswordSchema } from '../utils/credential-schemas';

interface SetPasswordFormProps {
  accessToken: string;
  isPasswordCleared: boolean;
  onClose: () => void;
}

export function SetPasswordForm({ accessToken, isPasswordCleared, onClose }: SetPasswordFormProps) {
  const { setPassword, isSaving, error } = useSetPassword(accessToken);
  const { control, handleSubmit } = useForm<{ password: string }>({
    resolver: standardSchemaResolver(setPasswordSchema),
    defaultValues: { password: '' },
  });
  const passwordField = useTextField(control, 'password');

  function handleSaved() {
    showToast({ message: 'Password saved.' });
    onClose();
  }
  const submitForm = handleSubmit(({ password }) =>
    setPassword(password, { onSuccess: handleSaved }),
  );

  if (hasErrorCode(error, 'invalid_token')) return <ExpiredLink purpose="setPassword" />;

  return (
    <Screen
      layout="form"
      header={<Header variant="close" title="Password" onLeave={onClose} />}
      footer={
        <>
          {error && <Banner tone="danger" message={getAuthErrorMessage(error)} />}
          <Button label="Save password" isLoading={isSaving} onPress={submitForm} />
        </>
      }
    >
      <ScreenIntro
        title="Choose a new password"
        message={
          isPasswordCleared
            ? 'Your email is confirmed. To be sure that only you can get in, we cleared the earlier password and signed out other phones.'
            : 'You’re signed in. Saving a new password signs out your other phones.'
        }
      />
      <PasswordField {...passwordField} label="New password" isNew onSubmitEditing={submitForm} />
      {isPasswordCleared && (
        <Button label="Skip, I’ll use email links" variant="text" onPress={onClose} />
      )}
    </Screen>
  );
}
