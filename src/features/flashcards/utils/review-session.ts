import { type ScheduledCard, selectDueCards } from './deck-summary';
import type { FlashcardRating } from './schedule';

const MAX_NEW_CARD_COUNT = 20;
/** The number of other cards shown before a card rated "Again" returns. */
const REQUEUE_OFFSET = 5;

interface ReviewSession<Card> {
  /** The first card is the one on screen. */
  queue: Card[];
  cardCount: number;
  ratingCount: number;
}

/** Returns the due cards, followed by a batch of new ones. */
export function selectSessionCards<Card extends ScheduledCard>(
  cards: Card[],
  today: string,
): Card[] {
  const newCards = cards.filter((card) => card.dueTimeMs === null);
  return [...selectDueCards(cards, today), ...newCards.slice(0, MAX_NEW_CARD_COUNT)];
}

export function createSession<Card>(queue: Card[]): ReviewSession<Card> {
  return { queue, cardCount: queue.length, ratingCount: 0 };
}

export function applyRating<Card>(
  session: ReviewSession<Card>,
  rating: FlashcardRating,
): ReviewSession<Card> {
  const [ratedCard, ...queue] = session.queue;
  if (ratedCard && rating === 'again') queue.splice(REQUEUE_OFFSET, 0, ratedCard);
  return { ...session, queue, ratingCount: session.ratingCount + 1 };
}
