import { z } from 'zod';

import { clinicalDatumSchema, scenarioStepSchema } from '../../lib/content-part-schemas.ts';
import {
  blueprintSectionSchema,
  cognitiveLevelSchema,
  difficultySchema,
  settingSchema,
  trackSchema,
} from '../../lib/field-schemas.ts';
import { REFERENCE_CARD_KINDS } from '../../lib/vocabulary.ts';

const itemSchema = z.object({ id: z.string(), version: z.int(), isRetired: z.boolean() });

/** A locked item has only `previewShape`; an open item has `bodyShape` too. */
function createLockableSchema<Preview extends z.ZodRawShape, Body extends z.ZodRawShape>(
  id: string,
  previewShape: Preview,
  bodyShape: Body,
) {
  const previewSchema = itemSchema.extend(previewShape);
  return z.union([
    previewSchema.extend({ isLocked: z.literal(true) }).meta({ id: `${id}Preview` }),
    previewSchema
      .extend({ isLocked: z.literal(false) })
      .extend(bodyShape)
      .meta({ id }),
  ]);
}

const moduleSchema = itemSchema
  .extend({ name: z.string(), sortOrder: z.int(), freeQuestionIds: z.array(z.string()) })
  .meta({ id: 'Module' });

const questionSchema = createLockableSchema(
  'Question',
  {
    moduleId: z.string(),
    stem: z.string().meta({ description: 'At most 120 characters in a preview.' }),
    difficulty: difficultySchema,
    cognitiveLevel: cognitiveLevelSchema,
    setting: settingSchema,
    blueprint: blueprintSectionSchema,
    tracks: z.array(trackSchema),
    isFree: z.boolean(),
  },
  {
    promptVersion: z.int().meta({
      description: 'The version at which the stem, data, figure, options or key last changed.',
    }),
    options: z.array(z.string()),
    correctIndex: z.int(),
    optionExplanations: z.array(z.string()),
    rationale: z.string(),
    clinicalData: z.array(clinicalDatumSchema),
    figure: z.object({ svg: z.string(), altText: z.string() }).meta({ id: 'Figure' }).nullable(),
    referenceCardId: z.string().nullable(),
  },
);

const scenarioSchema = createLockableSchema(
  'Scenario',
  { title: z.string(), setting: settingSchema, isFree: z.boolean() },
  { caseText: z.string(), steps: z.array(scenarioStepSchema) },
);

const flashcardSchema = createLockableSchema(
  'Flashcard',
  { moduleId: z.string() },
  { front: z.string(), back: z.string() },
);

const referenceCardSchema = createLockableSchema(
  'ReferenceCard',
  { kind: z.enum(REFERENCE_CARD_KINDS), title: z.string(), category: z.string() },
  { summary: z.string(), body: z.string() },
);

export const contentUpdateSchema = z
  .object({
    version: z.int(),
    hasFullAccess: z.boolean(),
    modules: z.array(moduleSchema),
    questions: z.array(questionSchema),
    scenarios: z.array(scenarioSchema),
    flashcards: z.array(flashcardSchema),
    referenceCards: z.array(referenceCardSchema),
  })
  .meta({ id: 'ContentUpdate' });

export type ContentUpdate = z.infer<typeof contentUpdateSchema>;
