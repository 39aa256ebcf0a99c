import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { usePermissionRefresh } from '@/features/reminders/hooks/use-notification-permission';
import { useReminderSchedule } from '@/features/reminders/hooks/use-reminder-schedule';
import { useRuntime } from '@/store/runtime-context';

function openHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

export function ReminderMonitor() {
  const { notifications } = useRuntime().services;
  const navigation = useNavigation();
  usePermissionRefresh();
  useReminderSchedule();

  // A tap that launches the app needs no handling, because a launch starts on Home.
  useEffect(
    () =>
      notifications.startListening(() => {
        // While a magic link's screen covers the account, navigating would mount the tabs twice.
        if (navigation.isFocused()) openHome();
      }),
    [notifications, navigation],
  );

  return null;
}
