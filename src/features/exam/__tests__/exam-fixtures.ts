import type { Answer, ExamSession } from '@/api/types';
import { buildAnswer, buildExamSession, buildQuestions } from '@test/factories';

export const EXAM_ID = '00000000-0000-4000-8000-0000000000e1';
export const EXAM_URL = `/exams/${EXAM_ID}`;
export const STARTED_AT = '2027-03-10T09:00:00.000Z';
export const ENDS_AT = '2027-03-10T09:36:00.000Z';

export const QUESTIONS = buildQuestions(4, { isFree: false });

/** A timed exam in progress, on `QUESTIONS`. */
export function buildExam(overrides: Partial<ExamSession> = {}): ExamSession {
  return buildExamSession({
    id: EXAM_ID,
    length: QUESTIONS.length,
    questionIds: QUESTIONS.map(({ id }) => id),
    timed: true,
    startedAt: STARTED_AT,
    endsAt: ENDS_AT,
    updatedAt: STARTED_AT,
    ...overrides,
  });
}

/** Answers one question of the exam for each entry of `results`, from the first. */
export function buildExamAnswers(results: boolean[], sessionId = EXAM_ID): Answer[] {
  return results.map((correct, index) =>
    buildAnswer({
      questionId: `question-${index + 1}`,
      correct,
      sessionId,
      source: 'exam',
      answeredAt: STARTED_AT,
    }),
  );
}

/** Options for `renderApp` and `createTestDatabase`: a paid account that holds one exam. */
export function buildExamSeed(overrides: Partial<ExamSession> = {}, results: boolean[] = []) {
  return {
    now: STARTED_AT,
    isPaid: true,
    content: { questions: QUESTIONS },
    records: { examSessions: [buildExam(overrides)], answers: buildExamAnswers(results) },
  };
}
