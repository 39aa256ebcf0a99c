import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Database } from '../../db/connection.ts';
import { readContentUpdate } from './read-content-update.ts';

const compressText = promisify(gzip);

interface CacheEntry {
  version: number;
  gzippedBody: Buffer;
}

const cachesByAccessLevel = {
  free: new WeakMap<Database, CacheEntry>(),
  full: new WeakMap<Database, CacheEntry>(),
};

/** Returns the gzipped JSON of a full download, built once for each version and access level. */
export async function getGzippedFullDownload(
  db: Database,
  version: number,
  hasFullAccess: boolean,
): Promise<Buffer> {
  const cache = cachesByAccessLevel[hasFullAccess ? 'full' : 'free'];
  const entry = cache.get(db);
  if (entry?.version === version) return entry.gzippedBody;

  const update = await readContentUpdate(db, 0, hasFullAccess);
  const gzippedBody = await compressText(JSON.stringify(update));
  cache.set(db, { version: update.version, gzippedBody });
  return gzippedBody;
}
