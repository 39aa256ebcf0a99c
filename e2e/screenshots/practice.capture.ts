import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { setAirplaneMode, setBillingMode } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { openTab } from '../support/navigation';

test('a free module', async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, 'Study');
  await getButton(page, /^Blood Gases/).click();
  await captureScreen(page, 'module-setup');
  await getButton(page, 'Start 10 questions').click();

  for (let position = 1; position <= 10; position += 1) {
    await getHeading(page, `${position} of 10`).waitFor();
    if (position === 3) await getButton(page, 'Flag question').click();
    if (position === 3) await captureScreen(page, 'question');
    if ((await page.getByRole('img').count()) > 0) await captureScreen(page, 'question-figure');
    await getButton(page, /^A\. /).click();
    if (position === 3) await captureScreen(page, 'rationale');
    if (position < 10) await getButton(page, 'Next question').click();
  }

  await captureScreen(page, 'free-limit');
  await getButton(page, 'See results').click();
  await captureScreen(page, 'results');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'study-free');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'study-offline');
});

test('a mixed set', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await openTab(page, 'Study');
  await getButton(page, 'Mixed set').click();
  await page.getByRole('checkbox', { name: 'Blood Gases' }).click();
  await page.getByRole('checkbox', { name: 'Oxygen Therapy' }).click();
  await captureScreen(page, 'mixed-modules');
  await page.getByRole('radio', { name: 'By exam section' }).click();
  await captureScreen(page, 'mixed-section');
});

test('profile and paywall', async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-free');
  for (const [name, row] of Object.entries({
    track: /^Exam track/,
    date: /^Exam date/,
    goal: /^Daily goal/,
    'sign-out': /^Sign out/,
  })) {
    await getButton(page, row).click();
    await captureScreen(page, `profile-${name}`);
    await getButton(page, 'Close').click();
  }

  await getButton(page, 'Upgrade').click();
  await captureScreen(page, 'paywall');
  await setBillingMode(page, 'fail');
  await getButton(page, 'Unlock full access').click();
  await captureScreen(page, 'paywall-failed');
  await setBillingMode(page, 'succeed');
  await getButton(page, 'Try again').click();
  await getText(page, 'Everything is on this phone').waitFor();
  await captureScreen(page, 'paywall-unlocked');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'profile-paid');
  await openTab(page, 'Study');
  await captureScreen(page, 'study-paid');
});
