import { ProgressRing } from '@/components/charts/ProgressRing';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { formatDecimal } from '@/lib/decimals';
import { calculatePercent, formatCount } from '@/lib/format';
import { goBack } from '@/lib/navigation';

import { CaseProgress } from './CaseProgress';
import { DecisionReview } from './DecisionReview';
import type { Scenario } from '../db/scenario-queries';
import type { Decision } from '../utils/decisions';
import { calculateScore, getScoreHeadline } from '../utils/scores';

interface ScenarioSummaryProps {
  scenario: Scenario;
  decisions: Decision[];
  onRetry: () => void;
}

export function ScenarioSummary({ scenario, decisions, onRetry }: ScenarioSummaryProps) {
  const score = calculateScore(decisions);
  const scoreText = `${formatDecimal(score.points)} of ${formatCount(score.possiblePoints, 'point')}`;
  const bestCount = decisions.filter((item) => item.chosenOption === item.bestOption).length;

  return (
    <Screen
      header={<Header variant="close" title={scenario.title} />}
      footer={
        <DoubleTapGuard>
          <ButtonRow>
            <Button label="Try again" variant="secondary" onPress={onRetry} />
            <Button label="Done" onPress={goBack} />
          </ButtonRow>
        </DoubleTapGuard>
      }
    >
      <HeroCard
        graphic={
          <ProgressRing
            progress={calculatePercent(score.points, score.possiblePoints) / 100}
            value={formatDecimal(score.points)}
            caption={`of ${score.possiblePoints}`}
            accessibilityLabel={`Score: ${scoreText}`}
          />
        }
      >
        <Text variant="heading" color="onHero">
          {getScoreHeadline(score)}
        </Text>
        <Text variant="footnote" color="onHeroMuted">
          {scoreText}, with the best choice on {bestCount} of{' '}
          {formatCount(decisions.length, 'step')}.
        </Text>
      </HeroCard>
      <Section title="How it ended">
        <CaseProgress scenario={scenario} decisions={decisions} />
      </Section>
      {decisions.map((decision, index) => (
        <Section key={index} title={`Step ${index + 1}`}>
          <DecisionReview decision={decision} />
        </Section>
      ))}
    </Screen>
  );
}
