import { randomUUID } from 'node:crypto';

import type { components } from '@/api/schema';
import type {
  Answer,
  Bookmark,
  ContentUpdate,
  ExamSession,
  Note,
  Profile,
  RecordPage,
} from '@/api/types';

type Schemas = components['schemas'];

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const SESSION = { userId: USER_ID, accessToken: 'access-1', refreshToken: 'refresh-1' };

export const TIMESTAMP = '2027-03-01T15:00:00.000Z';
export const LATER_TIMESTAMP = '2027-03-02T15:00:00.000Z';

/** The labels of two options of `buildQuestion`. */
export const CORRECT_OPTION = 'B. 2 L/min';
export const INCORRECT_OPTION = 'C. 4 L/min';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    userId: USER_ID,
    email: 'student@example.com',
    track: 'usCombined',
    examDate: null,
    dailyGoal: 20,
    reminderTime: null,
    streakAlerts: false,
    timezone: 'UTC',
    onboardedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    fieldTimestamps: {},
    restoredAt: null,
    ...overrides,
  };
}

export function buildModule(overrides: Partial<Schemas['Module']> = {}): Schemas['Module'] {
  return {
    id: 'oxygen-therapy',
    name: 'Oxygen Therapy',
    sortOrder: 1,
    freeQuestionIds: [],
    version: 1,
    isRetired: false,
    ...overrides,
  };
}

export function buildQuestionPreview(
  overrides: Partial<Schemas['QuestionPreview']> = {},
): Schemas['QuestionPreview'] {
  return {
    id: 'question-1',
    version: 1,
    isRetired: false,
    isLocked: true,
    isFree: false,
    moduleId: 'oxygen-therapy',
    stem: 'A patient needs 28% oxygen.\n\nWhich flow should be set?',
    difficulty: 'examReady',
    cognitiveLevel: 'apply',
    setting: 'floor',
    blueprint: 'III',
    tracks: ['usMultipleChoice', 'usCombined', 'canadian'],
    ...overrides,
  };
}

/** A free question whose key is `CORRECT_OPTION`. */
export function buildQuestion(overrides: Partial<Schemas['Question']> = {}): Schemas['Question'] {
  return {
    ...buildQuestionPreview(),
    promptVersion: overrides.version ?? 1,
    isLocked: false,
    isFree: true,
    options: ['1 L/min', '2 L/min', '4 L/min', '6 L/min'],
    correctIndex: 1,
    optionExplanations: ['About 24%', 'About 28%', 'About 36%', 'About 44%'],
    rationale: 'Each liter adds about 4%.',
    clinicalData: [],
    figure: null,
    referenceCardId: null,
    ...overrides,
  };
}

/** Builds the questions `<idPrefix>-1` to `<idPrefix>-<count>`. */
export function buildQuestions(
  count: number,
  overrides: Partial<Schemas['Question']> = {},
  idPrefix = 'question',
) {
  return Array.from({ length: count }, (_, index) =>
    buildQuestion({ id: `${idPrefix}-${index + 1}`, ...overrides }),
  );
}

export function buildReferenceCard(
  overrides: Partial<Schemas['ReferenceCard']> = {},
): Schemas['ReferenceCard'] {
  return {
    id: 'oxygen-devices',
    version: 1,
    isRetired: false,
    isLocked: false,
    kind: 'library',
    title: 'Oxygen devices',
    category: 'Oxygen and equipment',
    summary: 'Flows and fractions.',
    body: 'A cannula gives a variable FiO₂.',
    ...overrides,
  };
}

export function buildContentUpdate(overrides: Partial<ContentUpdate> = {}): ContentUpdate {
  return {
    version: 1,
    hasFullAccess: false,
    modules: [
      buildModule(),
      buildModule({ id: 'ventilation', name: 'Mechanical Ventilation', sortOrder: 2 }),
    ],
    questions: [buildQuestion()],
    scenarios: [],
    flashcards: [],
    referenceCards: [],
    ...overrides,
  };
}

export function buildAnswer(overrides: Partial<Answer> = {}): Answer {
  return {
    id: randomUUID(),
    questionId: 'question-1',
    questionVersion: 1,
    chosenIndex: overrides.correct === false ? 0 : 1,
    correct: true,
    sessionId: null,
    source: 'practice',
    answeredAt: TIMESTAMP,
    localDate: '2027-03-01',
    ...overrides,
  };
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    id: randomUUID(),
    questionId: 'question-1',
    text: 'A note',
    updatedAt: TIMESTAMP,
    deletedAt: null,
    ...overrides,
  };
}

export function buildBookmark(overrides: Partial<Bookmark> = {}): Bookmark {
  return {
    questionId: 'question-1',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deletedAt: null,
    ...overrides,
  };
}

export function buildExamSession(overrides: Partial<ExamSession> = {}): ExamSession {
  return {
    id: randomUUID(),
    status: 'inProgress',
    track: 'usCombined',
    length: 1,
    timed: false,
    filters: { cognitiveLevels: [], settings: [] },
    questionIds: ['question-1'],
    flags: [],
    questionSections: [],
    crossedOutOptions: {},
    currentIndex: 0,
    scorePct: null,
    startedAt: TIMESTAMP,
    endsAt: null,
    submittedAt: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildRecordPage(overrides: Partial<RecordPage> = {}): RecordPage {
  return {
    revision: 0,
    hasMore: false,
    answers: [],
    notes: [],
    bookmarks: [],
    examSessions: [],
    scenarioAttempts: [],
    flashcardReviews: [],
    streaks: [],
    milestones: [],
    questionReports: [],
    ...overrides,
  };
}
