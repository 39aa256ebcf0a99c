import { expect } from '@playwright/test';

import { generateEmail } from './support/accounts';
import { answerQuestions, fillCredentials, getButton, getText } from './support/actions';
import { test } from './support/fixtures';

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
