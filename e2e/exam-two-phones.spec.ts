import { expect } from '@playwright/test';

import { signIn, waitForSync } from './support/account-actions';
import { createAccount } from './support/accounts';
import { setAirplaneMode } from './support/device-conditions';
import { answerExamQuestions, leaveExam, startQuickExam, submitExam } from './support/exam-actions';
import { test } from './support/fixtures';
import { getButton, getHeading, getText } from './support/locators';
import { openTab } from './support/navigation';
import { fetchExamSessions } from './support/server-data';

test('an exam finished on a second phone takes in the first phone’s late answers', async ({
  page,
  secondPage,
}) => {
  const account = await createAccount({ isPaid: true });
  await signIn(page, account);
  await startQuickExam(page);
  await answerExamQuestions(page, [true]);
  await expect.poll(() => fetchExamSessions(account)).toMatchObject([{ currentIndex: 1 }]);
  await setAirplaneMode(page, true);

  await signIn(secondPage, account);
  await openTab(secondPage, 'Exam');
  await getButton(secondPage, /^Resume your exam/).click();
  await answerExamQuestions(secondPage, [true], 2);
  await submitExam(secondPage);
  await expect(getText(secondPage, '2 of 30 correct')).toBeVisible();
  await expect.poll(() => fetchExamSessions(account)).toMatchObject([{ status: 'submitted' }]);

  await answerExamQuestions(page, [true, true], 2);
  await setAirplaneMode(page, false);

  await expect(getText(page, '3 of 30 correct')).toBeVisible();
  await expect
    .poll(() => fetchExamSessions(account))
    .toMatchObject([{ status: 'submitted', scorePct: 10 }]);
  await secondPage.reload();
  await expect(getText(secondPage, '3 of 30 correct')).toBeVisible();
});

test('of two exams started offline, the one with more answers survives', async ({
  page,
  secondPage,
}) => {
  const account = await createAccount({ isPaid: true });
  for (const phone of [page, secondPage]) {
    await signIn(phone, account);
    await setAirplaneMode(phone, true);
    await startQuickExam(phone);
  }
  await answerExamQuestions(page, [false, false]);
  await answerExamQuestions(secondPage, [true]);
  await leaveExam(page);

  await setAirplaneMode(page, false);
  await waitForSync(page);
  await setAirplaneMode(secondPage, false);

  await expect(getHeading(secondPage, 'This exam was abandoned')).toBeVisible();
  await getButton(secondPage, 'Close').click();
  await expect(getButton(secondPage, /^Resume your exam 2 of 30 answered/)).toBeVisible();
  await expect
    .poll(async () => (await fetchExamSessions(account)).map(({ status }) => status).sort())
    .toEqual(['abandoned', 'inProgress']);
});
