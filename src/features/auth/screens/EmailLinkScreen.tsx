import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Screen } from '@/components/layout/Screen';
import { ScreenIntro } from '@/components/layout/ScreenIntro';
import { Header } from '@/components/navigation/Header';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useTextField } from '@/lib/use-text-field';

import { CheckEmail } from '../components/CheckEmail';
import { EmailField } from '../components/EmailField';
import { useLinkParams } from '../hooks/use-link-params';
import { useRequestLink } from '../hooks/use-request-link';
import { getLinkRequestErrorMessage } from '../utils/auth-error-messages';
import { linkRequestSchema } from '../utils/credential-schemas';

const WORDING_BY_PURPOSE = {
  signIn: {
    headerTitle: 'Sign in by email',
    title: 'No password needed',
    message:
      'We’ll email you a link that signs you in. If you’re new, it creates your account too.',
  },
  setPassword: {
    headerTitle: 'Reset password',
    title: 'Forgot your password?',
    message: 'It happens. We’ll email you a link to choose a new one.',
  },
};

export function EmailLinkScreen() {
  const { purpose, email: initialEmail } = useLinkParams();
  const { requestLink, isSending, error } = useRequestLink(purpose);
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm<{ email: string }>({
    resolver: standardSchemaResolver(linkRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const emailField = useTextField(control, 'email');

  const { headerTitle, title, message } = WORDING_BY_PURPOSE[purpose];
  const submitForm = handleSubmit(({ email }) =>
    requestLink(email, { onSuccess: () => setRecipient(email) }),
  );

  if (recipient) {
    return (
      <CheckEmail
        headerTitle={headerTitle}
        email={recipient}
        purpose={purpose}
        onChangeEmail={() => setRecipient(null)}
      />
    );
  }

  return (
    <Screen
      layout="form"
      header={<Header title={headerTitle} />}
      footer={
        <>
          {error && <Banner tone="danger" message={getLinkRequestErrorMessage(error)} />}
          <Button label="Send link" isLoading={isSending} onPress={submitForm} />
        </>
      }
    >
      <ScreenIntro title={title} message={message} />
      <EmailField {...emailField} returnKeyType="send" onSubmitEditing={submitForm} />
    </Screen>
  );
}
