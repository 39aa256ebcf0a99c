import type { Page } from '@playwright/test';

import { getApiUrl } from './scratch-server';
import type { BillingMode } from '../../dev/dev-settings';

export async function setBillingMode(page: Page, billingMode: BillingMode): Promise<void> {
  await page.evaluate(`globalThis.devSettings.billingMode = '${billingMode}'`);
}

export async function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  await page.context().setOffline(isOn);
}

/** While it is unreachable, the phone stays online and the API refuses every connection. */
export async function setServerReachable(page: Page, isReachable: boolean): Promise<void> {
  const urlPattern = `${getApiUrl()}/**`;
  if (isReachable) await page.unroute(urlPattern);
  else await page.route(urlPattern, (route) => route.abort('connectionrefused'));
}
