import MailCheck from 'lucide-react-native/icons/mail-check';

import type { LinkPurpose } from '@/api/types';
import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { showToast } from '@/store/toast-store';

import { useRequestLink } from '../hooks/use-request-link';
import { getLinkRequestErrorMessage } from '../utils/auth-error-messages';

interface CheckEmailProps {
  headerTitle: string;
  email: string;
  purpose: LinkPurpose;
  onChangeEmail?: () => void;
}

export function CheckEmail({ headerTitle, email, purpose, onChangeEmail }: CheckEmailProps) {
  const { requestLink, isSending, error } = useRequestLink(purpose);

  function resendLink() {
    requestLink(email, {
      onSuccess: () => showToast({ message: 'Sent again. Check your spam folder too.' }),
    });
  }

  return (
    <Screen
      header={<Header title={headerTitle} />}
      footer={
        <>
          {error && <Banner tone="danger" message={getLinkRequestErrorMessage(error)} />}
          <Button
            label="Resend link"
            variant="secondary"
            isLoading={isSending}
            onPress={resendLink}
          />
          {onChangeEmail && (
            <Button label="Use a different email" variant="text" onPress={onChangeEmail} />
          )}
        </>
      }
    >
      <StatusMessage
        illustration={<IconIllustration icon={MailCheck} />}
        title="Check your email"
        message={`We sent a link to ${email}. Open it on this phone within 15 minutes.`}
      />
    </Screen>
  );
}
