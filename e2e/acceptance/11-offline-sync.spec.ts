import { expect } from '@playwright/test';

import { signIn, waitForSync } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { setAirplaneMode } from '../support/device-conditions';
import { test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';
import { openTab } from '../support/navigation';
import { answerQuestions, startModule } from '../support/practice-actions';

test('5 answers given in airplane mode reach a second phone', async ({ page, secondPage }) => {
  const account = await createAccount();
  await signIn(page, account);
  await setAirplaneMode(page, true);
  await startModule(page, 'Oxygen Therapy', 5);
  await answerQuestions(page, [true, true, true, true, false]);
  await getButton(page, 'See results').click();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'You’re offline. 5 answers will sync later.')).toBeVisible();

  await setAirplaneMode(page, false);
  await waitForSync(page);
  await signIn(secondPage, account);
  await openTab(secondPage, 'Study');

  await expect(getButton(secondPage, 'Oxygen Therapy 5 of 10 free answered 80%')).toBeVisible();
});
