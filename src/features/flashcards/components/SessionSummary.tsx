import { ChecklistIllustration } from '@/components/illustrations/ChecklistIllustration';
import { Screen } from '@/components/layout/Screen';
import { Header } from '@/components/navigation/Header';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { formatCount } from '@/lib/format';
import { goBack } from '@/lib/navigation';
import { shuffleItems } from '@/lib/random-draws';
import { useToday } from '@/lib/use-clock';

import type { Deck, Flashcard } from '../db/decks';
import { describeRemainingCards, summarizeDeck } from '../utils/deck-summary';
import { selectSessionCards } from '../utils/review-session';

interface SessionSummaryProps {
  deck: Deck;
  /** 0 if the deck was already finished when it was opened. */
  reviewedCount: number;
  onStart: (cards: Flashcard[]) => void;
}

export function SessionSummary({ deck, reviewedCount, onStart }: SessionSummaryProps) {
  const today = useToday();
  const nextCards = selectSessionCards(deck.cards, today);
  const isFinished = nextCards.length === 0;
  const reviewedText =
    reviewedCount > 0 ? `You reviewed ${formatCount(reviewedCount, 'card')}. ` : '';

  const footer = (
    <DoubleTapGuard>
      <ButtonRow>
        {isFinished && deck.cards.length > 0 && (
          <Button
            label="Go through all"
            variant="secondary"
            onPress={() => onStart(shuffleItems(deck.cards, Math.random))}
          />
        )}
        <Button label="Done" variant={isFinished ? 'primary' : 'secondary'} onPress={goBack} />
        {!isFinished && <Button label="Keep going" onPress={() => onStart(nextCards)} />}
      </ButtonRow>
    </DoubleTapGuard>
  );

  return (
    <Screen header={<Header variant="close" title={deck.title} />} footer={footer}>
      <StatusMessage
        illustration={<ChecklistIllustration />}
        title={isFinished ? 'All caught up' : 'Nice work'}
        message={reviewedText + describeRemainingCards(summarizeDeck(deck.cards, today), today)}
      />
    </Screen>
  );
}
