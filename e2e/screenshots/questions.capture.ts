import { buildExamSession } from '@test/factories';

import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { setAirplaneMode } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { fillNote, getQuestionRows, openBrowser, openReview } from '../support/question-actions';
import { fetchContent } from '../support/server-data';

const NOTE_TEXT =
  'Look at the patient before the numbers. Treat hypoxemia first, then find the cause.';

test('the question browser', async ({ page }) => {
  await signIn(page, await createAccount());
  await openBrowser(page);
  await captureScreen(page, 'browser');
  for (const [name, query] of Object.entries({
    search: 'paco2',
    locked: 'tracheostomy',
    empty: 'zebra',
  })) {
    await page.getByRole('searchbox').fill(query);
    await captureScreen(page, `browser-${name}`);
  }
  await getButton(page, 'Show all questions').click();
  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Exam-level' }).click();
  await page.getByRole('checkbox', { name: 'Blood Gases' }).click();
  await captureScreen(page, 'browser-filters');
  await getButton(page, /^Show \d+ questions/).click();
  await captureScreen(page, 'browser-filtered');
});

test('notes, reports and Review', async ({ page }) => {
  await signIn(page, await createAccount());
  await openReview(page);
  await setAirplaneMode(page, true);
  await captureScreen(page, 'review-empty-offline');
  await setAirplaneMode(page, false);
  await page.getByRole('radio', { name: 'Bookmarked' }).click();
  await captureScreen(page, 'review-no-bookmarks');
  await getButton(page, 'Browse questions').click();
  for (let index = 0; index < 5; index += 1) {
    await getQuestionRows(page).nth(index).click();
    await getButton(page, /^A\. /).click();
    if (index % 2 === 0) await getButton(page, 'Bookmark question').click();
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Missed' }).click();
  await getQuestionRows(page).first().waitFor();
  await captureScreen(page, 'review-missed');

  await getQuestionRows(page).first().click();
  await getButton(page, 'Add note').click();
  await fillNote(page, NOTE_TEXT.repeat(25));
  await captureScreen(page, 'note-too-long');
  await fillNote(page, NOTE_TEXT);
  await getButton(page, 'Close').click();
  await captureScreen(page, 'note-discard');
  await getButton(page, 'Keep writing').click();
  await getButton(page, 'Save note').click();
  await captureScreen(page, 'single-question');
  await getButton(page, 'Show answer').click();
  await getButton(page, 'Report this question').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rationale-links');
  await getButton(page, 'Report this question').click();
  await page.getByRole('radio', { name: 'Unclear' }).click();
  await captureScreen(page, 'report');

  await page.goto('/questions');
  await page.getByRole('checkbox', { name: 'With note' }).click();
  await captureScreen(page, 'browser-notes');
  await getQuestionRows(page).first().click();
  await getButton(page, 'Edit note').click();
  await captureScreen(page, 'note');
  await getButton(page, 'Delete note').click();
  await captureScreen(page, 'note-deleted');
});

test('a question of an exam in progress', async ({ page }) => {
  const account = await createAccount({ isPaid: true });
  const content = await fetchContent(account);
  const questionIds = content.questions.slice(0, 1).map(({ id }) => id);
  await account.api.POST('/sync', { body: { examSessions: [buildExamSession({ questionIds })] } });
  await signIn(page, account);
  await page.goto(`/questions/${questionIds?.[0]}`);
  await getHeading(page, 'This one is in your exam').waitFor();
  await captureScreen(page, 'single-question-in-exam');
});
