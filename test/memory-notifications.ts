import type {
  DatedNotification,
  NotificationPermission,
  Notifications,
} from '@/services/notifications';

interface MemoryNotifications extends Notifications {
  permission: NotificationPermission;
  promptCount: number;
  schedule: DatedNotification[];
  tapNotification: () => void;
}

/** `promptResult` is the permission after the student answers the system's prompt. */
export function createMemoryNotifications(
  permission: NotificationPermission = 'requestable',
  promptResult: NotificationPermission = 'granted',
): MemoryNotifications {
  const tapListeners = new Set<() => void>();

  const notifications: MemoryNotifications = {
    permission,
    promptCount: 0,
    schedule: [],
    tapNotification: () => tapListeners.forEach((onTap) => onTap()),

    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'requestable') {
        notifications.promptCount += 1;
        notifications.permission = promptResult;
      }
      return notifications.permission;
    },
    openSystemSettings: jest.fn(() => Promise.resolve()),
    async replaceSchedule(schedule) {
      notifications.schedule = schedule;
    },
    startListening(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };
  return notifications;
}
