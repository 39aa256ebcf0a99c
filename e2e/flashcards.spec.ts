import { expect, type Page } from '@playwright/test';

import { signIn, waitForSync } from './support/account-actions';
import { createAccount } from './support/accounts';
import { setAirplaneMode } from './support/device-conditions';
import { test } from './support/fixtures';
import { getButton, getText } from './support/locators';
import { openTab } from './support/navigation';
import { setMorningClock } from './support/study-history';

async function openDeck(page: Page): Promise<void> {
  await openTab(page, 'Study');
  await getButton(page, 'Flashcards').click();
  await getButton(page, 'Blood Gases 3 new cards').click();
}

async function rateCardsOffline(page: Page, ratings: ('Again' | 'Knew it')[]): Promise<void> {
  await setAirplaneMode(page, true);
  await openDeck(page);
  for (const rating of ratings) {
    await getButton(page, 'Show answer').click();
    await getButton(page, rating).click();
  }
  await expect(getButton(page, 'Show answer')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
}

test('reviews made offline on two phones give both the same schedule', async ({
  page,
  secondPage,
}) => {
  const account = await createAccount({ isPaid: true });
  const phones = [page, secondPage];
  await Promise.all(phones.map((phone) => setMorningClock(phone)));
  for (const phone of phones) await signIn(phone, account);

  // The merged logs are [knew, again], [again, knew] and [knew]: due in 0, 1 and 2 days.
  await rateCardsOffline(page, ['Knew it', 'Again', 'Knew it']);
  await rateCardsOffline(secondPage, ['Again', 'Knew it']);
  for (const phone of phones) {
    await setAirplaneMode(phone, false);
    await waitForSync(phone);
  }

  for (const phone of phones) {
    for (const [dayOffset, expectedText] of [
      '1 card due',
      '2 cards due',
      '3 cards due',
    ].entries()) {
      await setMorningClock(phone, dayOffset);
      await phone.goto('/flashcards');
      await expect(phone.getByRole('img', { name: '3 of 3 studied' })).toBeVisible();
      await expect(getText(phone, expectedText)).toBeVisible();
    }
    await getButton(phone, 'Review everything due').click();
    await expect(getButton(phone, 'What is the normal HCO₃⁻?')).toBeVisible();
  }
});

test('a swipe shows the answer', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await openDeck(page);

  await getButton(page, 'What is the normal HCO₃⁻?').hover();
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 8 });
  await page.mouse.up();

  await expect(getButton(page, 'Answer: 22 to 26 mEq/L')).toBeVisible();
});

test('a tap on the answer shows the question again', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await openDeck(page);
  await getButton(page, 'Show answer').click();

  await getButton(page, 'Answer: 22 to 26 mEq/L').click();

  await expect(getButton(page, 'What is the normal HCO₃⁻?')).toBeVisible();
});
