import { MS_PER_SECOND } from '@/lib/dates';
import type {
  DatedNotification,
  NotificationPermission,
  Notifications,
} from '@/services/notifications';
import { showToast } from '@/store/toast-store';

/** Store `denied` under this localStorage key to preview a refused permission. */
const PERMISSION_KEY = 'eupnea.notificationPermission';
const POLL_INTERVAL_MS = 5 * MS_PER_SECOND;

async function getPermission(): Promise<NotificationPermission> {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'requestable';
}

/** Grants a request without a prompt, and shows a notification that falls due as a toast. */
export function createPreviewNotifications(): Notifications {
  let pendingNotifications: DatedNotification[] = [];

  function presentDueNotification(onTap: () => void): void {
    const now = new Date();
    const dueNotification = pendingNotifications.find(({ date }) => date <= now);
    if (!dueNotification) return;
    pendingNotifications = pendingNotifications.filter(({ date }) => date > now);
    showToast({ message: dueNotification.title, action: { label: 'Open', onPress: onTap } });
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'requestable')
        localStorage.setItem(PERMISSION_KEY, 'granted');
      return getPermission();
    },
    openSystemSettings: async () => showToast({ message: 'A phone opens its settings here.' }),
    async replaceSchedule(schedule) {
      pendingNotifications = schedule;
    },
    startListening(onTap) {
      const timer = setInterval(() => presentDueNotification(onTap), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
