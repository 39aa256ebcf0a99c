import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { getButton, openTab, signIn } from '../support/actions';
import { test } from '../support/fixtures';

test('a free user who taps Exam meets the paywall', async ({ page }) => {
  await signIn(page, await createAccount());

  await openTab(page, 'Exam');

  await expect(getButton(page, 'Unlock full access')).toBeVisible();
});
