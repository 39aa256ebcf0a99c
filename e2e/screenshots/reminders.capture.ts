import type { Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openTab } from '../support/navigation';

async function captureReminders(page: Page, name: string): Promise<void> {
  await getHeading(page, 'Reminders').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name);
}

async function relaunchWithPermission(page: Page, permission: string): Promise<void> {
  await page.evaluate(`localStorage.setItem('eupnea.notificationPermission', '${permission}')`);
  await page.reload();
}

test('reminders', async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, 'Profile');
  await captureReminders(page, 'reminders-off');

  await page.getByRole('switch', { name: 'Study reminder' }).click();
  await getButton(page, /^Reminder time/).click();
  await page.getByLabel('Time of day').fill('07:30');
  await captureScreen(page, 'reminder-time');
  await getButton(page, 'Save').click();
  await page.getByRole('switch', { name: 'Streak alert' }).click();
  await captureReminders(page, 'reminders-on');

  await relaunchWithPermission(page, 'requestable');
  await captureReminders(page, 'reminders-not-allowed');
  await relaunchWithPermission(page, 'denied');
  await captureReminders(page, 'reminders-denied');
});
