import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { ReferenceCardKind } from '@/api/types';
import type { Database } from '@/db/connection';
import { referenceCards } from '@/db/schema/content';

import { buildCardListing, type CardListing } from '../utils/search-cards';

export type ReferenceCard = typeof referenceCards.$inferSelect;

const isCurrent = eq(referenceCards.isRetired, false);

/** Returns the downloaded cards of `kind`, ordered by title. */
export async function readCardListings(
  db: Database,
  kind: ReferenceCardKind,
): Promise<CardListing[]> {
  const rows = await db
    .select()
    .from(referenceCards)
    .where(and(isCurrent, eq(referenceCards.kind, kind), isNotNull(referenceCards.body)))
    .orderBy(sql`${referenceCards.title} collate nocase`);
  return rows.map(buildCardListing);
}

export async function readReferenceCard(db: Database, cardId: string) {
  const [card] = await db
    .select()
    .from(referenceCards)
    .where(and(isCurrent, eq(referenceCards.id, cardId)));
  return card ?? null;
}
