import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { installPreview } from './browser';
import { getApiUrl } from './scratch-server';

/** Installs the app in `context`, and returns the list that collects its uncaught errors. */
async function setUpDevice(context: BrowserContext): Promise<Error[]> {
  const uncaughtErrors: Error[] = [];
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
  await installPreview(context, getApiUrl());
  return uncaughtErrors;
}

/** `page` is one phone, and `secondPage` another with storage of its own. */
export const test = base.extend<{ secondPage: Page }>({
  async context({ context }, provide) {
    const uncaughtErrors = await setUpDevice(context);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },

  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    const uncaughtErrors = await setUpDevice(context);
    await provide(await context.newPage());
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});
