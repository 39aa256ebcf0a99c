import { expect } from '@playwright/test';

import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openTab } from '../support/navigation';

test('a free user who taps Exam sees the paywall', async ({ page }) => {
  await signIn(page, await createAccount());

  await openTab(page, 'Exam');

  await expect(getButton(page, 'Unlock full access')).toBeVisible();
});
