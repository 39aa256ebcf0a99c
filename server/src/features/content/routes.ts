import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { cursorQuerySchema } from '../../lib/field-schemas.ts';
import { meterTransfer } from '../rate-limit/transfer-quota.ts';
import { readContentAccess } from './content-access.ts';
import { getGzippedFullDownload } from './full-download-cache.ts';
import { buildEmptyUpdate, readContentUpdate } from './read-content-update.ts';
import { contentUpdateSchema } from './schemas.ts';

const getContentRoute = defineRoute(
  {
    operationId: 'getContent',
    method: 'get',
    path: '/content',
    summary: 'Download the content that changed after a version; locked items come as previews',
    request: z.object({ query: cursorQuerySchema }),
    response: contentUpdateSchema,
    errorCodes: ['rate_limited'],
  },
  async ({ config, db, auth, query }, res) => {
    const { version, hasFullAccess } = await readContentAccess(db, auth.userId);
    if (query.since === version) {
      res.json(buildEmptyUpdate(version, hasFullAccess));
      return;
    }
    if (query.since > 0 || !res.req.acceptsEncodings('gzip')) {
      const readUpdate = () => readContentUpdate(db, query.since, hasFullAccess);
      res.json(await meterTransfer(config, auth.userId, readUpdate));
      return;
    }
    const gzippedBody = await getGzippedFullDownload(db, version, hasFullAccess);
    res.type('json').set('Content-Encoding', 'gzip').end(gzippedBody);
  },
);

export const contentRoutes = [getContentRoute];
