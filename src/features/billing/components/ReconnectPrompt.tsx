import Wifi from 'lucide-react-native/icons/wifi';
import { useStore } from 'zustand';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Screen } from '@/components/layout/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAccount } from '@/store/account-context';

import { PaywallTopBar } from './PaywallTopBar';

export function ReconnectPrompt() {
  const { contentSync } = useAccount();
  const isChecking = useStore(contentSync.statusStore, (status) => status.isRunning);

  return (
    <Screen>
      <PaywallTopBar />
      <StatusMessage
        illustration={<IconIllustration icon={Wifi} />}
        title="Connect to confirm your plan"
        message="Go online for a moment so that we can check your full access. Your progress is safe."
        action={{ label: 'Check again', isLoading: isChecking, onPress: contentSync.runNow }}
      />
    </Screen>
  );
}
