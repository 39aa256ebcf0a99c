import { expect } from '@playwright/test';

import { fillCredentials } from './support/account-actions';
import { generateEmail } from './support/accounts';
import { test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { tapTwice } from './support/tap-twice';

test('a double tap on Continue does not skip the exam date', async ({ page }) => {
  await page.goto('/sign-up');
  await fillCredentials(page, generateEmail());
  await getButton(page, 'Create account').click();

  await tapTwice(getButton(page, 'Continue'), 'Step 2 of 3');

  await page.getByRole('radio', { name: /^I have a date/ }).click();
  await expect(getHeading(page, 'Step 2 of 3')).toBeVisible();
});
