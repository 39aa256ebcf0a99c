import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';

import { Header } from '@/components/navigation/Header';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/lib/use-clock';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation } from '@/store/local-data-hooks';

import { CardReview } from './CardReview';
import { SessionSummary } from './SessionSummary';
import type { Deck } from '../db/decks';
import { saveReview } from '../db/review-log';
import { applyRating, createSession, selectSessionCards } from '../utils/review-session';
import type { FlashcardRating } from '../utils/schedule';

export function DeckPlayer({ deck }: { deck: Deck }) {
  const today = useToday();
  const [session, setSession] = useState(() =>
    createSession(selectSessionCards(deck.cards, today)),
  );
  const submitReview = useExclusiveMutate(useLocalMutation(saveReview));

  const { queue, cardCount, ratingCount } = session;
  const [card] = queue;

  function rateCard(flashcardId: string, rating: FlashcardRating) {
    void selectionAsync();
    submitReview(
      { flashcardId, rating },
      { onSuccess: () => setSession(applyRating(session, rating)) },
    );
  }

  if (!card) {
    return (
      <SessionSummary
        deck={deck}
        reviewedCount={cardCount}
        onStart={(cards) => setSession(createSession(cards))}
      />
    );
  }

  return (
    <CardReview
      key={ratingCount}
      header={
        <Header
          variant="close"
          title={deck.title}
          accessory={<Badge tone="primary" label={`${queue.length} left`} />}
          progress={1 - queue.length / cardCount}
        />
      }
      card={card}
      onRate={(rating) => rateCard(card.id, rating)}
    />
  );
}
