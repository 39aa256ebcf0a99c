import { expect } from '@playwright/test';

import { signIn, waitForSync } from './support/account-actions';
import { createAccount } from './support/accounts';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { answerOneQuestion } from './support/practice-actions';
import { setMorningClock } from './support/study-history';

test('a second phone offers to resume the Daily Challenge', async ({ page, secondPage }) => {
  const account = await createAccount();
  for (const phone of [page, secondPage]) await setMorningClock(phone);
  await signIn(page, account);
  await answerOneQuestion(page, /^Daily Challenge/);
  await waitForSync(page);

  await signIn(secondPage, account);

  await expect(getButton(secondPage, 'Daily Challenge 1 of 5 answered Resume')).toBeVisible();
});
