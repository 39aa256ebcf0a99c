import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { setServerReachable } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { openMailedLink, sendLink, waitForMail } from '../support/mail';
import { openTab } from '../support/navigation';

test('magic link', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto(`/email-link?email=${email}`);
  await getButton(page, 'Send link').waitFor();
  await captureScreen(page, 'link-request');
  await sendLink(page);
  await captureScreen(page, 'link-sent');

  const { html, linkUrl } = await waitForMail(email);
  await page.goto(linkUrl);
  await captureScreen(page, 'link-landing-page');
  await page.setContent(html);
  await captureScreen(page, 'link-mail');

  await setServerReachable(page, false);
  await page.goto('/magic-link?code=unknown');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'link-unreachable');
  await setServerReachable(page, true);
  await getButton(page, 'Try again').click();
  await getButton(page, 'Get a new link').waitFor();
  await captureScreen(page, 'link-expired');

  await signIn(page, await createAccount());
  await openMailedLink(page, email);
  await getHeading(page, 'Switch accounts?').waitFor();
  await captureScreen(page, 'link-other-account');
  await getButton(page, 'Switch accounts').click();
  await getButton(page, 'Save password').waitFor();
  await captureScreen(page, 'set-password');
});

test('account settings', async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, 'Profile');
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'change-password');
  await getButton(page, 'Back').click();
  await getButton(page, 'About Eupnea').click();
  await captureScreen(page, 'about');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account');
  await getButton(page, 'Delete forever').click();
  await getText(page, 'Your account and its data are deleted.').waitFor();
  await captureScreen(page, 'account-deleted');
});
