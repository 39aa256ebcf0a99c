import { expect } from '@playwright/test';

import { signIn } from './support/account-actions';
import { createAccount } from './support/accounts';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { openTab } from './support/navigation';
import { tapTwice } from './support/tap-twice';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a double tap on Delete account does not confirm the deletion', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await openTab(page, 'Profile');

  await tapTwice(getButton(page, 'Delete account'), 'Delete forever');

  await getButton(page, 'Keep my account').click();
  expect((await account.api.GET('/profile')).response.status).toBe(200);
});
