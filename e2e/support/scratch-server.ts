import { once } from 'node:events';

import { spawnServer } from '../../dev/spawn-server';

/** Starts the real server on a scratch database that holds the content in `contentDirectory`. */
export async function startScratchServer(contentDirectory: string) {
  const { apiUrl, child } = await spawnServer({
    args: ['dev/serve-scratch-database.ts', contentDirectory],
    environment: { PORT: '0', LOG_LEVEL: 'error' },
  });
  // Playwright's workers inherit the environment of the global setup.
  process.env.TEST_API_URL = apiUrl;

  return async function stopServer() {
    child.kill();
    await once(child, 'exit');
  };
}

export function getApiUrl(): string {
  if (!process.env.TEST_API_URL)
    throw new Error('TEST_API_URL is not set: call startScratchServer.');
  return process.env.TEST_API_URL;
}
