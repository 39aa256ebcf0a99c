import { randomUUID } from 'node:crypto';

import type { RecordKind } from '../../src/features/sync/schemas.ts';

export function buildAnswer(overrides: object = {}) {
  return {
    id: randomUUID(),
    questionId: 'cannula-flow',
    questionVersion: 1,
    chosenIndex: 2,
    correct: true,
    sessionId: null,
    source: 'practice',
    answeredAt: '2027-03-01T15:00:00.000Z',
    localDate: '2027-03-01',
    ...overrides,
  };
}

export function buildNote(overrides: object = {}) {
  return {
    id: randomUUID(),
    questionId: 'cannula-flow',
    text: 'About 4% for each liter',
    updatedAt: '2027-03-01T15:00:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}

export function buildExamSession(overrides: object = {}) {
  return {
    id: randomUUID(),
    track: 'usCombined',
    length: 2,
    timed: true,
    filters: { cognitiveLevels: [], settings: ['NICU'] },
    questionIds: ['cannula-flow', 'mask-flow'],
    flags: ['mask-flow'],
    questionSections: ['III', 'DCJ'],
    crossedOutOptions: { 'mask-flow': { questionVersion: 1, optionIndexes: [0, 3] } },
    currentIndex: 1,
    status: 'inProgress',
    scorePct: null,
    startedAt: '2027-03-01T15:00:00.000Z',
    endsAt: '2027-03-01T15:02:24.000Z',
    submittedAt: null,
    updatedAt: '2027-03-01T15:01:00.000Z',
    ...overrides,
  };
}

export function buildQuestionReport(overrides: object = {}) {
  return {
    id: randomUUID(),
    questionId: 'cannula-flow',
    questionVersion: 1,
    reason: 'wrongKey',
    comment: 'It should be B.',
    createdAt: '2027-03-01T15:00:00.000Z',
    ...overrides,
  };
}

/** One record of every kind. */
export function buildFullBatch(): Record<RecordKind, object[]> {
  const timestamp = '2027-03-01T15:00:00.000Z';
  return {
    answers: [buildAnswer()],
    notes: [buildNote()],
    bookmarks: [
      { questionId: 'cannula-flow', createdAt: timestamp, updatedAt: timestamp, deletedAt: null },
    ],
    examSessions: [buildExamSession()],
    scenarioAttempts: [
      { id: randomUUID(), scenarioId: 'asthma', choices: [1], points: 2, completedAt: timestamp },
    ],
    flashcardReviews: [
      { id: randomUUID(), flashcardId: 'fio2', lastRating: 'knew', reviewedAt: timestamp },
    ],
    streaks: [{ current: 1, longest: 1, lastActiveDate: '2027-03-01', updatedAt: timestamp }],
    milestones: [{ code: 'firstExam', earnedAt: timestamp }],
    questionReports: [buildQuestionReport()],
  };
}
