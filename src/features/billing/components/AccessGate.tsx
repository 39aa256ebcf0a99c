import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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

  if (isPaywallPending) return <PaywallScreen onContinue={() => setIsPaywallPending(false)} />;

  // Access also ends for a moment while a renewal is checked. Unmounting `children` then would
  // discard their state, and a navigator's routes.
  return (
    <>
      <View aria-hidden={!isOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      {!isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <PaywallScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
