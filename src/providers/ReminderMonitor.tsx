export function ReminderMonitor() {
  return null;
}
