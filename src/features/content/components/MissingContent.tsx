import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useStore } from 'zustand';

import { IconIllustration } from '@/components/illustrations/IconIllustration';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAccount } from '@/store/account-context';

/** Stands in for a list whose items, such as "questions", have not been downloaded. */
export function MissingContent({ itemName }: { itemName: string }) {
  const { contentSync } = useAccount();
  const { isRunning, error } = useStore(contentSync.statusStore);

  if (isRunning && !error) return <Skeleton blockHeights={[64, 64, 64, 64]} />;

  return (
    <StatusMessage
      illustration={<IconIllustration icon={CloudDownload} />}
      title={`No ${itemName} on this phone yet`}
      message="Connect once to download them. After that, they work offline."
      action={{ label: 'Download now', isLoading: isRunning, onPress: contentSync.runNow }}
    />
  );
}
