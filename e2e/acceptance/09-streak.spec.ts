import { expect, type Page } from '@playwright/test';

import { signIn } from '../support/account-actions';
import { createAccount, type TestAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { answerOneQuestion } from '../support/practice-actions';
import { fetchRecords } from '../support/server-data';
import { pushStudyDays, setMorningClock } from '../support/study-history';

async function signInWithHistory(page: Page, dayOffsets: number[]): Promise<TestAccount> {
  const account = await createAccount();
  await pushStudyDays(
    account,
    dayOffsets.map((dayOffset) => ({ dayOffset })),
  );
  await setMorningClock(page);
  await signIn(page, account);
  return account;
}

async function fetchStreaks(account: TestAccount) {
  return (await fetchRecords(account)).streaks;
}

test('an answer today takes yesterday’s streak of 3 to 4, on both phones', async ({
  page,
  secondPage,
}) => {
  const account = await signInWithHistory(page, [-3, -2, -1]);
  await expect(getButton(page, 'Streak: 3 days')).toBeVisible();

  await answerOneQuestion(page, /^Daily Challenge/);

  await expect(getButton(page, 'Streak: 4 days')).toBeVisible();
  await expect.poll(() => fetchStreaks(account)).toMatchObject([{ current: 4, longest: 4 }]);
  await setMorningClock(secondPage);
  await signIn(secondPage, account);
  await expect(getButton(secondPage, 'Streak: 4 days')).toBeVisible();
});

test('an answer after a missed day restarts the streak at 1', async ({ page }) => {
  const account = await signInWithHistory(page, [-4, -3, -2]);
  await expect(getButton(page, 'Streak: 0 days')).toBeVisible();

  await answerOneQuestion(page, 'Quick 10');

  await expect(getButton(page, 'Streak: 1 day')).toBeVisible();
  await expect.poll(() => fetchStreaks(account)).toMatchObject([{ current: 1, longest: 3 }]);
});
