import dayjs from 'dayjs';

import { countDaysBetween, getLocalDate } from '@/lib/dates';
import { formatCount } from '@/lib/format';

export interface ScheduledCard {
  /** Null for a new card. */
  dueTimeMs: number | null;
}

export interface DeckSummary {
  cardCount: number;
  dueCount: number;
  newCount: number;
  /** The earliest due date of any card, or null if all are new. */
  nextDueDate: string | null;
}

/** A card is due for the whole of its due date. The most overdue come first. */
export function selectDueCards<Card extends ScheduledCard>(cards: Card[], today: string): Card[] {
  const endOfDayMs = dayjs(today).endOf('day').valueOf();
  const getDueTimeMs = (card: Card) => card.dueTimeMs ?? Infinity;
  return cards
    .filter((card) => getDueTimeMs(card) <= endOfDayMs)
    .sort((first, second) => getDueTimeMs(first) - getDueTimeMs(second));
}

export function summarizeDeck(cards: ScheduledCard[], today: string): DeckSummary {
  const dueTimesMs = cards.flatMap((card) => card.dueTimeMs ?? []);
  return {
    cardCount: cards.length,
    dueCount: selectDueCards(cards, today).length,
    newCount: cards.length - dueTimesMs.length,
    nextDueDate: dueTimesMs.length > 0 ? getLocalDate(Math.min(...dueTimesMs)) : null,
  };
}

/** Returns "today", "tomorrow" or "in 5 days". */
function describeDueDate(dueDate: string, today: string): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

export function describeDeck(
  { dueCount, newCount, nextDueDate }: DeckSummary,
  today: string,
): string {
  if (newCount > 0) return formatCount(newCount, 'new card');
  if (dueCount > 0 || !nextDueDate) return 'No new cards';
  return `Next card ${describeDueDate(nextDueDate, today)}`;
}

export function describeNextReview({ nextDueDate }: DeckSummary, today: string): string {
  return nextDueDate
    ? `The next card is due ${describeDueDate(nextDueDate, today)}.`
    : 'Pick a deck. Each card comes back just before you’d forget it.';
}

export function describeRemainingCards(summary: DeckSummary, today: string): string {
  return summary.newCount > 0
    ? `This deck has ${formatCount(summary.newCount, 'new card')} left.`
    : describeNextReview(summary, today);
}
