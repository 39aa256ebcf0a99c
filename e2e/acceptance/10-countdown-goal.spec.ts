import { expect } from '@playwright/test';

import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getText } from '../support/locators';
import { getRelativeDate, setMorningClock } from '../support/study-history';

test('300 unanswered questions and 10 days raise a goal of 20 to 30', async ({ page }) => {
  const account = await createAccount({
    isPaid: true,
    profile: { dailyGoal: 20, examDate: getRelativeDate(10) },
  });
  await setMorningClock(page);

  await signIn(page, account);

  await expect(getText(page, '10 days to go')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Today’s goal: 0 of 30 questions' })).toBeVisible();
  await expect(getText(page, 'Goal raised from 20 to cover 300 new questions')).toBeVisible();
});
