import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';

import { CredentialsForm } from '../components/CredentialsForm';

export function SignInScreen() {
  return (
    <CredentialsForm
      isNewAccount={false}
      title="Welcome back"
      message="Pick up where you left off."
    >
      <Button
        label="New here? Create an account"
        variant="text"
        onPress={() => router.replace('/sign-up')}
      />
    </CredentialsForm>
  );
}
