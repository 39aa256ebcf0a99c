import type { Locator } from '@playwright/test';

import { getResponseData } from '@/api/api-error';

import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount, type TestAccount } from '../support/accounts';
import { setAirplaneMode } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { fetchContent } from '../support/server-data';
import { getRelativeDate, pushStudyDays, setMorningClock } from '../support/study-history';

/** Correct answers out of 18 on each day, up to today. Null is a day without answers. */
const MONTH_CORRECT_COUNTS = [
  ...[9, 10, 9, 10, 11, 10, null, 10, null, 11, 12, 11, 12, 11, 12],
  ...[13, 12, null, 12, 13, 12, 14, 13, 14, 13, 14, 15, 14, 14, 15],
];

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView());
}

async function fetchChallengeKeys({ api }: TestAccount): Promise<number[]> {
  const date = getRelativeDate(0);
  const { questionIds } = getResponseData(await api.GET('/daily', { params: { query: { date } } }));
  const { questions } = await fetchContent({ api });
  return questionIds.flatMap((id) =>
    questions.flatMap((item) => (item.id === id && !item.isLocked ? item.correctIndex : [])),
  );
}

test('the first day', async ({ page }) => {
  const account = await createAccount({ profile: { dailyGoal: 5 } });
  const correctIndexes = await fetchChallengeKeys(account);

  /** Misses the second question only. */
  async function answerChallengeQuestion(position: number): Promise<void> {
    const correctIndex = correctIndexes[position - 1] ?? 0;
    await getHeading(page, `${position} of 5`).waitFor();
    await getButton(page, /^[A-F]\. /)
      .nth(position === 2 ? (correctIndex + 1) % 4 : correctIndex)
      .click();
    await getHeading(page, 'Rationale').waitFor();
  }

  await setMorningClock(page);
  await signIn(page, account);
  await captureScreen(page, 'home-new');
  await getButton(page, /^Milestones/).click();
  await captureScreen(page, 'milestones-new');
  await getButton(page, 'Back').click();

  await getButton(page, /^Daily Challenge/).click();
  await answerChallengeQuestion(1);
  await page.goto('/');
  await getText(page, '1 of 5 answered').waitFor();
  await captureScreen(page, 'home-challenge-started');

  await getButton(page, /^Daily Challenge/).click();
  for (const position of [2, 3, 4]) {
    await answerChallengeQuestion(position);
    await getButton(page, 'Next question').click();
  }
  await answerChallengeQuestion(5);
  await getText(page, 'Daily goal met').waitFor();
  await captureScreen(page, 'celebration');
  await getButton(page, 'See results').click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'home-one-day');
});

test('a month of study', async ({ page }) => {
  const account = await createAccount({
    isPaid: true,
    profile: { dailyGoal: 30, examDate: getRelativeDate(42) },
  });
  await pushStudyDays(
    account,
    MONTH_CORRECT_COUNTS.flatMap((correctCount, index) =>
      correctCount === null ? [] : { dayOffset: index - 29, answerCount: 18, correctCount },
    ),
  );
  await setMorningClock(page);
  await signIn(page, account);
  await captureScreen(page, 'home');

  await page.getByRole('img', { name: /^Accuracy by day/ }).click();
  await scrollToTop(getButton(page, /^Milestones/));
  await captureScreen(page, 'home-scrolled');
  await getButton(page, /^Milestones/).click();
  await captureScreen(page, 'milestones');
  await scrollToTop(getHeading(page, 'Still to earn'));
  await captureScreen(page, 'milestones-scrolled');
});

test('the last days', async ({ page }) => {
  await setMorningClock(page);
  await signIn(
    page,
    await createAccount({ isPaid: true, profile: { examDate: getRelativeDate(10) } }),
  );
  await captureScreen(page, 'home-raised-target');

  await setAirplaneMode(page, true);
  await setMorningClock(page, 10);
  await page.reload();
  await getText(page, 'Connect to get today’s questions').waitFor();
  await captureScreen(page, 'home-exam-day-offline');
});
