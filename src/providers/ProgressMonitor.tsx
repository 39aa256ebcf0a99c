import { useEffect } from 'react';

import { CelebrationBanner } from '@/features/progress/components/CelebrationBanner';
import {
  hideCelebration,
  useCelebrationStore,
} from '@/features/progress/hooks/use-celebration-store';

/** Shows the current celebration above every signed-in screen, and discards it on sign-out. */
export function ProgressMonitor() {
  const celebration = useCelebrationStore((state) => state.celebration);

  useEffect(() => hideCelebration, []);

  return celebration && <CelebrationBanner celebration={celebration} onDismiss={hideCelebration} />;
}
