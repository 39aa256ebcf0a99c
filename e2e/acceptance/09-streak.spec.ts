import { expect, type Page } from '@playwright/test';

import { getResponseData } from '@/api/api-error';

import { signIn } from '../support/account-actions';
import { createAccount, type TestAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { answerQuestions } from '../support/practice-actions';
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

async function answerOneQuestion(page: Page, buttonName: string | RegExp): Promise<void> {
  await getButton(page, buttonName).click();
  await answerQuestions(page, [true]);
  await getButton(page, 'Close').click();
  await getButton(page, 'Continue later').click();
}

async function fetchStreaks({ api }: TestAccount) {
  return getResponseData(await api.GET('/sync', { params: { query: { since: 0 } } })).streaks;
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
  await expect(getButton(secondPage, 'Daily Challenge 1 of 5 answered Resume')).toBeVisible();
});

test('an answer after a missed day restarts the streak at 1', async ({ page }) => {
  const account = await signInWithHistory(page, [-4, -3, -2]);
  await expect(getButton(page, 'Streak: 0 days')).toBeVisible();

  await answerOneQuestion(page, 'Quick 10');

  await expect(getButton(page, 'Streak: 1 day')).toBeVisible();
  await expect.poll(() => fetchStreaks(account)).toMatchObject([{ current: 1, longest: 3 }]);
});
