import { z } from 'zod';

import {
  clinicalDatumSchema,
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  scenarioOptionSchema,
  scenarioStepSchema,
} from '../../lib/content-part-schemas.ts';
import {
  blueprintSectionSchema,
  cognitiveLevelSchema,
  contentIdSchema,
  difficultySchema,
  settingSchema,
  trackSchema,
} from '../../lib/field-schemas.ts';
import { OUTLINE_CODES } from '../../lib/vocabulary.ts';

function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s*\n\s*/g, ' '))
    .join('\n\n');
}

/** Prose in which a blank line separates paragraphs and a single line break is a space. */
const proseSchema = z.string().trim().min(1).overwrite(unwrapParagraphs);

export const moduleFileSchema = z.strictObject({ id: contentIdSchema, name: proseSchema });

const optionFileSchema = z.strictObject({
  text: proseSchema,
  isCorrect: z.boolean().default(false),
  explanation: proseSchema,
});

export const questionFileSchema = z
  .strictObject({
    id: contentIdSchema,
    difficulty: difficultySchema,
    cognitiveLevel: cognitiveLevelSchema,
    setting: settingSchema,
    blueprint: blueprintSectionSchema,
    outlineCode: z.enum(OUTLINE_CODES),
    tracks: z.array(trackSchema).min(1),
    isFree: z.boolean().default(false),
    hasAnalyzerError: z.boolean().default(false),
    guideline: proseSchema.nullable().default(null),
    referenceCardId: contentIdSchema.nullable().default(null),
    figure: z.strictObject({ file: z.string(), altText: proseSchema }).optional(),
    stem: proseSchema,
    clinicalData: z.array(clinicalDatumSchema).default([]),
    options: z
      .array(optionFileSchema)
      .min(MIN_OPTION_COUNT)
      .max(MAX_OPTION_COUNT)
      .refine(
        (options) => options.filter((option) => option.isCorrect).length === 1,
        'Expected exactly one option with isCorrect: true',
      )
      .refine(
        (options) => new Set(options.map((option) => option.text)).size === options.length,
        'Expected a different text for each option',
      ),
    rationale: proseSchema,
  })
  .refine((question) => question.outlineCode.startsWith(`${question.blueprint}.`), {
    path: ['outlineCode'],
    message: 'Expected a code in the section that blueprint names',
  })
  .refine((question) => question.blueprint !== 'DCJ' || question.cognitiveLevel !== 'recall', {
    path: ['cognitiveLevel'],
    message: 'Expected apply or analyze when blueprint is DCJ',
  });

function hasOneBestOption(options: { points: number }[]): boolean {
  const maxPoints = Math.max(...options.map((option) => option.points));
  return maxPoints > 0 && options.filter((option) => option.points === maxPoints).length === 1;
}

const scenarioStepFileSchema = scenarioStepSchema.extend({
  prompt: proseSchema,
  options: z
    .array(
      scenarioOptionSchema.extend({
        text: proseSchema,
        feedback: proseSchema,
        caseUpdate: proseSchema.optional(),
      }),
    )
    .min(2)
    .max(MAX_OPTION_COUNT)
    .refine(hasOneBestOption, 'Expected exactly one option with the highest points, above 0'),
});

export const scenarioFileSchema = z.strictObject({
  id: contentIdSchema,
  title: proseSchema,
  setting: settingSchema,
  outlineCode: z.enum(OUTLINE_CODES),
  isFree: z.boolean().default(false),
  caseText: proseSchema,
  steps: z.array(scenarioStepFileSchema).min(1),
});

export const flashcardFileSchema = z.strictObject({
  id: contentIdSchema,
  front: proseSchema,
  back: proseSchema,
});

export const referenceCardFileSchema = z.strictObject({
  id: contentIdSchema,
  title: proseSchema,
  category: proseSchema,
  summary: proseSchema,
  body: z.string().trim().min(1),
});

export type QuestionFileItem = z.infer<typeof questionFileSchema>;
