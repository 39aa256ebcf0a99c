import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { MS_PER_SECOND } from '@/lib/dates';

import type { DatedNotification, NotificationPermission, Notifications } from './notifications';

const CHANNEL_ID = 'reminders';
/** iOS truncates a date to the second, and throws unless the result is in the future. */
const MIN_LEAD_TIME_MS = 2 * MS_PER_SECOND;

const scheduleMutex = new Mutex();

/** Ignores `status`, which Android 13 reports as denied before the first prompt. */
function parsePermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const channel = {
    name: 'Study reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  };
  // Expo Go can refuse to create a channel, and then the library uses its own.
  await Promise.allSettled([ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, channel)]);
}

async function scheduleNotification({ title, body, date }: DatedNotification): Promise<void> {
  if (date.getTime() - Date.now() < MIN_LEAD_TIME_MS) return;
  await ExpoNotifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
    },
  });
}

export const deviceNotifications: Notifications = {
  getPermission: async () => parsePermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only to an app that has a channel.
    await createAndroidChannel();
    return parsePermission(
      await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      }),
    );
  },

  openSystemSettings: () => Linking.openSettings(),

  replaceSchedule: (schedule) =>
    scheduleMutex.runExclusive(async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
      // Before Android 13, permission is granted without a request.
      if (schedule.length > 0) await createAndroidChannel();
      for (const notification of schedule) await scheduleNotification(notification);
    }),

  startListening(onTap) {
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(onTap);

    return () => {
      subscription.remove();
      ExpoNotifications.setNotificationHandler(null);
    };
  },
};
