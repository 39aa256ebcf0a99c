import { and, eq, gt } from 'drizzle-orm';

import { type Database, readSnapshot } from '../../db/connection.ts';
import {
  contentVersions,
  flashcards,
  modules,
  questions,
  referenceCards,
  scenarios,
} from '../../db/schema/content.ts';
import type { ContentUpdate } from './schemas.ts';
import {
  serializeFlashcard,
  serializeQuestion,
  serializeReferenceCard,
  serializeScenario,
} from './serializers.ts';

export async function readContentVersion(db: Database): Promise<number> {
  const [row] = await db.select().from(contentVersions);
  if (!row) throw new Error('content_versions has no row.');
  return row.version;
}

async function readModules(db: Database): Promise<ContentUpdate['modules']> {
  const moduleRows = await db.select().from(modules).orderBy(modules.sortOrder);
  const freeQuestions = await db
    .select({ id: questions.id, moduleId: questions.moduleId })
    .from(questions)
    .where(and(eq(questions.isFree, true), eq(questions.isRetired, false)))
    .orderBy(questions.id);

  return moduleRows.map((row) => ({
    ...row,
    freeQuestionIds: freeQuestions
      .filter(({ moduleId }) => moduleId === row.id)
      .map(({ id }) => id),
  }));
}

export function buildEmptyUpdate(version: number, hasFullAccess: boolean): ContentUpdate {
  return {
    version,
    hasFullAccess,
    modules: [],
    questions: [],
    scenarios: [],
    flashcards: [],
    referenceCards: [],
  };
}

/** Returns the items that changed after version `since`. */
export function readContentUpdate(
  db: Database,
  since: number,
  hasFullAccess: boolean,
): Promise<ContentUpdate> {
  return readSnapshot(db, async (tx) => {
    const version = await readContentVersion(tx);
    const questionRows = await tx.select().from(questions).where(gt(questions.version, since));
    const scenarioRows = await tx.select().from(scenarios).where(gt(scenarios.version, since));
    const flashcardRows = await tx.select().from(flashcards).where(gt(flashcards.version, since));
    const cardRows = await tx
      .select()
      .from(referenceCards)
      .where(gt(referenceCards.version, since));
    return {
      version,
      hasFullAccess,
      // Every module is sent, because a changed question can change its freeQuestionIds.
      modules: await readModules(tx),
      questions: questionRows.map((row) => serializeQuestion(row, hasFullAccess)),
      scenarios: scenarioRows.map((row) => serializeScenario(row, hasFullAccess)),
      flashcards: flashcardRows.map((row) => serializeFlashcard(row, hasFullAccess)),
      referenceCards: cardRows.map((row) => serializeReferenceCard(row, hasFullAccess)),
    };
  });
}
