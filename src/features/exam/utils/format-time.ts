import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/dates';

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as "36 min" or "3 h 08 min", rounded up. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  return hours > 0 ? `${hours} h ${padDigits(totalMinutes % 60)} min` : `${totalMinutes} min`;
}

/** Formats as "36:00" or "3:42:00". It rounds up, so that only an expired timer reads "0:00". */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / MS_PER_SECOND);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
