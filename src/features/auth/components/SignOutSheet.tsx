import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';
import { formatCount } from '@/lib/format';

import { useSignOut } from '../hooks/use-sign-out';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const signOut = useSignOut();
  const { unsyncedCount } = useSyncStatus();

  return (
    <ConfirmationSheet
      title="Sign out?"
      message={
        unsyncedCount > 0
          ? `This phone will keep ${formatCount(unsyncedCount, 'unsynced change')} until you sign in here again.`
          : 'Your progress will be here when you sign in again.'
      }
      action={{ label: 'Sign out', variant: 'danger', onPress: signOut.mutate }}
      onClose={onClose}
    />
  );
}
