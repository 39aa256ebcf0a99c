import { useEffect, useEffectEvent } from 'react';

import { useProfile } from '@/features/profile/hooks/use-profile';
import { readActiveDates } from '@/features/progress/db/streaks';
import { addDays } from '@/lib/dates';
import { useToday } from '@/lib/use-clock';
import { useForegroundEffect } from '@/lib/use-foreground-effect';
import { useAccount } from '@/store/account-context';
import { useLocalQuery } from '@/store/local-data-hooks';
import { useRuntime } from '@/store/runtime-context';
import { showToast } from '@/store/toast-store';

import { useNotificationPermission } from './use-notification-permission';
import { buildReminderSchedule } from '../utils/reminder-schedule';

/** Keeps the system's pending notifications consistent with the profile and the answers. */
export function useReminderSchedule(): void {
  const { services, sessionStore } = useRuntime();
  const { notifications } = services;
  const { userId } = useAccount();
  const { reminderTime, streakAlerts, examDate } = useProfile();
  const { permission } = useNotificationPermission();
  const yesterday = addDays(useToday(), -1);
  const { data: activeDates } = useLocalQuery(['activeDatesSince', yesterday], (db) =>
    readActiveDates(db, yesterday),
  );

  function updateSchedule(): void {
    if (permission === null || !activeDates) return;
    const inputs = { reminderTime, streakAlerts, examDate, activeDates };
    notifications
      .replaceSchedule(permission === 'granted' ? buildReminderSchedule(inputs, new Date()) : [])
      .catch(() => showToast({ message: 'Couldn’t update your reminders. We’ll try again.' }));
  }

  const handleInputChange = useEffectEvent(updateSchedule);
  useEffect(
    () => handleInputChange(),
    [permission, reminderTime, streakAlerts, examDate, activeDates],
  );
  // The time zone or the clock may have changed in the background.
  useForegroundEffect(updateSchedule);

  useEffect(
    () => () => {
      // Android also unmounts the app when it closes, and the reminders must outlive that.
      const isSignedOut = sessionStore.getState().session?.userId !== userId;
      if (isSignedOut) void notifications.replaceSchedule([]);
    },
    [notifications, sessionStore, userId],
  );
}
