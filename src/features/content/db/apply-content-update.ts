import { sql } from 'drizzle-orm';

import type { ContentUpdate } from '@/api/types';
import { upsertRows } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import {
  flashcards,
  modules,
  questionBodies,
  questions,
  questionTexts,
  referenceCards,
  scenarios,
} from '@/db/schema/content';
import { contentCursors } from '@/db/schema/device-state';
import { normalizeSearchText } from '@/lib/search-text';

const QUESTION_BATCH_SIZE = 200;

type QuestionItem = ContentUpdate['questions'][number];

function buildTextRow(item: QuestionItem): typeof questionTexts.$inferInsert {
  const details = item.isLocked
    ? []
    : [...item.clinicalData.map(({ label, value }) => `${label} ${value}`), ...item.options];
  return {
    id: item.id,
    stem: item.stem,
    searchText: normalizeSearchText([item.stem, ...details].join('\n')),
  };
}

function buildScenarioRow({ version, ...item }: ContentUpdate['scenarios'][number]) {
  return item.isLocked ? item : { ...item, version };
}

async function saveQuestions(tx: Database, items: QuestionItem[]): Promise<void> {
  const previews = items.filter((item) => item.isLocked);
  const fullItems = items.filter((item) => !item.isLocked);

  await upsertRows(tx, questions, items);
  await upsertRows(tx, questionBodies, fullItems);
  await upsertRows(tx, questionTexts, fullItems.map(buildTextRow));
  await upsertRows(
    tx,
    questionTexts,
    previews.map(buildTextRow),
    sql`excluded.id not in (select id from question_bodies)`,
  );
}

/** Applies `update` whole or not at all. A preview updates an item's tags, never its body. */
export function applyContentUpdate(
  db: Database,
  update: ContentUpdate,
  reportProgress?: (progress: number) => void,
): Promise<void> {
  return db.transaction(async (tx) => {
    await upsertRows(tx, modules, update.modules);

    for (let offset = 0; offset < update.questions.length; offset += QUESTION_BATCH_SIZE) {
      reportProgress?.(offset / update.questions.length);
      await saveQuestions(tx, update.questions.slice(offset, offset + QUESTION_BATCH_SIZE));
    }

    // Previews and full items have different fields, so they take separate statements.
    for (const isLocked of [true, false]) {
      const isInGroup = (item: { isLocked: boolean }) => item.isLocked === isLocked;
      await upsertRows(tx, scenarios, update.scenarios.filter(isInGroup).map(buildScenarioRow));
      await upsertRows(tx, flashcards, update.flashcards.filter(isInGroup));
      await upsertRows(tx, referenceCards, update.referenceCards.filter(isInGroup));
    }

    await upsertRows(tx, contentCursors, [
      { version: update.version, hasFullAccess: update.hasFullAccess },
    ]);
  });
}
