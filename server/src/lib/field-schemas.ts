import { z } from 'zod';

import {
  BLUEPRINT_SECTIONS,
  COGNITIVE_LEVELS,
  DIFFICULTIES,
  SETTINGS,
  TRACKS,
} from './vocabulary.ts';

export const CONTENT_ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
export const MAX_CONTENT_ID_LENGTH = 100;

/** ISO 8601 allows years, such as 0000, that PostgreSQL refuses. */
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const hasSupportedYear = (value: string) => SUPPORTED_YEAR_PATTERN.test(value);
const YEAR_MESSAGE = 'Expected a year from 1900 to 2999';
/** Nanosecond precision. ISO 8601 allows fractions longer than PostgreSQL can parse. */
const MAX_TIMESTAMP_LENGTH = 30;

export const contentIdSchema = z
  .string()
  .max(MAX_CONTENT_ID_LENGTH)
  .regex(CONTENT_ID_PATTERN, 'Expected lowercase letters and digits, joined by hyphens');
export const timestampSchema = z.iso
  .datetime()
  .max(MAX_TIMESTAMP_LENGTH)
  .refine(hasSupportedYear, YEAR_MESSAGE);
export const calendarDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);
export const cursorQuerySchema = z.object({
  since: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .default(0),
});

export const trackSchema = z.enum(TRACKS).meta({ id: 'Track' });
export const difficultySchema = z.enum(DIFFICULTIES).meta({ id: 'Difficulty' });
export const cognitiveLevelSchema = z.enum(COGNITIVE_LEVELS).meta({ id: 'CognitiveLevel' });
export const settingSchema = z.enum(SETTINGS).meta({ id: 'Setting' });
export const blueprintSectionSchema = z.enum(BLUEPRINT_SECTIONS).meta({ id: 'BlueprintSection' });

/** Formats each issue of `error` as `path: message`. */
export function formatIssues(error: z.ZodError): string[] {
  return error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
}
