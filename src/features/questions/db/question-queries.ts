import { and, eq, getTableColumns } from 'drizzle-orm';

import { isInList } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import { isInActiveExam } from '@/db/question-conditions';
import {
  modules,
  questionBodies,
  questions,
  questionTexts,
  referenceCards,
} from '@/db/schema/content';

/** Returns the downloaded questions among `ids`, retired ones too, in the order of `ids`. */
export async function readQuestions(db: Database, ids: string[]) {
  const rows = await db
    .select({
      ...getTableColumns(questionBodies),
      ...getTableColumns(questions),
      stem: questionTexts.stem,
      moduleName: modules.name,
      isInActiveExam,
    })
    .from(questions)
    .innerJoin(questionBodies, eq(questionBodies.id, questions.id))
    .innerJoin(questionTexts, eq(questionTexts.id, questions.id))
    .innerJoin(modules, eq(modules.id, questions.moduleId))
    .where(isInList(questions.id, ids));

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}

export type Question = Awaited<ReturnType<typeof readQuestions>>[number];

/** Returns null if the reference card is retired or not downloaded. */
export async function readCardTitle(db: Database, cardId: string): Promise<string | null> {
  const [card] = await db
    .select({ title: referenceCards.title })
    .from(referenceCards)
    .where(and(eq(referenceCards.id, cardId), eq(referenceCards.isRetired, false)));
  return card?.title ?? null;
}
