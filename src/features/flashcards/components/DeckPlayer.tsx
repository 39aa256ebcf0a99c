import { useState } from 'react';

import { Header } from '@/components/navigation/Header';
import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/lib/use-clock';

import { CardReview } from './CardReview';
import { SessionSummary } from './SessionSummary';
import type { Deck } from '../db/decks';
import { applyRating, createSession, selectSessionCards } from '../utils/review-session';
import type { FlashcardRating } from '../utils/schedule';

export function DeckPlayer({ deck }: { deck: Deck }) {
  const today = useToday();
  const [session, setSession] = useState(() =>
    createSession(selectSessionCards(deck.cards, today)),
  );

  const { queue, cardCount, ratingCount } = session;
  const [card] = queue;

  function showNextCard(rating: FlashcardRating) {
    const nextSession = applyRating(session, rating);
    // The summary describes the deck's new schedule, so it waits for the refresh.
    if (nextSession.queue.length > 0) setSession(nextSession);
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
      onCommit={showNextCard}
      onRefresh={(rating) => setSession(applyRating(session, rating))}
    />
  );
}
