import { z } from 'zod';

import { sessionSchema } from '../auth/schemas.ts';

/** Chooses the mail's wording and the app's next screen. Every link grants the same session. */
export const linkPurposeSchema = z.enum(['signIn', 'setPassword']).meta({ id: 'LinkPurpose' });

export const linkCodeRequestSchema = z.object({ body: z.object({ code: z.string().max(256) }) });

export const magicLinkSessionSchema = sessionSchema
  .extend({
    isPasswordCleared: z.boolean().meta({
      description: 'True if the link removed a password set before the address was confirmed.',
    }),
  })
  .meta({ id: 'MagicLinkSession' });

export type LinkPurpose = z.infer<typeof linkPurposeSchema>;
