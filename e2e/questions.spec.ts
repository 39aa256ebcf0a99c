import { expect, type Page } from '@playwright/test';

import { signIn, waitForSync } from './support/account-actions';
import { createAccount } from './support/accounts';
import { setAirplaneMode } from './support/device-conditions';
import { test } from './support/fixtures';
import { getButton, getHeading, getText } from './support/locators';
import { answerQuestions, startModule } from './support/practice-actions';
import { getQuestionRows, openBrowser, openReview, saveNote } from './support/question-actions';
import { fetchRecords } from './support/server-data';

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

test.describe('with a question open offline on two phones', () => {
  test.beforeEach(async ({ page, secondPage }) => {
    const account = await createAccount();
    for (const phone of [page, secondPage]) {
      await signIn(phone, account);
      await openQuestionOffline(phone);
    }
  });

  test('the later note wins, although it is pushed first', async ({ page, secondPage }) => {
    const laterText = `Later\0${'🫁'.repeat(1994)}`;
    await saveNote(page, 'Earlier');
    await saveNote(secondPage, laterText);

    await reconnectAndSync(secondPage);
    await reconnectAndSync(page);

    for (const phone of [page, secondPage]) {
      await phone.goto(QUESTION_URL);
      await getButton(phone, 'Edit note').click();
      await expect(phone.getByRole('textbox', { name: 'Note' })).toHaveValue(laterText);
    }
  });

  test('the later removal of a bookmark wins, although it is pushed first', async ({
    page,
    secondPage,
  }) => {
    for (const phone of [page, secondPage]) {
      await getButton(phone, 'Bookmark question').click();
      await getButton(phone, 'Remove bookmark').waitFor();
    }
    await getButton(secondPage, 'Remove bookmark').click();

    await reconnectAndSync(secondPage);
    await reconnectAndSync(page);

    for (const phone of [page, secondPage]) {
      await openReview(phone);
      await phone.getByRole('radio', { name: 'Bookmarked' }).click();
      await expect(getHeading(phone, 'No bookmarks yet')).toBeVisible();
    }
  });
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

  expect((await fetchRecords(account)).questionReports).toMatchObject([
    { questionId: 'oxygen-therapy-1', reason: 'wrongKey', comment: 'B is also indicated' },
  ]);
});

test.describe('Next question, on a screen where the options extend to the bottom edge', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, await createAccount());
    await startModule(page, 'Oxygen Therapy');
    await page.setViewportSize({ width: 390, height: 400 });
    await expect(getButton(page, 'Next question')).toBeInViewport();
  });

  test('keeps its position when the rationale appears', async ({ page }) => {
    const initialBounds = await getButton(page, 'Next question').boundingBox();

    await answerQuestions(page, [true]);

    expect(await getButton(page, 'Next question').boundingBox()).toEqual(initialBounds);
  });

  test('does not let a second tap reach an option', async ({ page }) => {
    await answerQuestions(page, [true]);

    await getButton(page, 'Next question').click();
    await expect(getHeading(page, '2 of 10')).toBeVisible();
    await page.mouse.down();
    await page.mouse.up();

    await getButton(page, 'Close').click();
    await expect(getText(page, 'You’ve answered 1 of 10')).toBeVisible();
  });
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
