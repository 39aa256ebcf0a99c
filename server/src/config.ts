import { z } from 'zod';

import { formatIssues } from './lib/field-schemas.ts';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
  ACCESS_TOKEN_SECRET: z.string().min(32),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export function parseConfig(environment: Record<string, string | undefined>) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid environment: ${formatIssues(error).join('; ')}`);

  return {
    databaseUrl: data.DATABASE_URL,
    accessTokenSecret: data.ACCESS_TOKEN_SECRET,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof parseConfig>;
