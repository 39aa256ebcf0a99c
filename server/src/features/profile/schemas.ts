import { z } from 'zod';

import { calendarDateSchema, timestampSchema, trackSchema } from '../../lib/field-schemas.ts';

const editableFieldsSchema = z.object({
  track: trackSchema,
  examDate: calendarDateSchema.nullable(),
  dailyGoal: z.int().min(5).max(200),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
  streakAlerts: z.boolean(),
  timezone: z.string().regex(/^[\w+\-/:]{1,64}$/, 'Expected an IANA time zone name'),
  onboardedAt: timestampSchema.nullable(),
});

export const fieldNameSchema = editableFieldsSchema.keyof();

export const profileUpdateSchema = editableFieldsSchema.extend({
  updatedAt: timestampSchema,
  fieldTimestamps: z.partialRecord(fieldNameSchema, timestampSchema).default({}).meta({
    description: 'When each field was last edited. A missing entry defaults to updatedAt.',
  }),
});

export const profileSchema = profileUpdateSchema
  .extend({
    userId: z.uuid(),
    email: z.string(),
    restoredAt: timestampSchema.nullable().meta({
      description: 'When a backup was last restored. If it changes, push every record again.',
    }),
  })
  .meta({ id: 'Profile' });

export type FieldName = z.infer<typeof fieldNameSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
