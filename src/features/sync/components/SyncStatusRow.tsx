import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/lib/format';
import { useAccount } from '@/store/account-context';

import { useSyncStatus } from '../hooks/use-sync-status';

function describeStatus(status: ReturnType<typeof useSyncStatus>): ComponentProps<typeof ListRow> {
  const { isOffline, recordStatus, unsyncedCount, rejectedCount } = status;
  const subtitle =
    unsyncedCount > 0
      ? `${formatCount(unsyncedCount, 'change')} saved on this phone only`
      : 'Your progress is backed up';

  if (isOffline) return { icon: CloudOff, tone: 'warning', title: 'Offline', subtitle };
  if (recordStatus.error)
    return { icon: CloudAlert, tone: 'warning', title: 'Couldn’t sync', subtitle };
  if (rejectedCount > 0) {
    return {
      icon: CloudAlert,
      tone: 'danger',
      title: `${formatCount(rejectedCount, 'change')} couldn’t be backed up`,
      subtitle,
    };
  }
  if (recordStatus.isRunning || unsyncedCount > 0)
    return { icon: CloudUpload, title: 'Syncing…', subtitle };
  return { icon: CloudCheck, tone: 'success', title: 'Up to date', subtitle };
}

export function SyncStatusRow() {
  const { syncAll } = useAccount();
  const status = useSyncStatus();

  return (
    <ListRow
      {...describeStatus(status)}
      trailing={
        <IconButton icon={RefreshCw} label="Sync now" color="primaryText" onPress={syncAll} />
      }
    />
  );
}
