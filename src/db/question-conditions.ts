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

/** A condition on `questions`: tagged with `track`, even if it is retired. */
export function hasTrack(track: Track): SQL {
  return sql`instr(questions.tracks, ${JSON.stringify(track)})`;
}

/** A condition on `questions`: current, and on `track`. */
export function isQuestionOnTrack(track: Track): SQL {
  return sql`(${isQuestionCurrent} and ${hasTrack(track)})`;
}

/** A condition on `questions`: it needs a plan that the student lacks. */
export function isQuestionLocked(hasFullAccess: boolean): SQL {
  return sql`(not (questions.is_free or ${Number(hasFullAccess)}))`;
}

/** A condition on `questions`: unlocked and downloaded, so it can be played. */
export function isQuestionOpen(hasFullAccess: boolean): SQL {
  return sql`(
    not ${isQuestionLocked(hasFullAccess)}
    and questions.id in (select id from question_bodies)
  )`;
}

/** A condition on `questions`: open, and on the student's track. */
export function isQuestionInScope({ track, hasFullAccess }: QuestionScope): SQL {
  return sql`(${isQuestionOnTrack(track)} and ${isQuestionOpen(hasFullAccess)})`;
}

/** A condition on `questions`: part of an exam in progress, so its key must stay hidden. */
export const isInActiveExam = sql`questions.id in (
  select item.value from exam_sessions, json_each(exam_sessions.question_ids) item
  where exam_sessions.status = 'inProgress'
)`.mapWith(Boolean);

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
