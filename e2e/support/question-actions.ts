import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';
import { openTab } from './navigation';

/** The rows of the Question Browser or Review. */
export function getQuestionRows(page: Page): Locator {
  return getButton(page, / · (Foundation|Exam-level|Beyond exam), /);
}

export async function openBrowser(page: Page): Promise<void> {
  await openTab(page, 'Study');
  await getButton(page, 'Browse questions').click();
}

export async function openReview(page: Page): Promise<void> {
  await openTab(page, 'Study');
  await getButton(page, 'Review').click();
}

export async function fillNote(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
}

export async function saveNote(page: Page, text: string): Promise<void> {
  await getButton(page, /^(Add|Edit) note$/).click();
  await fillNote(page, text);
  await getButton(page, 'Save note').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
