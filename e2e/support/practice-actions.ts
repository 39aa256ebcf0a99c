import { expect, type Page } from '@playwright/test';

import { CORRECT_OPTION_TEXT, INCORRECT_OPTION_TEXT } from './fixture-bank';
import { getButton, getHeading, getText } from './locators';
import { openTab } from './navigation';

export async function startModule(
  page: Page,
  moduleName: string,
  questionCount = 10,
): Promise<void> {
  await openTab(page, 'Study');
  await getButton(page, new RegExp(`^${moduleName}`)).click();
  await page.getByRole('radio', { name: String(questionCount), exact: true }).click();
  await getButton(page, /^Start \d+/).click();
}

export async function chooseOption(page: Page, isCorrect: boolean): Promise<void> {
  await getText(page, isCorrect ? CORRECT_OPTION_TEXT : INCORRECT_OPTION_TEXT)
    .first()
    .click();
}

/** Answers one practice question for each entry of `results`, and stays on the last rationale. */
export async function answerQuestions(page: Page, results: boolean[]): Promise<void> {
  for (const [index, isCorrect] of results.entries()) {
    if (index > 0) await getButton(page, 'Next question').click();
    await expect(getHeading(page, 'Rationale')).toBeHidden();
    await chooseOption(page, isCorrect);
    await expect(getHeading(page, 'Rationale')).toBeVisible();
  }
}

/** Opens a session with the button `buttonName`, answers once and leaves it unfinished. */
export async function answerOneQuestion(page: Page, buttonName: string | RegExp): Promise<void> {
  await getButton(page, buttonName).click();
  await answerQuestions(page, [true]);
  await getButton(page, 'Close').click();
  await getButton(page, 'Continue later').click();
}
