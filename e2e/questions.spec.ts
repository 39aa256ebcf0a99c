import { expect, type Page } from '@playwright/test';

import { signIn, waitForSync } from './support/account-actions';
import { createAccount } from './support/accounts';
import { setAirplaneMode } from './support/device-conditions';
import { test } from './support/fixtures';
import { getButton, getHeading, getText } from './support/locators';
import { answerQuestions, startModule } from './support/practice-actions';
import { getQuestionRows, openBrowser, saveNote } from './support/question-actions';

const QUESTION_URL = '/questions/oxygen-therapy-1';

async function openQuestionOffline(page: Page): Promise<void> {
  await page.goto(QUESTION_URL);
  await getButton(page, /^(Add|Edit) note$/).waitFor();
  await setAirplaneMode(page, true);
}

async function reconnectAndSync(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await setAirplaneMode(page, false);
  await waitForSync(page);
}

test('the later note and the bookmark’s removal win over a stale phone', async ({
  page,
  secondPage,
}) => {
  const laterText = `Later\0${'🫁'.repeat(1994)}`;
  const account = await createAccount();
  await signIn(page, account);
  await signIn(secondPage, account);
  await openQuestionOffline(page);
  await getButton(page, 'Bookmark question').click();
  await saveNote(page, 'Earlier');
  await openQuestionOffline(secondPage);
  await getButton(secondPage, 'Bookmark question').click();
  await getButton(secondPage, 'Remove bookmark').click();
  await saveNote(secondPage, laterText);

  await reconnectAndSync(secondPage);
  await reconnectAndSync(page);

  for (const phone of [page, secondPage]) {
    await phone.goto(QUESTION_URL);
    await expect(getButton(phone, 'Bookmark question')).toBeVisible();
    await getButton(phone, 'Edit note').click();
    await expect(phone.getByRole('textbox', { name: 'Note' })).toHaveValue(laterText);
  }
});

test('a report made offline reaches the server after reconnecting', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await openQuestionOffline(page);
  await answerQuestions(page, [false]);
  await getButton(page, 'Report this question').click();
  await page.getByRole('radio', { name: 'Answer is wrong' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('B is also indicated');
  await getButton(page, 'Send report').click();
  await expect(getText(page, 'We’ll send it when you’re back online.')).toBeVisible();

  await reconnectAndSync(page);

  expect((await account.api.GET('/sync')).data?.questionReports).toMatchObject([
    { questionId: 'oxygen-therapy-1', reason: 'wrongKey', comment: 'B is also indicated' },
  ]);
});

test('Next question keeps its position, so a second tap cannot reach an option', async ({
  page,
}) => {
  await signIn(page, await createAccount());
  await startModule(page, 'Oxygen Therapy');
  // At this height the options extend to the bottom edge.
  await page.setViewportSize({ width: 390, height: 400 });
  const nextButton = getButton(page, 'Next question');
  await expect(nextButton).toBeInViewport();
  const initialBounds = await nextButton.boundingBox();
  await answerQuestions(page, [true]);
  expect(await nextButton.boundingBox()).toEqual(initialBounds);

  await nextButton.click();
  await expect(getHeading(page, '2 of 10')).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();

  await getButton(page, 'Close').click();
  await expect(getText(page, 'You’ve answered 1 of 10')).toBeVisible();
});

test('the browser scrolls to the last of 300 questions with few rows mounted', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await openBrowser(page);
  await getQuestionRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getText(page, 'Case neonatal-pediatric-9 ')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  expect(await getQuestionRows(page).count()).toBeLessThan(40);
});
