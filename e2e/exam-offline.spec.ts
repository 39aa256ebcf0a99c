import { expect, type Page } from '@playwright/test';

import { signIn } from './support/account-actions';
import { createAccount } from './support/accounts';
import { setAirplaneMode } from './support/device-conditions';
import { test } from './support/fixtures';
import { getButton, getHeading, getText } from './support/locators';
import { openTab } from './support/navigation';
import { chooseOption } from './support/practice-actions';
import { fetchExamSessions } from './support/server-data';

/**
 * The choices for each run of five questions, in order: true is the key, false a distractor.
 * Three of the five end on the key and one is skipped, so 37 runs give 111 correct and 37 skipped.
 */
const CHOICE_CYCLE = [[true], [false, true], [true, false], [], [true]];

async function answerRange(page: Page, firstNumber: number, lastNumber: number) {
  for (let number = firstNumber; number <= lastNumber; number += 1) {
    if (number > 1) await getButton(page, 'Next').click();
    await expect(getHeading(page, `${number} of 185`)).toBeVisible();
    for (const isCorrect of CHOICE_CYCLE[(number - 1) % CHOICE_CYCLE.length] ?? [])
      await chooseOption(page, isCorrect);
  }
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
}

test('a 185-question exam taken offline survives a reload and scores its choices', async ({
  page,
}) => {
  test.slow();
  const account = await createAccount({ isPaid: true });
  await signIn(page, account);
  await setAirplaneMode(page, true);
  await openTab(page, 'Exam');
  await getButton(page, 'Start 185-question exam').click();

  await answerRange(page, 1, 170);
  await page.reload();
  await expect(getHeading(page, '170 of 185')).toBeVisible();
  await answerRange(page, 171, 185);
  await getButton(page, 'Finish').click();
  await expect(getText(page, /^37 questions are unanswered/)).toBeVisible();
  await getButton(page, 'Submit and see results').click();

  await expect(getText(page, '111 of 185 correct')).toBeVisible();
  await setAirplaneMode(page, false);
  await expect
    .poll(() => fetchExamSessions(account))
    .toMatchObject([{ status: 'submitted', scorePct: 60 }]);
});
