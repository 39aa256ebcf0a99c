import { type ReactNode, useState } from 'react';

import { useAccess } from '../hooks/use-access';
import { PaywallScreen } from '../screens/PaywallScreen';

interface AccessGateProps {
  /** Whether the item behind the gate is open to free accounts. */
  isFree?: boolean;
  children: ReactNode;
}

/** Shows the paywall instead of a locked screen, however the student reached it. */
export function AccessGate({ isFree = false, children }: AccessGateProps) {
  const isOpen = useAccess().hasFullAccess || isFree;
  // After a purchase, the paywall stays to show the download until the student continues.
  const [isPaywallPending, setIsPaywallPending] = useState(!isOpen);

  if (isOpen && !isPaywallPending) return children;
  return <PaywallScreen onContinue={() => setIsPaywallPending(false)} />;
}
