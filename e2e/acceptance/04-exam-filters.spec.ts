import { expect } from '@playwright/test';

import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { startQuickExam } from '../support/exam-actions';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { openTab } from '../support/navigation';

test('Quick with the NICU filter offers the 12 questions that match', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await openTab(page, 'Exam');
  await page.getByRole('checkbox', { name: 'NICU' }).click();

  await startQuickExam(page);

  await expect(getHeading(page, 'Only 12 questions match')).toBeVisible();
  await getButton(page, 'Start with 12').click();
  await expect(getHeading(page, '1 of 12')).toBeVisible();
  await expect(getText(page, /^Case neonatal-pediatric-/)).toBeVisible();
});
