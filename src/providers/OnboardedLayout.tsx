import { Stack } from 'expo-router';

import { STACK_SCREEN_OPTIONS } from '@/lib/navigation';

export function OnboardedLayout() {
  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
