import { getResponseData } from '@/api/api-error';
import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/connection';

import { applyContentUpdate } from '../db/apply-content-update';
import { readContentCursor } from '../db/content-queries';

async function fetchContentUpdate(api: ApiClient, since: number) {
  return getResponseData(await api.GET('/content', { params: { query: { since } } }));
}

export async function downloadContent(
  db: Database,
  api: ApiClient,
  reportProgress?: (progress: number) => void,
): Promise<void> {
  const cursor = await readContentCursor(db);
  const update = await fetchContentUpdate(api, cursor.version);

  // Items that arrived as previews have not changed, so only a full download brings their bodies.
  const hasGainedAccess = cursor.version > 0 && update.hasFullAccess && !cursor.hasFullAccess;
  await applyContentUpdate(
    db,
    hasGainedAccess ? await fetchContentUpdate(api, 0) : update,
    reportProgress,
  );
}
