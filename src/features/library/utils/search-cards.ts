import type { referenceCards } from '@/db/schema/content';
import { containsTerms, normalizeSearchText, splitSearchTerms } from '@/lib/search-text';

export function buildCardListing(card: typeof referenceCards.$inferSelect) {
  const { id, title, category, summary, body } = card;
  const searchText = normalizeSearchText([title, category, summary, body].join('\n'));
  return { id, title, category, summary: summary ?? '', searchText };
}

export type CardListing = ReturnType<typeof buildCardListing>;

function rankMatch({ title, summary }: CardListing, terms: string[]): number {
  if (containsTerms(normalizeSearchText(title), terms)) return 0;
  return containsTerms(normalizeSearchText(`${title} ${summary}`), terms) ? 1 : 2;
}

/** Returns the cards that contain every term of `query`: title matches first, then summary matches. */
export function searchCards(cards: CardListing[], query: string): CardListing[] {
  const terms = splitSearchTerms(query);
  return cards
    .filter((card) => containsTerms(card.searchText, terms))
    .map((card) => ({ card, rank: rankMatch(card, terms) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ card }) => card);
}
