import { execFileSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
/** Nothing listens here: `installPreview` answers each request from disk. */
const PREVIEW_ORIGIN = 'http://localhost:8099';

export const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_ORIGIN,
  viewport: { width: 390, height: 844 },
  timezoneId: 'America/Chicago',
  // A page served from disk has no address, so Chromium treats the API on localhost as local network.
  permissions: ['local-network-access'],
};

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Exports the dev entry as a static site, unless SKIP_PREVIEW_BUILD is set. */
export function buildPreview(): void {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}

/** Serves the app from disk, so that it launches offline as an installed app does. */
export async function installPreview(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.addInitScript(`globalThis.devSettings = ${JSON.stringify({ apiUrl })}`);
  await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const filePath = path.join(
      PREVIEW_DIRECTORY,
      decodeURIComponent(new URL(route.request().url()).pathname),
    );
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    return route.fulfill({ path: isFile ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html') });
  });
}
