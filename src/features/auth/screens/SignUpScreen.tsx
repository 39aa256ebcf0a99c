import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';

import { CredentialsForm } from '../components/CredentialsForm';

export function SignUpScreen() {
  return (
    <CredentialsForm
      isNewAccount
      title="Start studying for free"
      message="An account keeps your progress safe and brings it to any phone."
    >
      <Button
        label="I already have an account"
        variant="text"
        onPress={() => router.replace('/sign-in')}
      />
    </CredentialsForm>
  );
}
