import { router } from 'expo-router';

import { ProgressRing } from '@/components/charts/ProgressRing';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';

import { type DeckSummary, describeNextReview } from '../utils/deck-summary';

function getHeadline({ dueCount, nextDueDate }: DeckSummary): string {
  if (dueCount > 0) return `${formatCount(dueCount, 'card')} due`;
  return nextDueDate ? 'Nothing due today' : 'Make it stick';
}

/** `summary` covers the cards of every deck. */
export function DueCardsHero({ summary, today }: { summary: DeckSummary; today: string }) {
  const { cardCount, dueCount, newCount } = summary;
  const studiedCount = cardCount - newCount;

  return (
    <HeroCard
      graphic={
        <ProgressRing
          progress={studiedCount / cardCount}
          value={String(studiedCount)}
          caption={`of ${cardCount}`}
          accessibilityLabel={`${studiedCount} of ${cardCount} studied`}
        />
      }
      footer={
        dueCount > 0 && (
          <Button
            label="Review everything due"
            onPress={() => router.navigate('/flashcards/due')}
          />
        )
      }
    >
      <Text variant="heading" color="onHero">
        {getHeadline(summary)}
      </Text>
      <Text variant="footnote" color="onHeroMuted">
        {studiedCount > 0 && `You’ve studied ${formatCount(studiedCount, 'card')}. `}
        {dueCount > 0 ? 'A few minutes a day is enough.' : describeNextReview(summary, today)}
      </Text>
    </HeroCard>
  );
}
