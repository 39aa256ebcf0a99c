import { z } from 'zod';

import { defineRoute } from '../../http/route.ts';
import { cursorQuerySchema } from '../../lib/field-schemas.ts';
import { readEntitlement } from '../entitlement/entitlements.ts';
import { getGzippedFullDownload } from './full-download-cache.ts';
import { buildEmptyUpdate, readContentUpdate, readContentVersion } from './read-content-update.ts';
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
    const [{ active: hasFullAccess }, version] = await Promise.all([
      readEntitlement(db, auth.userId),
      readContentVersion(db),
    ]);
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
