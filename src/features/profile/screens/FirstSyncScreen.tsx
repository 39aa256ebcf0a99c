import CloudOff from 'lucide-react-native/icons/cloud-off';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';
import { useAccount } from '@/store/account-context';

/** Shown while this device has no copy of the profile: after a first sign-in or a reinstall. */
export function FirstSyncScreen() {
  const { syncAll } = useAccount();
  const { isOffline, recordStatus } = useSyncStatus();
  const signOut = useSignOut();

  if (!isOffline && !recordStatus.error) return <LoadingScreen />;

  return (
    <Screen>
      <StatusMessage
        illustration={<IconIllustration icon={CloudOff} />}
        title="Connect to finish setting up"
        message="Eupnea needs the internet once to bring your account to this phone."
        action={{ label: 'Try again', isLoading: recordStatus.isRunning, onPress: syncAll }}
      >
        <Button label="Sign out" variant="text" onPress={signOut.mutate} />
      </StatusMessage>
    </Screen>
  );
}
