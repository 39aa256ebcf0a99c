import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/TabBar';
import { useAccess } from '@/features/billing/hooks/use-access';

export function TabsLayout() {
  const { hasFullAccess } = useAccess();

  function handleTabOpen(routeName: string) {
    if (routeName === 'exam' && !hasFullAccess) router.push('/paywall');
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
