import { useSyncExternalStore } from 'react';

import { calculateRemainingMs } from '../utils/exam-timing';

/** Well under a second, so that a late timer callback never makes the display skip one. */
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the time left until `endsAt`, and re-renders only when it changes. */
export function useCountdown<Value extends string | number | boolean>(
  endsAt: string,
  deriveValue: (remainingMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () =>
    deriveValue(calculateRemainingMs(endsAt, new Date())),
  );
}
