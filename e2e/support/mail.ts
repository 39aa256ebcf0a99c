import { expect, type Page } from '@playwright/test';

import { getButton, getHeading } from './locators';
import { getInboxUrl } from './scratch-server';

interface Mail {
  text: string;
  html: string;
}

async function listMails(recipient: string): Promise<Mail[]> {
  const query = new URLSearchParams({ 'to.address': recipient });
  return (await fetch(`${getInboxUrl()}/email?${query}`)).json();
}

/** Waits for the first mail that the server sent to `recipient` over SMTP. */
export async function waitForMail(recipient: string): Promise<{ html: string; linkUrl: string }> {
  await expect.poll(() => listMails(recipient)).not.toEqual([]);
  const [mail] = await listMails(recipient);
  const linkUrl = mail?.text.match(/^http\S+/m)?.[0];
  if (!linkUrl) throw new Error(`The mail to ${recipient} has no link.`);
  return { html: mail.html, linkUrl };
}

export async function sendLink(page: Page): Promise<void> {
  await getButton(page, 'Send link').click();
  await expect(getHeading(page, 'Check your email')).toBeVisible();
}

/** Follows the mailed link through the landing page to a cold start of the app. */
export async function openMailedLink(page: Page, recipient: string): Promise<void> {
  await page.goto((await waitForMail(recipient)).linkUrl);
  await page.getByRole('link', { name: 'Open the preview' }).click();
}
