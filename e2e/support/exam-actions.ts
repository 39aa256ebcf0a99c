import { expect, type Page } from '@playwright/test';

import { getButton, getHeading } from './locators';
import { openTab } from './navigation';
import { chooseOption } from './practice-actions';

export async function startQuickExam(page: Page): Promise<void> {
  await openTab(page, 'Exam');
  await page.getByRole('radio', { name: 'Quick 30' }).click();
  await getButton(page, 'Start 30-question exam').click();
}

/** From question `firstNumber`, answers one question for each entry of `results` and moves on. */
export async function answerExamQuestions(
  page: Page,
  results: boolean[],
  firstNumber = 1,
): Promise<void> {
  for (const [index, isCorrect] of results.entries()) {
    await chooseOption(page, isCorrect);
    await getButton(page, 'Next').click();
    await expect(getHeading(page, new RegExp(`^${firstNumber + index + 1} of`))).toBeVisible();
  }
}

export async function submitExam(page: Page): Promise<void> {
  await getButton(page, 'All questions').click();
  await getButton(page, 'Submit exam').click();
  await getButton(page, 'Submit and see results').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function leaveExam(page: Page): Promise<void> {
  await getButton(page, 'Close').click();
  await getButton(page, 'Leave for now').click();
}
