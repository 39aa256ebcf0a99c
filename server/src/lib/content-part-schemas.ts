import { z } from 'zod';

export const MIN_OPTION_COUNT = 4;
export const MAX_OPTION_COUNT = 6;

const textSchema = z.string().min(1);

export const clinicalDatumSchema = z
  .strictObject({ label: textSchema, value: textSchema })
  .meta({ id: 'ClinicalDatum' });

const vitalSignsSchema = z
  .strictObject({
    heartRate: z.int().min(0).optional(),
    respiratoryRate: z.int().min(0).optional(),
    spo2Percent: z.int().min(0).max(100).optional(),
    bloodPressure: z
      .string()
      .regex(/^\d+\/\d+$/, 'Expected systolic/diastolic')
      .optional(),
  })
  .meta({ id: 'VitalSigns' });

export const scenarioOptionSchema = z
  .strictObject({
    text: textSchema,
    points: z.int().min(-2).max(2),
    feedback: textSchema,
    caseUpdate: textSchema.optional(),
  })
  .meta({ id: 'ScenarioOption' });

export const scenarioStepSchema = z
  .strictObject({
    prompt: textSchema,
    vitalSigns: vitalSignsSchema.optional(),
    options: z.array(scenarioOptionSchema),
  })
  .meta({ id: 'ScenarioStep' });

export type ClinicalDatum = z.infer<typeof clinicalDatumSchema>;
export type ScenarioStep = z.infer<typeof scenarioStepSchema>;
