import { expect } from '@playwright/test';

import { fillCredentials } from './support/account-actions';
import { generateEmail } from './support/accounts';
import { test } from './support/fixtures';
import { getButton, getText } from './support/locators';
import { answerQuestions } from './support/practice-actions';

test('a new student goes from Welcome to Results', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Create a free account').click();
  await fillCredentials(page, generateEmail());
  await getButton(page, 'Create account').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start studying').click();

  await getButton(page, 'Quick 10').click();
  await answerQuestions(page, [false, false, false, ...Array(7).fill(true)]);
  await getButton(page, 'See results').click();

  await expect(getText(page, '7 of 10 correct')).toBeVisible();
});
