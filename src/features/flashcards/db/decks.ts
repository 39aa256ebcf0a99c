import { and, eq, exists, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/connection';
import { flashcards, modules } from '@/db/schema/content';
import { flashcardReviews } from '@/db/schema/records';

import { readSchedules } from './review-log';
import type { ScheduledCard } from '../utils/deck-summary';

export interface Flashcard extends ScheduledCard {
  id: string;
  front: string;
  back: string;
}

export interface Deck {
  title: string;
  cards: Flashcard[];
}

const isCardAvailable = and(
  eq(flashcards.isRetired, false),
  eq(modules.isRetired, false),
  isNotNull(flashcards.front),
);

/** Returns each module that has downloaded cards, with their due times but not their text. */
export async function readDeckListings(db: Database) {
  const schedules = await readSchedules(db);
  const rows = await db
    .select({
      moduleId: modules.id,
      title: modules.name,
      cardIds: sql`json_group_array(${flashcards.id})`.mapWith((json: string): string[] =>
        JSON.parse(json),
      ),
    })
    .from(flashcards)
    .innerJoin(modules, eq(modules.id, flashcards.moduleId))
    .where(isCardAvailable)
    .groupBy(modules.id)
    .orderBy(modules.sortOrder);

  return rows.map(({ cardIds, ...deck }) => ({
    ...deck,
    cards: cardIds.map((id): ScheduledCard => ({
      dueTimeMs: schedules.get(id)?.dueTimeMs ?? null,
    })),
  }));
}

async function readCards(db: Database, condition: SQL): Promise<Flashcard[]> {
  const schedules = await readSchedules(db);
  const rows = await db
    .select({ id: flashcards.id, front: flashcards.front, back: flashcards.back })
    .from(flashcards)
    .innerJoin(modules, eq(modules.id, flashcards.moduleId))
    .where(and(isCardAvailable, condition))
    .orderBy(flashcards.id);

  return rows.map(({ id, front, back }) => ({
    id,
    front: front ?? '',
    back: back ?? '',
    dueTimeMs: schedules.get(id)?.dueTimeMs ?? null,
  }));
}

export async function readModuleDeck(db: Database, moduleId: string): Promise<Deck | null> {
  const isRequestedModule = eq(modules.id, moduleId);
  const [row] = await db
    .select()
    .from(modules)
    .where(and(isRequestedModule, eq(modules.isRetired, false)));
  return row ? { title: row.name, cards: await readCards(db, isRequestedModule) } : null;
}

/** Holds the reviewed cards of every module, so a session on it has no new cards. */
export async function readDueDeck(db: Database): Promise<Deck> {
  const isReviewed = exists(
    db
      .select({ id: flashcardReviews.id })
      .from(flashcardReviews)
      .where(eq(flashcardReviews.flashcardId, flashcards.id)),
  );
  return { title: 'Everything due', cards: await readCards(db, isReviewed) };
}
