import { captureScreen } from './capture-screen';
import { fillCredentials, signIn } from '../support/account-actions';
import { createAccount, generateEmail } from '../support/accounts';
import { setServerReachable } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'welcome');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in');
  await fillCredentials(page, generateEmail());
  await setServerReachable(page, false);
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-unreachable');
});

test('unknown link', async ({ page }) => {
  await signIn(page, await createAccount());
  await page.goto('/unknown');
  await getButton(page, 'Go to Home').waitFor();
  await captureScreen(page, 'not-found');
});

test('sign-up and onboarding', async ({ page }) => {
  await page.goto('/sign-up');
  await fillCredentials(page, 'student@', 'short');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'sign-up-invalid');

  await page.route('**/profile', (route) => route.abort());
  await fillCredentials(page, generateEmail());
  await getButton(page, 'Create account').click();
  await getHeading(page, 'Connect to finish setting up').waitFor();
  await captureScreen(page, 'first-sync-failed');
  await page.unroute('**/profile');
  await page.goto('/');

  await getHeading(page, 'Step 1 of 3').waitFor();
  await captureScreen(page, 'onboarding-track');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'I have a date' }).click();
  await captureScreen(page, 'onboarding-date');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-goal');
});
