import { once } from 'node:events';

import { PHONE_CONTEXT_OPTIONS } from './browser';
import { spawnServer } from '../../dev/spawn-server';

const INBOX_LINE_PATTERN = /^Mail inbox: (\S+)/;
const DATABASE_LINE_PATTERN = /^Database: (\S+)/;

/** Starts the real server on a scratch database that holds the content in `contentDirectory`. */
export async function spawnScratchServer(contentDirectory: string) {
  let inboxUrl = '';
  let databaseUrl = '';
  const { apiUrl, child } = await spawnServer({
    args: ['dev/serve-scratch-database.ts', contentDirectory],
    environment: {
      PORT: '0',
      LOG_LEVEL: 'error',
      // Magic links lead to this server and to the preview that the tests install.
      REACT_NATIVE_PACKAGER_HOSTNAME: 'localhost',
      EXPO_PORT: new URL(PHONE_CONTEXT_OPTIONS.baseURL).port,
    },
    onOutputLine(line) {
      inboxUrl = INBOX_LINE_PATTERN.exec(line)?.[1] ?? inboxUrl;
      databaseUrl = DATABASE_LINE_PATTERN.exec(line)?.[1] ?? databaseUrl;
    },
  });

  async function stopServer() {
    child.kill();
    await once(child, 'exit');
  }

  return { apiUrl, inboxUrl, databaseUrl, stopServer };
}

/** Starts the server that all tests share, and returns the function that stops it. */
export async function startScratchServer(contentDirectory: string) {
  const { apiUrl, inboxUrl, stopServer } = await spawnScratchServer(contentDirectory);
  // Playwright's workers inherit the environment of the global setup.
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_INBOX_URL = inboxUrl;
  return stopServer;
}

export function getApiUrl(): string {
  if (!process.env.TEST_API_URL)
    throw new Error('TEST_API_URL is not set: call startScratchServer.');
  return process.env.TEST_API_URL;
}

export function getInboxUrl(): string {
  if (!process.env.TEST_INBOX_URL)
    throw new Error('TEST_INBOX_URL is not set: call startScratchServer.');
  return process.env.TEST_INBOX_URL;
}
