import { and, eq, sql } from 'drizzle-orm';

import { isInList } from '@/db/bulk-sql';
import type { Database } from '@/db/connection';
import {
  isQuestionLocked,
  isQuestionOnTrack,
  matchFilters,
  type QuestionScope,
} from '@/db/question-conditions';
import { modules, questionBodies, questions, questionTexts } from '@/db/schema/content';
import { notes } from '@/db/schema/records';
import {
  type QuestionSummary,
  selectQuestionSummaries,
  stemPreview,
} from '@/features/questions/db/question-summaries';
import { STATUS_CONDITIONS } from '@/features/questions/db/status-conditions';
import { containsTerms, normalizeSearchText } from '@/lib/search-text';

import type { BrowserFilters } from '../utils/browser-filters';

interface SearchRequest {
  /** From `splitSearchTerms`. A question matches if it contains all of them. */
  terms: string[];
  filters: BrowserFilters;
  /** The number of matches to read in full. */
  limit: number;
}

/** Searchable text outside the stem. */
interface Passage {
  source: 'data' | 'option';
  text: string;
}

export interface SearchResult extends QuestionSummary {
  /** Empty for a locked question. */
  passages: Passage[];
  noteText: string | null;
}

function listSortKeys(hasFullAccess: boolean) {
  return [isQuestionLocked(hasFullAccess), modules.sortOrder, questions.id];
}

async function findMatchingIds(
  db: Database,
  { track, hasFullAccess }: QuestionScope,
  { terms, filters }: SearchRequest,
): Promise<string[]> {
  // After a plan lapses, a locked question's `search_text` still covers the whole question.
  const lapsedPreview = sql<string | null>`iif(
    ${isQuestionLocked(hasFullAccess)} and questions.id in (select id from question_bodies),
    ${stemPreview},
    null
  )`;
  const rows = await db
    .select({ id: questions.id, preview: lapsedPreview })
    .from(questions)
    .innerJoin(questionTexts, eq(questionTexts.id, questions.id))
    .innerJoin(modules, eq(modules.id, questions.moduleId))
    .where(
      and(
        // A note stays reachable after its question is retired or the student changes track.
        filters.statuses.includes('noted') ? undefined : isQuestionOnTrack(track),
        matchFilters(filters),
        ...filters.statuses.map((status) => STATUS_CONDITIONS[status]),
        ...terms.map((term) => sql`instr(${questionTexts.searchText}, ${term})`),
      ),
    )
    .orderBy(...listSortKeys(hasFullAccess));

  return rows
    .filter(({ preview }) => preview === null || containsTerms(normalizeSearchText(preview), terms))
    .map(({ id }) => id);
}

async function readPassages(db: Database, ids: string[]): Promise<Map<string, Passage[]>> {
  const { id, clinicalData, options } = questionBodies;
  const bodies = await db
    .select({ id, clinicalData, options })
    .from(questionBodies)
    .where(isInList(id, ids));

  return new Map(
    bodies.map((body) => [
      body.id,
      [
        ...body.clinicalData.map(({ label, value }): Passage => ({
          source: 'data',
          text: `${label} ${value}`,
        })),
        ...body.options.map((text): Passage => ({ source: 'option', text })),
      ],
    ]),
  );
}

async function readNoteTexts(db: Database, ids: string[]): Promise<Map<string, string>> {
  const rows = await db.select().from(notes).where(isInList(notes.questionId, ids));
  return new Map(rows.map(({ questionId, text }) => [questionId, text]));
}

/** Searches the student's track. Open questions come first, in the order of the modules. */
export async function searchQuestions(
  db: Database,
  scope: QuestionScope,
  request: SearchRequest,
): Promise<{ totalCount: number; results: SearchResult[] }> {
  const ids = await findMatchingIds(db, scope, request);
  const summaries = await selectQuestionSummaries(db, scope.hasFullAccess)
    .where(isInList(questions.id, ids.slice(0, request.limit)))
    .orderBy(...listSortKeys(scope.hasFullAccess));

  const unlockedIds = summaries.filter(({ isLocked }) => !isLocked).map(({ id }) => id);
  const notedIds = summaries.filter(({ hasNote }) => hasNote).map(({ id }) => id);
  const passagesById = await readPassages(db, unlockedIds);
  const noteTextsById = await readNoteTexts(db, notedIds);

  return {
    totalCount: ids.length,
    results: summaries.map((summary) => ({
      ...summary,
      passages: passagesById.get(summary.id) ?? [],
      noteText: noteTextsById.get(summary.id) ?? null,
    })),
  };
}
