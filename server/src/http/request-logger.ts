import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../lib/logger.ts';

/** Logs no headers or query strings, which carry tokens. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_req, res) => (res.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: ({ method, path }: Request) => ({ method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
  });
}
