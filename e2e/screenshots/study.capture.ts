import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getResponseData } from '@/api/api-error';
import type { FlashcardReview } from '@/api/types';
import { MS_PER_DAY } from '@/lib/dates';
import { buildAnswer } from '@test/factories';

import { captureScreen } from './capture-screen';
import { fillCredentials, signIn } from '../support/account-actions';
import { createAccount, type TestAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { openTab } from '../support/navigation';
import { getApiUrl } from '../support/scratch-server';
import { fetchContent } from '../support/server-data';

const WIDEST_TABLE_CARD_IDS = [
  'shock-states',
  'blood-gas-sampling-errors',
  'neuromuscular-disease',
  'artificial-airways',
  'suctioning-and-airway-clearance',
];

/** Uploads week-old answers to some free questions, and reviews of some flashcards. */
async function uploadHistory({ api }: TestAccount): Promise<void> {
  const content = await fetchContent({ api });
  const reviewedAt = new Date(Date.now() - 7 * MS_PER_DAY).toISOString();
  const answers = content.questions
    .filter(({ isFree, moduleId }) => isFree && moduleId !== 'oxygen-therapy')
    .slice(4)
    .map(({ id }, index) =>
      buildAnswer({
        questionId: id,
        correct: index > 2,
        answeredAt: reviewedAt,
        localDate: reviewedAt.slice(0, 10),
      }),
    );
  const flashcardReviews = content.flashcards
    .filter((_, index) => index % 20 === 0)
    .map(({ id }): FlashcardReview => ({
      id: randomUUID(),
      flashcardId: id,
      lastRating: 'knew',
      reviewedAt,
    }));
  getResponseData(await api.POST('/sync', { body: { answers, flashcardReviews } }));
}

async function openShortcut(page: Page, account: TestAccount, name: string): Promise<void> {
  await signIn(page, account);
  await openTab(page, 'Study');
  await getButton(page, name).click();
}

async function rateCards(page: Page, cardCount: number): Promise<void> {
  for (let index = 0; index < cardCount; index += 1) {
    await getButton(page, 'Show answer').click();
    await getButton(page, 'Knew it').click();
  }
}

test('the Study tab', async ({ page }) => {
  const account = await createAccount();
  await uploadHistory(account);
  const contentUrlPattern = `${getApiUrl()}/content*`;
  await page.route(contentUrlPattern, (route) => route.abort());
  await page.goto('/sign-in');
  await fillCredentials(page, account.email);
  await getButton(page, 'Sign in').click();
  await openTab(page, 'Study');
  await getButton(page, 'Download now').waitFor();
  await captureScreen(page, 'study-empty');

  await page.unroute(contentUrlPattern);
  await page.reload();
  await getButton(page, /^Blood Gases.*%/).waitFor();
  await captureScreen(page, 'study-progress');
});

test('scenarios', async ({ page }) => {
  await openShortcut(page, await createAccount({ isPaid: true }), 'Scenarios');
  await getButton(page, /^COPD by ambulance/).click();
  await captureScreen(page, 'scenario-start');

  for (const [index, letter] of [...'BBAACB'].entries()) {
    await getText(page, `Step ${index + 1} of 6`).waitFor();
    if (index === 1) await captureScreen(page, 'scenario-step');
    if (index === 5) {
      await captureScreen(page, 'scenario-step-penalty');
      await getButton(page, 'Case so far').click();
      await captureScreen(page, 'scenario-history');
    }
    await getButton(page, new RegExp(`^${letter}\\. `)).click();
  }
  await captureScreen(page, 'scenario-summary');
  await getHeading(page, 'Step 2').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'scenario-summary-steps');

  await getButton(page, 'Try again').click();
  await getButton(page, /^A\. /).click();
  await getText(page, 'Step 2 of 6').waitFor();
  await getButton(page, 'Close').click();
  await getText(page, 'You make the call').scrollIntoViewIfNeeded();
  await captureScreen(page, 'scenario-list');
});

test('flashcards', async ({ page }) => {
  const account = await createAccount({ isPaid: true });
  await openShortcut(page, account, 'Flashcards');
  await captureScreen(page, 'flashcard-decks-new');
  await getButton(page, /^Blood Gases/).click();
  await captureScreen(page, 'flashcard-front');
  await getButton(page, 'Show answer').click();
  await captureScreen(page, 'flashcard-back');
  await getButton(page, 'Knew it').click();
  await rateCards(page, 19);
  await captureScreen(page, 'flashcard-batch-finished');

  await page.goto('/flashcards/due');
  await getHeading(page, 'All caught up').waitFor();
  await captureScreen(page, 'flashcard-deck-finished');

  await uploadHistory(account);
  await page.goto('/flashcards');
  await getButton(page, 'Review everything due').waitFor();
  await captureScreen(page, 'flashcard-decks-due');
});

test('the library and tips', async ({ page }) => {
  await openShortcut(page, await createAccount({ isPaid: true }), 'Library');
  await captureScreen(page, 'library');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'library-no-results');
  await page.getByRole('searchbox').fill('peep');
  await captureScreen(page, 'library-search');
  await getButton(page, /^Auto-PEEP/).click();
  await captureScreen(page, 'library-card');
  await getHeading(page, 'Read next').scrollIntoViewIfNeeded();
  await captureScreen(page, 'library-card-end');

  for (const cardId of WIDEST_TABLE_CARD_IDS) {
    await page.goto(`/library/${cardId}`);
    await page
      .getByRole('group')
      .first()
      .evaluate((row) => row.parentElement?.previousElementSibling?.scrollIntoView());
    await captureScreen(page, `library-table-${cardId}`);
  }

  await page.goto('/tips');
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'tips');
  await getButton(page, /^Decide whether to act/).click();
  await captureScreen(page, 'tip');
});
