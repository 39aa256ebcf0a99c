import { Badge } from '@/components/ui/Badge';
import { formatPercent } from '@/lib/format';

import { usePassLinePercent } from '../hooks/use-pass-line';

export function AccuracyBadge({ percent }: { percent: number }) {
  const passLinePercent = usePassLinePercent();
  return (
    <Badge
      label={formatPercent(percent)}
      tone={percent >= passLinePercent ? 'success' : 'warning'}
    />
  );
}
