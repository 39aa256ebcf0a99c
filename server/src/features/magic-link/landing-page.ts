import type { RequestHandler } from 'express';
import { z } from 'zod';

import type { AppLink } from '../../config.ts';
import { renderPage } from './page-template.ts';
import { linkPurposeSchema } from './schemas.ts';

export const LANDING_PAGE_PATH = '/auth/magic';
const APP_ROUTE = 'magic-link';

const linkQuerySchema = z.object({
  purpose: linkPurposeSchema,
  code: z.string().regex(/^[\w-]{43}$/),
});

/** `publicUrl` comes from configuration: a link built from the Host header could be redirected. */
export function buildLandingPageUrl(
  publicUrl: string,
  query: z.infer<typeof linkQuerySchema>,
): string {
  return `${publicUrl}${LANDING_PAGE_PATH}?${new URLSearchParams(query)}`;
}

/** The page only passes the code to the app, because mail scanners load it too. */
export function createLandingPageHandler(appLinks: AppLink[]): RequestHandler {
  return (req, res) => {
    const { data: query } = linkQuerySchema.safeParse(req.query);
    if (!query) {
      res.status(400).send(
        renderPage({
          title: 'This link is incomplete',
          message: 'Tap the button in the email again, or ask for a new link in Eupnea.',
          buttons: [],
        }),
      );
      return;
    }

    const nextStep = query.purpose === 'signIn' ? 'finish signing in' : 'choose your password';
    res.send(
      renderPage({
        title: 'You’re almost there',
        message: `Open the app to ${nextStep}. On a computer? Open the email on your phone instead.`,
        buttons: appLinks.map(({ label, baseUrl }) => ({
          label,
          url: `${baseUrl}${APP_ROUTE}?${new URLSearchParams(query)}`,
        })),
      }),
    );
  };
}
