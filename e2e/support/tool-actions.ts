import type { Page } from '@playwright/test';

import { signIn } from './account-actions';
import { createAccount } from './accounts';
import { getButton } from './locators';
import { openTab } from './navigation';

/** Signs in to a new paid account, and opens `toolTitle` from the Tools tab. */
export async function openPaidTool(page: Page, toolTitle: string): Promise<void> {
  await signIn(page, await createAccount({ isPaid: true }));
  await openTab(page, 'Tools');
  await getButton(page, new RegExp(`^${toolTitle}`)).click();
}

export async function fillNumberFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel))
    await page.getByRole('textbox', { name }).fill(text);
}
