import { z } from 'zod';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(8).max(128);

export const refreshTokenRequestSchema = z.object({
  body: z.object({ refreshToken: z.string().max(256) }),
});

export const sessionSchema = z
  .object({ userId: z.uuid(), accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Session' });
