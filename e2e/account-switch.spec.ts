import { expect, type Page } from '@playwright/test';

import { fillCredentials, signIn, waitForSync } from './support/account-actions';
import { createAccount } from './support/accounts';
import { setServerReachable } from './support/device-conditions';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { openTab } from './support/navigation';
import { answerQuestions, startModule } from './support/practice-actions';
import { fetchRecords } from './support/server-data';

async function signOutWithUnsyncedAnswer(page: Page) {
  await setServerReachable(page, false);
  await startModule(page, 'Oxygen Therapy');
  await answerQuestions(page, [true]);
  await page.goto('/profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Create a free account')).toBeVisible();
  await setServerReachable(page, true);
}

/** Signs in without a relaunch, so that anything left in memory would show. */
async function signInFromWelcome(page: Page, email: string) {
  await getButton(page, 'Sign in').click();
  await fillCredentials(page, email);
  await getButton(page, 'Sign in').click();
  await waitForSync(page);
}

test('the next account sees neither the answers nor the plan of the previous one', async ({
  page,
}) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await signOutWithUnsyncedAnswer(page);

  await signInFromWelcome(page, (await createAccount()).email);
  await openTab(page, 'Study');

  await expect(getButton(page, 'Oxygen Therapy 10 free questions')).toBeVisible();
});

test('an unsynced answer uploads when its owner returns', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await signOutWithUnsyncedAnswer(page);

  await signInFromWelcome(page, account.email);

  expect((await fetchRecords(account)).answers).toHaveLength(1);
});
