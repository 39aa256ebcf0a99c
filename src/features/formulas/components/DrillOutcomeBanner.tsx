import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import { Banner } from '@/components/ui/Banner';

import type { DrillOutcome } from '../hooks/use-drill';

export function DrillOutcomeBanner({ outcome, answer }: { outcome: DrillOutcome; answer: string }) {
  if (outcome === 'revealed') return null;
  if (outcome === 'correct')
    return <Banner tone="success" icon={Check} message={`Correct. You answered ${answer}.`} />;
  return <Banner tone="danger" icon={X} message={`Not quite. You answered ${answer}.`} />;
}
