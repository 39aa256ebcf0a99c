import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/lib/format';
import { useAccount } from '@/store/account-context';

import { useSyncStatus } from '../hooks/use-sync-status';

export function SyncBanner() {
  const { syncAll } = useAccount();
  const { isOffline, recordStatus, contentStatus, unsyncedAnswerCount } = useSyncStatus();

  if (isOffline) {
    const detail =
      unsyncedAnswerCount > 0
        ? `${formatCount(unsyncedAnswerCount, 'answer')} will sync later.`
        : 'You can keep studying.';
    return <Banner icon={CloudOff} message={`You’re offline. ${detail}`} />;
  }

  if (!recordStatus.error && !contentStatus.error) return null;

  const isRetrying = recordStatus.isRunning || contentStatus.isRunning;
  return (
    <Banner
      icon={CloudAlert}
      message={
        recordStatus.error
          ? 'Couldn’t sync. Your progress is saved on this phone.'
          : 'Couldn’t download the latest questions.'
      }
      action={{ label: isRetrying ? 'Retrying…' : 'Retry', onPress: syncAll }}
    />
  );
}
