import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/TabBar';
import { useAccess } from '@/features/billing/hooks/use-access';
import { useExamInProgress } from '@/features/exam/hooks/use-exam-in-progress';

export function TabsLayout() {
  const { hasFullAccess } = useAccess();
  const { data: examInProgress } = useExamInProgress();

  function handleTabOpen(routeName: string) {
    if (routeName === 'exam' && !hasFullAccess && !examInProgress) router.push('/paywall');
  }

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onTabOpen={handleTabOpen} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
