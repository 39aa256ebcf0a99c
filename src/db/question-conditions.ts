import { and, inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { BlueprintSection, CognitiveLevel, Difficulty, Setting, Track } from '@/api/types';

import { questions } from './schema/content';

/** The part of the bank that a student studies from. */
export interface QuestionScope {
  track: Track;
  hasFullAccess: boolean;
}

/** An empty or omitted list matches every question. */
export interface QuestionFilters {
  moduleIds?: string[];
  difficulties?: Difficulty[];
  cognitiveLevels?: CognitiveLevel[];
  settings?: Setting[];
  blueprints?: BlueprintSection[];
}

/** A condition on `questions`: neither it nor its module is retired. */
export const isQuestionCurrent = sql`(
  not questions.is_retired and questions.module_id not in (select id from modules where is_retired)
)`;

/** A condition on `questions`: current, and on `track`. */
export function isQuestionOnTrack(track: Track): SQL {
  return sql`(${isQuestionCurrent} and instr(questions.tracks, ${JSON.stringify(track)}))`;
}

/** A condition on `questions`: unlocked and downloaded, so it can be played. */
export function isQuestionOpen(hasFullAccess: boolean): SQL {
  return sql`(
    (questions.is_free or ${Number(hasFullAccess)})
    and questions.id in (select id from question_bodies)
  )`;
}

/** A condition on `questions`: a new session may draw it. */
export function isQuestionInScope({ track, hasFullAccess }: QuestionScope): SQL {
  return sql`(${isQuestionOnTrack(track)} and ${isQuestionOpen(hasFullAccess)})`;
}

function matchAny(column: SQLiteColumn, values: string[] = []): SQL | undefined {
  return values.length > 0 ? inArray(column, values) : undefined;
}

export function matchFilters(filters: QuestionFilters): SQL | undefined {
  return and(
    matchAny(questions.moduleId, filters.moduleIds),
    matchAny(questions.difficulty, filters.difficulties),
    matchAny(questions.cognitiveLevel, filters.cognitiveLevels),
    matchAny(questions.setting, filters.settings),
    matchAny(questions.blueprint, filters.blueprints),
  );
}
