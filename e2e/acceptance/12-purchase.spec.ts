import { expect, type Page } from '@playwright/test';

import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { setBillingMode } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { openTab } from '../support/navigation';
import { startModule } from '../support/practice-actions';

async function openPaywall(page: Page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Upgrade').click();
}

async function buyFullAccess(page: Page) {
  await openPaywall(page);
  await getButton(page, 'Unlock full access').click();
  await expect(getText(page, 'Everything is on this phone')).toBeVisible();
  await getButton(page, 'Continue').click();
}

async function expectModulesUnlocked(page: Page) {
  await openTab(page, 'Study');
  await expect(getButton(page, /locked$/)).toHaveCount(0);
  await startModule(page, 'Mechanical Ventilation');
  await expect(getText(page, /^Case ventilation-/)).toBeVisible();
}

test('a purchase unlocks all modules', async ({ page }) => {
  await signIn(page, await createAccount());

  await buyFullAccess(page);

  await expectModulesUnlocked(page);
});

test('Restore purchases unlocks a second phone', async ({ page, secondPage }) => {
  const account = await createAccount();
  await signIn(secondPage, account);
  await signIn(page, account);
  await buyFullAccess(page);

  await openPaywall(secondPage);
  await getButton(secondPage, 'Restore purchases').click();
  await getButton(secondPage, 'Continue').click();

  await expectModulesUnlocked(secondPage);
});

test('a failed purchase can be retried', async ({ page }) => {
  await signIn(page, await createAccount());
  await openPaywall(page);
  await setBillingMode(page, 'fail');
  await getButton(page, 'Unlock full access').click();
  await expect(getText(page, 'The purchase didn’t go through.')).toBeVisible();

  await setBillingMode(page, 'succeed');
  await getButton(page, 'Try again').click();

  await expect(getHeading(page, 'You have full access')).toBeVisible();
});
