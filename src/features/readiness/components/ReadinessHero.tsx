import { ProgressRing } from '@/components/charts/ProgressRing';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/features/billing/hooks/use-access';
import { usePassLinePercent } from '@/features/progress/hooks/use-pass-line';

import { RangeBar } from './RangeBar';
import { describeEstimate, describeShortfall, formatScoreRange } from '../utils/describe-readiness';
import type { Readiness } from '../utils/readiness';

export function ReadinessHero({ readiness }: { readiness: Readiness }) {
  const passLinePercent = usePassLinePercent();
  const { accessLevel } = useAccess();
  const { estimate, total, remainingCount } = readiness;

  if (estimate) {
    return (
      <HeroCard graphic={null} footer={<RangeBar range={estimate.range} variant="hero" />}>
        <Text variant="footnote" color="onHeroMuted">
          Estimated score on Eupnea’s questions
        </Text>
        <Text variant="display" color="onHero">
          {formatScoreRange(estimate.range)}
        </Text>
        <Text weight="semibold" color="onHero">
          {describeEstimate(estimate, passLinePercent)}
        </Text>
      </HeroCard>
    );
  }

  const requiredCount = total.attemptCount + remainingCount;
  return (
    <HeroCard
      graphic={
        <ProgressRing
          progress={total.attemptCount / requiredCount}
          value={String(total.attemptCount)}
          caption={`of ${requiredCount}`}
          accessibilityLabel={`${total.attemptCount} of ${requiredCount} questions answered`}
        />
      }
      footer={
        <Text variant="callout" color="onHero">
          {describeShortfall(readiness, accessLevel)}
        </Text>
      }
    >
      <Text variant="heading" color="onHero">
        No estimate yet
      </Text>
      <Text variant="footnote" color="onHeroMuted">
        Your first try at each question counts.
      </Text>
    </HeroCard>
  );
}
