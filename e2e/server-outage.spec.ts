import { expect } from '@playwright/test';

import { signIn, waitForSync } from './support/account-actions';
import { createAccount } from './support/accounts';
import { setServerReachable } from './support/device-conditions';
import { test } from './support/fixtures';
import { getButton, getText } from './support/locators';
import { openTab } from './support/navigation';
import { answerQuestions, startModule } from './support/practice-actions';
import { fetchRecords } from './support/server-data';

test('answers given across a relaunch during an outage all reach the server', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await setServerReachable(page, false);
  await startModule(page, 'Blood Gases', 5);
  await answerQuestions(page, [true, false]);

  await page.goto('/');
  await expect(getText(page, 'Couldn’t sync. Your progress is saved on this phone.')).toBeVisible();
  await getButton(page, /^Continue Blood Gases/).click();
  await getButton(page, 'Next question').click();
  await answerQuestions(page, [true, true, true]);
  await getButton(page, 'See results').click();
  await getButton(page, 'Done').click();

  await setServerReachable(page, true);
  await openTab(page, 'Profile');
  await getButton(page, 'Sync now').click();
  await waitForSync(page);

  expect((await fetchRecords(account)).answers).toHaveLength(5);
});
