import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { ReferenceCardKind } from '@/api/types';
import type { Database } from '@/db/connection';
import { referenceCards } from '@/db/schema/content';

import { buildCardListing, type CardListing } from '../utils/search-cards';

const isCurrent = eq(referenceCards.isRetired, false);
const titleOrder = sql`${referenceCards.title} collate nocase`;

/** Returns the downloaded cards of `kind`, ordered by title. */
export async function readCardListings(
  db: Database,
  kind: ReferenceCardKind,
): Promise<CardListing[]> {
  const rows = await db
    .select()
    .from(referenceCards)
    .where(and(isCurrent, eq(referenceCards.kind, kind), isNotNull(referenceCards.body)))
    .orderBy(titleOrder);
  return rows.map(buildCardListing);
}

/** `nextCard` follows the card in its category, and the first follows the last. */
export async function readReferenceCard(db: Database, cardId: string) {
  const [card] = await db
    .select()
    .from(referenceCards)
    .where(and(isCurrent, eq(referenceCards.id, cardId)));
  if (!card) return null;

  const categoryCards = await db
    .select()
    .from(referenceCards)
    .where(and(isCurrent, eq(referenceCards.category, card.category)))
    .orderBy(titleOrder);
  const nextIndex = (categoryCards.findIndex(({ id }) => id === cardId) + 1) % categoryCards.length;
  return { ...card, nextCard: categoryCards.length > 1 ? categoryCards[nextIndex] : undefined };
}

export type ReferenceCard = NonNullable<Awaited<ReturnType<typeof readReferenceCard>>>;
