import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Receipt from 'lucide-react-native/icons/receipt';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { DeleteAccountSheet } from '@/features/auth/components/DeleteAccountSheet';
import { SignOutSheet } from '@/features/auth/components/SignOutSheet';
import { useRestore } from '@/features/billing/hooks/use-purchase';
import { SyncStatusRow } from '@/features/sync/components/SyncStatusRow';

export function AccountSection() {
  const { restorePurchases, isRestoring } = useRestore();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Section title="Account">
        <ListGroup>
          <SyncStatusRow />
          <ListRow
            icon={Receipt}
            title="Restore purchases"
            subtitle={isRestoring ? 'Checking…' : undefined}
            onPress={restorePurchases}
          />
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => router.push('/change-password')}
          />
          <ListRow icon={Info} title="About Eupnea" onPress={() => router.push('/about')} />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title="Sign out"
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={UserX}
          tone="danger"
          title="Delete account"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
