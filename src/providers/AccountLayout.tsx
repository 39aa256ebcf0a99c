import { Stack } from 'expo-router';
import { useStore } from 'zustand';

import { CrashScreen } from '@/components/navigation/CrashScreen';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { SheetHost } from '@/components/ui/SheetHost';
import { useEntitlementRecheck } from '@/features/billing/hooks/use-entitlement-recheck';
import { useProfileQuery } from '@/features/profile/hooks/use-profile';
import { FirstSyncScreen } from '@/features/profile/screens/FirstSyncScreen';
import { useSyncTriggers } from '@/features/sync/hooks/use-sync-triggers';
import { STACK_SCREEN_OPTIONS } from '@/lib/navigation';
import { useRuntime } from '@/store/runtime-context';

import { AccountProvider } from './AccountProvider';
import { ExamMonitor } from './ExamMonitor';
import { ProgressMonitor } from './ProgressMonitor';
import { ReminderMonitor } from './ReminderMonitor';

export function AccountLayout() {
  const userId = useStore(useRuntime().sessionStore, (state) => state.session?.userId);
  if (!userId) return null;

  return (
    <AccountProvider key={userId} userId={userId}>
      <SheetHost>
        <AccountNavigator />
      </SheetHost>
    </AccountProvider>
  );
}

function AccountNavigator() {
  const profileQuery = useProfileQuery();
  useSyncTriggers();
  useEntitlementRecheck();

  if (profileQuery.isPending) return <LoadingScreen />;
  if (profileQuery.isLoadingError) return <CrashScreen retry={profileQuery.refetch} />;
  if (!profileQuery.data) return <FirstSyncScreen />;

  const isOnboarded = profileQuery.data.onboardedAt !== null;
  return (
    <>
      <Stack screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(onboarded)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ExamMonitor />
      <ProgressMonitor />
      <ReminderMonitor />
    </>
  );
}
