import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, MS_PER_SECOND } from './dates';

const POLL_INTERVAL_MS = 15 * MS_PER_SECOND;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  // Timers stop in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Derives a slowly changing value from the current time, and re-renders only when it changes. */
export function useClock<Value extends string | number | boolean | undefined>(
  deriveValue: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(new Date()));
}

/** Today's calendar date. It moves on at midnight without a restart. */
export function useToday(): string {
  return useClock(getLocalDate);
}
