import { expect } from '@playwright/test';

import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { getQuestionRows, openBrowser, openReview, saveNote } from '../support/question-actions';

test('after its note is deleted, a bookmarked question is in Review and not under With note', async ({
  page,
}) => {
  await signIn(page, await createAccount());
  await openBrowser(page);
  await getQuestionRows(page).first().click();
  await getButton(page, 'Bookmark question').click();
  await saveNote(page, 'Check the patient first');

  await getButton(page, 'Edit note').click();
  await getButton(page, 'Delete note').click();
  await expect(getText(page, 'Note deleted')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('checkbox', { name: 'With note' }).click();
  await expect(getHeading(page, 'No notes yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await openReview(page);
  await page.getByRole('radio', { name: 'Bookmarked 1' }).click();
  await expect(getQuestionRows(page)).toHaveText([/^Case patient-assessment-1 /]);
});
