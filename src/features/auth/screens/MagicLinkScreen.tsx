import Users from 'lucide-react-native/icons/users';
import { useEffect } from 'react';

import type { LinkPurpose } from '@/api/types';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';

import { EmailAddress } from '../components/EmailAddress';
import { leaveLinkScreen } from '../components/leave-link-screen';
import { LinkFailure } from '../components/LinkFailure';
import { LinkPrompt } from '../components/LinkPrompt';
import { SetPasswordForm } from '../components/SetPasswordForm';
import { useLinkParams } from '../hooks/use-link-params';
import { useMagicLink } from '../hooks/use-magic-link';

function openHome(): void {
  leaveLinkScreen('dismissTo', '/');
}

export function MagicLinkScreen() {
  const { code, purpose } = useLinkParams();
  // A second link can arrive while this screen shows the result of the first.
  return <MagicLinkFlow key={code} code={code} purpose={purpose} />;
}

function MagicLinkFlow({ code, purpose }: { code: string; purpose: LinkPurpose }) {
  const { result, error, retryLink, switchAccounts } = useMagicLink(code);
  const isSignedIn = result?.status === 'signedIn';
  const needsPassword = isSignedIn && (purpose === 'setPassword' || result.isPasswordCleared);

  useEffect(() => {
    if (isSignedIn && !needsPassword) openHome();
  }, [isSignedIn, needsPassword]);

  if (error) return <LinkFailure error={error} purpose={purpose} onRetry={retryLink} />;
  if (result?.status === 'otherAccount') {
    return (
      <LinkPrompt
        icon={Users}
        title="Switch accounts?"
        detail={<EmailAddress email={result.email} />}
        message="Your link is for this address. Switching signs you out of your current account and keeps its progress safe."
        action={{ label: 'Switch accounts', onPress: switchAccounts }}
      />
    );
  }
  if (!needsPassword) return <LoadingScreen />;

  return (
    <SetPasswordForm
      accessToken={result.accessToken}
      isPasswordCleared={result.isPasswordCleared}
      onClose={openHome}
    />
  );
}
