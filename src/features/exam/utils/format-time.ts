import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/dates';
import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from '@/lib/units';

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as "36 min" or "3 h 08 min", rounded up. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours > 0 ? `${hours} h ${padDigits(minutes)} min` : `${minutes} min`;
}

/** Formats as "36:00" or "3:42:00". It rounds up, so that only an expired timer reads "0:00". */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / MS_PER_SECOND);
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const seconds = padDigits(totalSeconds % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
