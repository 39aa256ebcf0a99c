import { Badge } from '@/components/ui/Badge';

import { useCountdown } from '../hooks/use-countdown';
import { calculatePaceMinutes } from '../utils/exam-timing';

export function PaceBadge({
  endsAt,
  unansweredCount,
}: {
  endsAt: string;
  unansweredCount: number;
}) {
  const paceMinutes = useCountdown(endsAt, (remainingMs) =>
    calculatePaceMinutes(remainingMs, unansweredCount),
  );

  if (paceMinutes < 0) return <Badge tone="warning" label={`${-paceMinutes} min behind pace`} />;
  return <Badge tone="success" label={paceMinutes > 0 ? `${paceMinutes} min ahead` : 'On pace'} />;
}
