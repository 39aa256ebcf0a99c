import { z } from 'zod';

import { MAX_OPTION_COUNT } from '../../lib/content-part-schemas.ts';
import {
  blueprintSectionSchema,
  calendarDateSchema,
  cognitiveLevelSchema,
  contentIdSchema,
  settingSchema,
  timestampSchema,
  trackSchema,
} from '../../lib/field-schemas.ts';
import {
  ANSWER_SOURCES,
  COGNITIVE_LEVELS,
  EXAM_STATUSES,
  FLASHCARD_RATINGS,
  REPORT_REASONS,
  SETTINGS,
} from '../../lib/vocabulary.ts';

const MAX_USER_TEXT_LENGTH = 2000;
const MAX_EXAM_LENGTH = 185;
const MAX_SCENARIO_STEP_COUNT = 50;

const naturalNumberSchema = z.int32().min(0);
const optionIndexSchema = z.int().min(0).lt(MAX_OPTION_COUNT);
const userTextSchema = z.string().max(MAX_USER_TEXT_LENGTH);
const examQuestionIdsSchema = z.array(contentIdSchema).max(MAX_EXAM_LENGTH);

const answerSchema = z.object({
  id: z.uuid(),
  questionId: contentIdSchema,
  questionVersion: naturalNumberSchema,
  chosenIndex: optionIndexSchema,
  correct: z.boolean(),
  sessionId: z.uuid().nullable(),
  source: z.enum(ANSWER_SOURCES),
  answeredAt: timestampSchema,
  localDate: calendarDateSchema,
});

const noteSchema = z.object({
  id: z.uuid(),
  questionId: contentIdSchema,
  text: userTextSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

const bookmarkSchema = z.object({
  questionId: contentIdSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

const crossOutSchema = z.object({
  questionVersion: naturalNumberSchema,
  optionIndexes: z.array(optionIndexSchema).max(MAX_OPTION_COUNT),
});

/** Counts the keys first, because zod reports every invalid entry of a record before refining it. */
const crossOutsByIdSchema = z.preprocess(
  (value, context) => {
    if (value instanceof Object && Object.keys(value).length > MAX_EXAM_LENGTH)
      context.addIssue(`Expected at most ${MAX_EXAM_LENGTH} keys`);
    return value;
  },
  z.record(contentIdSchema, crossOutSchema),
);

const examSessionSchema = z.object({
  id: z.uuid(),
  track: trackSchema,
  length: z.int().min(1).max(MAX_EXAM_LENGTH),
  timed: z.boolean(),
  filters: z.object({
    cognitiveLevels: z.array(cognitiveLevelSchema).max(COGNITIVE_LEVELS.length).default([]),
    settings: z.array(settingSchema).max(SETTINGS.length).default([]),
  }),
  questionIds: examQuestionIdsSchema,
  questionSections: z
    .array(blueprintSectionSchema)
    .max(MAX_EXAM_LENGTH)
    .default([])
    .meta({ description: 'The section of each question when the exam started.' }),
  flags: examQuestionIdsSchema,
  crossedOutOptions: crossOutsByIdSchema.default({}),
  currentIndex: z.int().min(0).lt(MAX_EXAM_LENGTH),
  status: z.enum(EXAM_STATUSES),
  scorePct: z.number().min(0).max(100).nullable(),
  startedAt: timestampSchema,
  endsAt: timestampSchema.nullable(),
  submittedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

const scenarioAttemptSchema = z.object({
  id: z.uuid(),
  scenarioId: contentIdSchema,
  choices: z.array(optionIndexSchema).max(MAX_SCENARIO_STEP_COUNT),
  points: z.int32(),
  completedAt: timestampSchema,
});

const flashcardReviewSchema = z.object({
  id: z.uuid(),
  flashcardId: contentIdSchema,
  lastRating: z.enum(FLASHCARD_RATINGS),
  reviewedAt: timestampSchema,
});

const streakSchema = z.object({
  current: naturalNumberSchema,
  longest: naturalNumberSchema,
  lastActiveDate: calendarDateSchema,
  updatedAt: timestampSchema,
});

const milestoneSchema = z.object({
  code: z.string().regex(/^[\w:-]{1,128}$/),
  earnedAt: timestampSchema,
});

const questionReportSchema = z.object({
  id: z.uuid(),
  questionId: contentIdSchema,
  questionVersion: naturalNumberSchema,
  reason: z.enum(REPORT_REASONS),
  comment: userTextSchema,
  createdAt: timestampSchema,
});

export const recordBatchSchema = z.object({
  answers: z.array(answerSchema),
  notes: z.array(noteSchema),
  bookmarks: z.array(bookmarkSchema),
  examSessions: z.array(examSessionSchema),
  scenarioAttempts: z.array(scenarioAttemptSchema),
  flashcardReviews: z.array(flashcardReviewSchema),
  streaks: z.array(streakSchema),
  milestones: z.array(milestoneSchema),
  questionReports: z.array(questionReportSchema),
});

export const recordKindSchema = recordBatchSchema.keyof().meta({ id: 'RecordKind' });

export const recordPageSchema = recordBatchSchema
  .extend({ revision: z.int(), hasMore: z.boolean() })
  .meta({ id: 'RecordPage' });

export const rejectedRecordSchema = z
  .object({
    kind: recordKindSchema,
    index: z.int().meta({ description: 'The index of the record in the array of its kind.' }),
    message: z.string(),
  })
  .meta({ id: 'RejectedRecord' });

export type RecordKind = z.infer<typeof recordKindSchema>;
export type RecordPage = z.infer<typeof recordPageSchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
