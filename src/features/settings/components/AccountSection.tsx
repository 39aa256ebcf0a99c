import LogOut from 'lucide-react-native/icons/log-out';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';

import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SignOutSheet } from '@/features/auth/components/SignOutSheet';
import { useRestore } from '@/features/billing/hooks/use-purchase';
import { SyncStatusRow } from '@/features/sync/components/SyncStatusRow';

export function AccountSection() {
  const { restorePurchases, isRestoring } = useRestore();
  const [isSigningOut, setIsSigningOut] = useState(false);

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
            icon={LogOut}
            tone="neutral"
            title="Sign out"
            onPress={() => setIsSigningOut(true)}
          />
        </ListGroup>
      </Section>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
