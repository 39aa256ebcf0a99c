import { getResponseData } from '@/api/api-error';
import type { ContentUpdate } from '@/api/types';
import { buildNote } from '@test/factories';

import { captureScreen } from './capture-screen';
import { blockDatabaseQueries, failDatabaseQueries } from './database-faults';
import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { setBillingMode, setServerReachable } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getButton, getHeading, getText } from '../support/locators';
import { openTab } from '../support/navigation';
import { startModule } from '../support/practice-actions';
import { openBrowser } from '../support/question-actions';
import { fetchContent } from '../support/server-data';
import { setMorningClock } from '../support/study-history';

const CONTENT_URL_PATTERN = /\/content\?/;

test('slow and failed reads', async ({ page }) => {
  await signIn(page, await createAccount());
  await blockDatabaseQueries(page);
  await openBrowser(page);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'loading');

  await failDatabaseQueries(page, 'scenarios');
  await page.goto('/scenarios');
  await getHeading(page, 'This didn’t load').waitFor();
  await captureScreen(page, 'query-error');

  await failDatabaseQueries(page, 'profiles');
  await page.goto('/');
  await getHeading(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});

test('a paid plan that is unverified after a week offline', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await setServerReachable(page, false);
  await setMorningClock(page, 9);
  await page.goto('/formulas');
  await getHeading(page, 'Connect to confirm your plan').waitFor();
  await captureScreen(page, 'reconnect');
});

test('a store without plans', async ({ page }) => {
  await signIn(page, await createAccount());
  await setBillingMode(page, 'unavailable');
  await openTab(page, 'Profile');
  await getButton(page, 'Upgrade').click();
  await getText(page, 'Purchases are unavailable').waitFor();
  await captureScreen(page, 'paywall-unavailable');
});

test('a failed download after a purchase', async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, 'Profile');
  await getButton(page, 'Upgrade').click();
  await page.route(CONTENT_URL_PATTERN, (route) => route.abort());
  await getButton(page, 'Unlock full access').click();
  await getText(page, 'The download didn’t finish').waitFor();
  await captureScreen(page, 'paywall-download-failed');
});

test('leaving a practice session', async ({ page }) => {
  await signIn(page, await createAccount());
  await startModule(page, 'Oxygen Therapy');
  await getButton(page, /^A\. /).click();
  await getHeading(page, 'Rationale').waitFor();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'practice-leave');
});

test('notes on a locked and a retired question', async ({ page }) => {
  const account = await createAccount();
  const { questions } = await fetchContent(account);
  const [lockedId, retiredId] = questions.filter(({ isLocked }) => isLocked).map(({ id }) => id);
  const notes = [lockedId, retiredId].map((questionId) =>
    buildNote({ questionId, text: 'Check the plateau pressure before changing the tidal volume.' }),
  );
  getResponseData(await account.api.POST('/sync', { body: { notes } }));
  // The captures share one bank, so only this phone's download has the retired question.
  await page.route(CONTENT_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const content: ContentUpdate = await response.json();
    for (const question of content.questions) question.isRetired ||= question.id === retiredId;
    await route.fulfill({ response, json: content });
  });
  await signIn(page, account);

  await page.goto(`/questions/${lockedId}`);
  await getHeading(page, 'This question needs full access').waitFor();
  await captureScreen(page, 'single-question-locked');
  await page.goto(`/questions/${retiredId}`);
  await getHeading(page, 'This question was retired').waitFor();
  await captureScreen(page, 'single-question-retired');
});
