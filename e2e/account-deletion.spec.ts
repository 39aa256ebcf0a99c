import { expect } from '@playwright/test';

import { createAccount } from './support/accounts';
import { getButton, getText, openTab, signIn } from './support/actions';
import { test } from './support/fixtures';

test('deleting the account ends its other sessions too', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await openTab(page, 'Profile');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete forever').click();

  await expect(getText(page, 'Your account and its data are deleted.')).toBeVisible();
  expect((await account.api.GET('/profile')).response.status).toBe(401);
});
