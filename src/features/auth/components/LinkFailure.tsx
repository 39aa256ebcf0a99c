import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/api-error';
import type { LinkPurpose } from '@/api/types';
import { useRuntime } from '@/store/runtime-context';

import { leaveLinkScreen } from './leave-link-screen';
import { LinkPrompt } from './LinkPrompt';
import { getAuthErrorMessage } from '../utils/auth-error-messages';

interface LinkFailureProps {
  error: Error;
  purpose: LinkPurpose;
  onRetry: () => void;
}

export function LinkFailure({ error, purpose, onRetry }: LinkFailureProps) {
  if (hasErrorCode(error, 'invalid_link') || hasErrorCode(error, 'invalid_request'))
    return <ExpiredLink purpose={purpose} />;

  return (
    <LinkPrompt
      icon={CloudOff}
      title="We couldn’t open your link"
      message={getAuthErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function ExpiredLink({ purpose }: { purpose: LinkPurpose }) {
  const isSignedIn = useStore(useRuntime().sessionStore, (state) => state.session !== null);
  const needsNewLink = !isSignedIn || purpose === 'setPassword';

  function openLinkRequest() {
    leaveLinkScreen(
      'push',
      isSignedIn ? '/change-password' : { pathname: '/email-link', params: { purpose } },
    );
  }

  return (
    <LinkPrompt
      icon={Hourglass}
      title="This link has expired or was used"
      message={`Each link works once, for 15 minutes. ${needsNewLink ? 'A new one takes a moment.' : 'You’re still signed in.'}`}
      action={needsNewLink ? { label: 'Get a new link', onPress: openLinkRequest } : undefined}
    />
  );
}
