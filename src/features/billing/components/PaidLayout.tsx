import { Stack } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '@/lib/navigation';

import { AccessGate } from './AccessGate';

export function PaidLayout() {
  return (
    <AccessGate>
      <Stack screenOptions={STACK_SCREEN_OPTIONS} />
    </AccessGate>
  );
}
