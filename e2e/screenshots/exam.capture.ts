import type { Page } from '@playwright/test';

import { getResponseData } from '@/api/api-error';
import type { ExamSession } from '@/api/types';
import { getLocalDate, MS_PER_DAY, MS_PER_MINUTE } from '@/lib/dates';
import { buildAnswer, buildExamSession } from '@test/factories';

import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount, type TestAccount } from '../support/accounts';
import { startQuickExam } from '../support/exam-actions';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openTab } from '../support/navigation';
import { fetchContent } from '../support/server-data';

const EXAM_LENGTH = 185;

interface ExamSeed {
  status: ExamSession['status'];
  ageMs: number;
  answeredCount: number;
  /** Of every 20 knowledge questions. Clinical judgment gets 4 fewer. */
  correctCount: number;
}

/** Uploads a full-length exam with its answers, as another phone would. */
async function uploadExam(
  { api }: TestAccount,
  { status, ageMs, answeredCount, correctCount }: ExamSeed,
) {
  const content = await fetchContent({ api });
  // An exam in progress hides the rationales of its questions, so it shares none with the others.
  const questionOffset = status === 'inProgress' ? 1 : 0;
  const questions = content.questions
    .filter((question) => question.isLocked === false)
    .filter((_, index) => index % 6 === questionOffset)
    .slice(0, EXAM_LENGTH);
  const getTimestamp = (minutes: number) =>
    new Date(Date.now() - ageMs + minutes * MS_PER_MINUTE).toISOString();

  const exam = buildExamSession({
    status,
    timed: true,
    length: questions.length,
    questionIds: questions.map(({ id }) => id),
    flags: questions.filter((_, index) => index % 11 === 2).map(({ id }) => id),
    currentIndex: answeredCount - 1,
    startedAt: getTimestamp(0),
    endsAt: getTimestamp(222),
    submittedAt: status === 'inProgress' ? null : getTimestamp(status === 'expired' ? 222 : 187.5),
  });
  const answers = questions.slice(0, answeredCount).map((question, index) => {
    const correct = (index * 7) % 20 < correctCount - (question.blueprint === 'DCJ' ? 4 : 0);
    return buildAnswer({
      questionId: question.id,
      questionVersion: question.version,
      chosenIndex: correct ? question.correctIndex : (question.correctIndex + 1) % 4,
      correct,
      sessionId: exam.id,
      source: 'exam',
      answeredAt: getTimestamp(index),
      localDate: getLocalDate(Date.now() - ageMs),
    });
  });
  getResponseData(await api.POST('/sync', { body: { examSessions: [exam], answers } }));
}

async function closeSheet(page: Page) {
  await getButton(page.getByRole('dialog'), 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('the locked simulator', async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, 'Exam');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'exam-locked');
  await getButton(page, 'Past exams').click();
  await captureScreen(page, 'exam-history-empty');
});

test('setting up and taking an exam', async ({ page }) => {
  await signIn(page, await createAccount({ isPaid: true }));
  await openTab(page, 'Exam');
  await captureScreen(page, 'exam-setup');
  await getButton(page, /^US combined/).click();
  await captureScreen(page, 'exam-track');
  await page.getByRole('radio', { name: /^Canadian/ }).click();
  await page.getByRole('checkbox', { name: 'NICU' }).click();
  await getButton(page, 'Start 185-question exam').click();
  await captureScreen(page, 'exam-short-pool');
  await closeSheet(page);

  await startQuickExam(page);
  await page.getByRole('radio', { name: /^A\. / }).click({ delay: 800 });
  await page.getByRole('radio', { name: /^C\. / }).click();
  await getButton(page, 'Flag question').click();
  await captureScreen(page, 'exam-player');
  await getButton(page, 'Calculator').click();
  for (const key of ['4', '8', '0', 'Divide', '2', '4', 'Equals'])
    await getButton(page, key).click();
  await captureScreen(page, 'exam-calculator');
  await closeSheet(page);
  await getButton(page, 'Next').click();
  await getButton(page, 'All questions').click();
  await captureScreen(page, 'exam-grid');
  await getButton(page, 'Submit exam').click();
  await captureScreen(page, 'exam-submit');
  await closeSheet(page);
  await getButton(page, 'Close').click();
  await captureScreen(page, 'exam-leave');
  const playerUrl = page.url();
  await getButton(page, 'Leave for now').click();
  await startQuickExam(page);
  await captureScreen(page, 'exam-in-progress');
  await page.goto(`${playerUrl}/results`);
  await getButton(page, 'Resume exam').waitFor();
  await captureScreen(page, 'exam-results-unfinished');
});

test('full-length exams and their results', async ({ page }) => {
  const account = await createAccount({ isPaid: true });
  const seeds: ExamSeed[] = [
    { status: 'expired', ageMs: 30 * MS_PER_DAY, answeredCount: 160, correctCount: 13 },
    { status: 'abandoned', ageMs: 20 * MS_PER_DAY, answeredCount: 12, correctCount: 13 },
    { status: 'submitted', ageMs: 14 * MS_PER_DAY, answeredCount: 185, correctCount: 14 },
    { status: 'submitted', ageMs: 2 * MS_PER_DAY, answeredCount: 185, correctCount: 15 },
    { status: 'inProgress', ageMs: 217 * MS_PER_MINUTE, answeredCount: 170, correctCount: 16 },
  ];
  for (const seed of seeds) await uploadExam(account, seed);
  await signIn(page, account);
  await openTab(page, 'Exam');
  await getButton(page, /^Resume your exam/).click();
  await captureScreen(page, 'exam-player-warning');
  await getButton(page, 'All questions').click();
  await captureScreen(page, 'exam-grid-full');

  await page.goto('/exams');
  await getHeading(page, 'Score trend').waitFor();
  await captureScreen(page, 'exam-history');
  for (const [name, row] of Object.entries({ expired: /Time ran out/, abandoned: /Abandoned/ })) {
    await getButton(page, row).click();
    await captureScreen(page, `exam-results-${name}`);
    await getButton(page, 'Close').click();
  }
  await getButton(page, /%$/).first().click();
  await captureScreen(page, 'exam-results');
  await page.getByRole('radio', { name: 'By module' }).click();
  await captureScreen(page, 'exam-results-modules');
  await getButton(page, 'Review answers').click();
  await page.getByRole('radio', { name: /^Unanswered/ }).click();
  await captureScreen(page, 'exam-review-empty');
  await page.getByRole('radio', { name: /^All/ }).click();
  await captureScreen(page, 'exam-review');
  await getButton(page, /^Question 3 /).click();
  await captureScreen(page, 'exam-review-item');
});

test('an exam whose questions are not downloaded', async ({ page }) => {
  const account = await createAccount({ isPaid: true });
  getResponseData(
    await account.api.POST('/sync', { body: { examSessions: [buildExamSession()] } }),
  );
  await signIn(page, account);
  await openTab(page, 'Exam');
  await getButton(page, /^Resume your exam/).click();
  await captureScreen(page, 'exam-not-downloaded');
});
