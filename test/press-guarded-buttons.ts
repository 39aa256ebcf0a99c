import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/DoubleTapGuard';

import { advanceTime, pressButton } from './render-app';

/** Presses each button in turn, once its `DoubleTapGuard` accepts touches. */
export async function pressGuardedButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton(name);
  }
}
