import { expect } from '@playwright/test';

import { signIn } from './support/account-actions';
import { createAccount } from './support/accounts';
import { test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { answerQuestions, startModule } from './support/practice-actions';
import { tapTwice } from './support/tap-twice';

test('a double tap on See results does not press Retry missed', async ({ page }) => {
  await signIn(page, await createAccount());
  await startModule(page, 'Oxygen Therapy', 5);
  await answerQuestions(page, [false, true, true, true, true]);

  await tapTwice(getButton(page, 'See results'), 'Retry missed');

  await page.getByRole('radio', { name: 'Missed 1' }).click();
  await expect(getHeading(page, 'Results')).toBeVisible();
});
