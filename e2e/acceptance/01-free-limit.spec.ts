import { expect } from '@playwright/test';

import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { answerQuestions, startModule } from '../support/practice-actions';

test('a free account plays 10 oxygen therapy questions, and the 11th opens the paywall', async ({
  page,
}) => {
  await signIn(page, await createAccount());
  await startModule(page, 'Oxygen Therapy', 20);
  await answerQuestions(page, Array(10).fill(true));
  await expect(getHeading(page, '10 of 10')).toBeVisible();

  await getButton(page, 'Unlock next question').click();

  await expect(getHeading(page, 'Everything you need for exam day')).toBeVisible();
});
