/** `requestable` means that the system will show its prompt. After `denied`, it will not. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface DatedNotification {
  title: string;
  body: string;
  date: Date;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  /** Replaces every pending and delivered notification. Overlapping calls apply in call order. */
  replaceSchedule: (schedule: DatedNotification[]) => Promise<void>;
  /** Presents notifications in the foreground and reports taps, until its result is called. */
  startListening: (onTap: () => void) => () => void;
}
