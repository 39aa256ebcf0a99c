import { goBack } from '@/lib/navigation';

import { PlanOffer } from '../components/PlanOffer';
import { ReconnectPrompt } from '../components/ReconnectPrompt';
import { UnlockProgress } from '../components/UnlockProgress';
import { useAccess } from '../hooks/use-access';

export function PaywallScreen({ onContinue = goBack }: { onContinue?: () => void }) {
  const { accessLevel } = useAccess();

  if (accessLevel === 'full') return <UnlockProgress onContinue={onContinue} />;
  if (accessLevel === 'unverified') return <ReconnectPrompt />;
  return <PlanOffer />;
}
