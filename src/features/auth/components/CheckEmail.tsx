import MailCheck from 'lucide-react-native/icons/mail-check';

import type { LinkPurpose } from '@/api/types';
import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { TallFooterScreen } from '@/components/layout/TallFooterScreen';
import { Header } from '@/components/navigation/Header';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { showToast } from '@/store/toast-store';

import { EmailAddress } from './EmailAddress';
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
    <TallFooterScreen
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
        detail={<EmailAddress email={email} />}
        message="We sent you a link. Open it on this phone within 15 minutes."
      />
    </TallFooterScreen>
  );
}
