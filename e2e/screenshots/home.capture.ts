import type { Locator, Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { createAccount } from '../support/accounts';
import { getButton, getHeading, getText, setAirplaneMode, signIn } from '../support/actions';
import { test } from '../support/fixtures';
import { getRelativeDate, pushStudyDays, setMorningClock } from '../support/study-history';

/** Correct answers out of 18 on each day, up to today. Null is a day without answers. */
const MONTH_CORRECT_COUNTS = [
  ...[9, 10, 9, 10, 11, 10, null, 10, null, 11, 12, 11, 12, 11, 12],
  ...[13, 12, null, 12, 13, 12, 14, 13, 14, 13, 14, 15, 14, 14, 15],
];

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView());
}

async function answerChallengeQuestion(page: Page, position: number): Promise<void> {
  await getHeading(page, `${position} of 5`).waitFor();
  await getButton(page, /^A\. /).click();
  await getHeading(page, 'Rationale').waitFor();
}

test('the first day', async ({ page }) => {
  await setMorningClock(page);
  await signIn(page, await createAccount({ profile: { dailyGoal: 5 } }));
  await captureScreen(page, 'home-new');
  await getButton(page, /^Milestones/).click();
  await captureScreen(page, 'milestones-new');
  await getButton(page, 'Back').click();

  await getButton(page, /^Daily Challenge/).click();
  await answerChallengeQuestion(page, 1);
  await page.goto('/');
  await getText(page, '1 of 5 answered').waitFor();
  await captureScreen(page, 'home-challenge-started');

  await getButton(page, /^Daily Challenge/).click();
  for (const position of [2, 3, 4]) {
    await answerChallengeQuestion(page, position);
    await getButton(page, 'Next question').click();
  }
  await answerChallengeQuestion(page, 5);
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
