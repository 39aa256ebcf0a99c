import { z } from 'zod';

import { formatIssues } from './lib/field-schemas.ts';

type Environment = Record<string, string | undefined>;

/** A button on the magic link's landing page. The app's route is appended to `baseUrl`. */
export interface AppLink {
  label: string;
  baseUrl: string;
}

const APP_LINKS: AppLink[] = [{ label: 'Open Eupnea', baseUrl: 'eupnea://' }];

const BYTES_PER_MEGABYTE = 1_000_000;

const requestCountSchema = z.coerce.number().int().min(1);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  ACCESS_TOKEN_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_SIGNUPS_PER_IP: requestCountSchema.default(120),
  RATE_LIMIT_LOGINS_PER_IP: requestCountSchema.default(400),
  RATE_LIMIT_LOGINS_PER_IP_AND_EMAIL: requestCountSchema.default(10),
  RATE_LIMIT_LOGINS_PER_EMAIL: requestCountSchema.default(100),
  RATE_LIMIT_MAILS_PER_IP: requestCountSchema.default(120),
  RATE_LIMIT_MAILS_PER_EMAIL: requestCountSchema.default(5),
  DAILY_MEGABYTES_PER_USER: z.coerce.number().int().min(1).default(1000),
});

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(environment);
  if (!result.success)
    throw new Error(`Invalid environment: ${formatIssues(result.error).join('; ')}`);
  return result.data;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: Environment) {
  const data = parseEnvironment(serverEnvironmentSchema, environment);

  return {
    databaseUrl: data.DATABASE_URL,
    accessTokenSecret: data.ACCESS_TOKEN_SECRET,
    publicUrl: data.PUBLIC_URL.replace(/\/$/, ''),
    appLinks: APP_LINKS,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    dailyBytesPerUser: data.DAILY_MEGABYTES_PER_USER * BYTES_PER_MEGABYTE,
    rateLimits: {
      signupsPerIp: data.RATE_LIMIT_SIGNUPS_PER_IP,
      loginsPerIp: data.RATE_LIMIT_LOGINS_PER_IP,
      loginsPerIpAndEmail: data.RATE_LIMIT_LOGINS_PER_IP_AND_EMAIL,
      loginsPerEmail: data.RATE_LIMIT_LOGINS_PER_EMAIL,
      mailsPerIp: data.RATE_LIMIT_MAILS_PER_IP,
      mailsPerEmail: data.RATE_LIMIT_MAILS_PER_EMAIL,
    },
  };
}

export type Config = ReturnType<typeof parseConfig>;
