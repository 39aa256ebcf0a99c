import { expect, type Locator, type Page } from '@playwright/test';

import { PASSWORD } from './accounts';
import { CORRECT_OPTION_TEXT, INCORRECT_OPTION_TEXT } from './fixture-bank';
import { getApiUrl } from './scratch-server';
import type { BillingMode } from '../../dev/dev-settings';

/** A string must equal the whole name. A row's name includes its subtitle, so give it a pattern. */
export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Ignores the screens and tabs that are mounted behind the current one. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillCredentials(
  page: Page,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

/** Signs in through the screens, and returns on Home once the first sync has finished. */
export async function signIn(page: Page, { email }: { email: string }): Promise<void> {
  await page.goto('/sign-in');
  await fillCredentials(page, email);
  await getButton(page, 'Sign in').click();
  await openTab(page, 'Study');
  await expect(getButton(page, /^Oxygen Therapy/)).toBeVisible();
  await waitForSync(page);
  await openTab(page, 'Home');
}

/** Opens Profile and waits until the phone has nothing left to push. */
export async function waitForSync(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await expect(getText(page, 'Up to date')).toBeVisible();
}

export async function startModule(
  page: Page,
  moduleName: string,
  questionCount = 10,
): Promise<void> {
  await openTab(page, 'Study');
  await getButton(page, new RegExp(`^${moduleName}`)).click();
  await page.getByRole('radio', { name: String(questionCount), exact: true }).click();
  await getButton(page, /^Start \d+/).click();
}

export async function chooseOption(page: Page, isCorrect: boolean): Promise<void> {
  await getText(page, isCorrect ? CORRECT_OPTION_TEXT : INCORRECT_OPTION_TEXT)
    .first()
    .click();
}

/** Answers one practice question for each entry of `results`, and stays on the last rationale. */
export async function answerQuestions(page: Page, results: boolean[]): Promise<void> {
  for (const [index, isCorrect] of results.entries()) {
    if (index > 0) await getButton(page, 'Next question').click();
    await expect(getHeading(page, 'Rationale')).toBeHidden();
    await chooseOption(page, isCorrect);
    await expect(getHeading(page, 'Rationale')).toBeVisible();
  }
}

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
