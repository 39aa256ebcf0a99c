import { expect } from '@playwright/test';

import { signIn } from './support/account-actions';
import { createAccount } from './support/accounts';
import { test } from './support/fixtures';
import { getButton, getText } from './support/locators';
import { openTab } from './support/navigation';

test('deleting the account ends its other sessions too', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await openTab(page, 'Profile');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete forever').click();

  await expect(getText(page, 'Your account and its data are deleted.')).toBeVisible();
  expect((await account.api.GET('/profile')).response.status).toBe(401);
});
