import { expect } from '@playwright/test';

import { signIn } from './support/account-actions';
import { createAccount } from './support/accounts';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

test('the note field keeps its text and focus after the first character', async ({ page }) => {
  await signIn(page, await createAccount());
  await page.goto('/questions/oxygen-therapy-1');
  await getButton(page, 'Add note').click();
  const noteField = page.getByRole('textbox', { name: 'Note' });

  await noteField.press('P');
  await expect(getButton(page, 'Save note')).toBeEnabled();
  await page.keyboard.type('EEP');

  await expect(noteField).toHaveValue('PEEP');
});
