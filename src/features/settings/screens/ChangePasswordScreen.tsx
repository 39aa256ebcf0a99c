import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { CheckEmail } from '@/features/auth/components/CheckEmail';
import { EmailAddress } from '@/features/auth/components/EmailAddress';
import { useRequestLink } from '@/features/auth/hooks/use-request-link';
import { getLinkRequestErrorMessage } from '@/features/auth/utils/auth-error-messages';
import { useProfile } from '@/features/profile/hooks/use-profile';

const TITLE = 'Change password';

export function ChangePasswordScreen() {
  const { email } = useProfile();
  const { requestLink, isSending, error } = useRequestLink('setPassword');
  const [isSent, setIsSent] = useState(false);

  if (isSent) return <CheckEmail headerTitle={TITLE} email={email} purpose="setPassword" />;

  return (
    <Screen
      header={<Header title={TITLE} />}
      footer={
        <>
          {error && <Banner tone="danger" message={getLinkRequestErrorMessage(error)} />}
          <Button
            label="Send link"
            isLoading={isSending}
            onPress={() => requestLink(email, { onSuccess: () => setIsSent(true) })}
          />
        </>
      }
    >
      <StatusMessage
        illustration={<IconIllustration icon={KeyRound} />}
        title="First, let’s confirm it’s you"
        detail={<EmailAddress email={email} />}
        message="We’ll send a link to this address. Open it to choose a new password."
      />
    </Screen>
  );
}
