import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { cursorQuerySchema } from '../../lib/field-schemas.ts';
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
  },
  async ({ db, auth, query }, res) => {
    const { version, hasFullAccess } = await readContentAccess(db, auth.userId);
    if (query.since === version) {
      res.json(buildEmptyUpdate(version, hasFullAccess));
      return;
    }
    if (query.since > 0 || !res.req.acceptsEncodings('gzip')) {
      res.json(await readContentUpdate(db, query.since, hasFullAccess));
      return;
    }
    const gzippedBody = await getGzippedFullDownload(db, version, hasFullAccess);
    res.type('json').set('Content-Encoding', 'gzip').end(gzippedBody);
  },
);

export const contentRoutes = [getContentRoute];
