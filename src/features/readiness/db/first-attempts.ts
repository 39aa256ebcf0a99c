import { count, eq, sql } from 'drizzle-orm';

import { countWhere } from '@/db/aggregates';
import type { Database } from '@/db/connection';
import { isQuestionOnTrack, isQuestionOpen, type QuestionScope } from '@/db/question-conditions';
import { modules, questions } from '@/db/schema/content';
import { isScoredAnswer } from '@/db/scored-answers';

import type { QuestionGroup } from '../utils/attempt-counts';

/** One index seek for each question, so repeat answers add no cost. */
const firstResult = sql<QuestionGroup['firstResult']>`coalesce((
  select iif(answers.correct, 'correct', 'incorrect') from answers
  where answers.question_id = questions.id and ${isScoredAnswer}
  order by answers.answered_at, answers.id limit 1
), 'unseen')`.as('first_result');

/** Counts the track's questions by module, section and the result of their first scored answer. */
export function readQuestionGroups(db: Database, scope: QuestionScope): Promise<QuestionGroup[]> {
  return db
    .select({
      moduleId: modules.id,
      moduleName: modules.name,
      section: questions.blueprint,
      firstResult,
      questionCount: count(),
      openCount: countWhere(isQuestionOpen(scope.hasFullAccess)),
    })
    .from(questions)
    .innerJoin(modules, eq(modules.id, questions.moduleId))
    .where(isQuestionOnTrack(scope.track))
    .groupBy((group) => [group.moduleId, group.section, group.firstResult]);
}
