import { expect, type Page } from '@playwright/test';

import { fillCredentials, waitForSync } from './support/account-actions';
import { createAccount, generateEmail } from './support/accounts';
import { test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { openMailedLink, sendLink } from './support/mail';

/** Requests a sign-in link for a new email address, and returns the address. */
async function requestSignInLink(page: Page): Promise<string> {
  const email = generateEmail();
  await page.goto('/');
  await getButton(page, 'Email me a sign-in link').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await sendLink(page);
  return email;
}

test('a mailed link creates an account', async ({ page }) => {
  const email = await requestSignInLink(page);

  await openMailedLink(page, email);

  await expect(getHeading(page, 'Step 1 of 3')).toBeVisible();
});

test('a used link is refused on a second phone', async ({ page, secondPage }) => {
  const email = await requestSignInLink(page);
  await openMailedLink(page, email);
  await getHeading(page, 'Step 1 of 3').waitFor();

  await openMailedLink(secondPage, email);

  await expect(getHeading(secondPage, 'This link has expired or was used')).toBeVisible();
});

test('a forgotten password is replaced through a mailed link', async ({ page, secondPage }) => {
  const { email } = await createAccount();
  await page.goto('/sign-in');
  await fillCredentials(page, email, '');
  await getButton(page, 'Forgot password?').click();
  await sendLink(page);

  await openMailedLink(page, email);
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await getButton(page, 'Save password').click();
  await waitForSync(page);

  await secondPage.goto('/sign-in');
  await fillCredentials(secondPage, email, 'a new password');
  await getButton(secondPage, 'Sign in').click();
  await expect(secondPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});
