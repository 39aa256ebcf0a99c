import { expect, type Page } from '@playwright/test';

import { PASSWORD } from './accounts';
import { getButton, getText } from './locators';
import { openTab } from './navigation';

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
