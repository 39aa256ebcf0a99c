import { expect, type Page } from '@playwright/test';

import { MS_PER_MINUTE } from '@/lib/dates';

import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { answerExamQuestions, startQuickExam } from '../support/exam-actions';
import { test } from '../support/fixtures';
import { getText } from '../support/locators';
import { fetchExamSessions } from '../support/server-data';

/** In the preview, `AppState` follows the document's visibility. */
function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('a timed 30-question exam shows 36:00, and expires in the background', async ({ page }) => {
  const startMs = Date.now();
  await page.clock.setFixedTime(startMs);
  const account = await createAccount({ isPaid: true });
  await signIn(page, account);
  await startQuickExam(page);
  await expect(page.getByRole('timer')).toHaveText('36:00');
  await answerExamQuestions(page, [true, true, false, true]);

  await setVisibility(page, 'hidden');
  await page.clock.setFixedTime(startMs + 37 * MS_PER_MINUTE);
  await setVisibility(page, 'visible');

  await expect(getText(page, 'Time ran out. We scored your answers.')).toBeVisible();
  await expect(getText(page, '3 of 30 correct')).toBeVisible();
  await expect
    .poll(() => fetchExamSessions(account))
    .toMatchObject([{ status: 'expired', scorePct: 10 }]);
});
