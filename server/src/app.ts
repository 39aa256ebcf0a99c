import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.ts';
import { createLandingPageHandler, LANDING_PAGE_PATH } from './features/magic-link/landing-page.ts';
import { ApiError } from './http/api-error.ts';
import { handleError } from './http/error-handler.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { routes } from './routes.ts';

const MAX_BODY_SIZE = '4mb';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.disable('etag');
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.use(createRequestLogger(dependencies.logger));
  // Helmet's other headers apply to pages, and would be most of a small JSON response.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions(), helmet.xPoweredBy());
  app.use(compression());
  app.use((_req, res, next) => {
    // Responses depend on a token or a link code, and a device's HTTP cache outlives an account.
    res.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_BODY_SIZE }));

  app.get(LANDING_PAGE_PATH, helmet(), createLandingPageHandler(dependencies.config.appLinks));
  for (const { operation, handleRequest } of routes) {
    app[operation.method](operation.path, (req, res) => handleRequest(dependencies, req, res));
  }

  app.use((req) => {
    throw new ApiError('not_found', `No route matches ${req.method} ${req.path}.`);
  });
  app.use(handleError);
  return app;
}
