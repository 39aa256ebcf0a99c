import { Stack } from 'expo-router';

import { AccessGate } from './AccessGate';

export function PaidLayout() {
  return (
    <AccessGate>
      <Stack screenOptions={{ headerShown: false }} />
    </AccessGate>
  );
}
