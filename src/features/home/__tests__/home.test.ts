import { screen } from '@testing-library/react-native';

import { practiceSessions } from '@/db/schema/device-state';
import { buildAnswerBatch, buildDailyAnswers } from '@test/answer-history';
import { buildAnswer, buildQuestion, buildQuestions } from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { setTimeZone } from '@test/time-zone';
import { pressButton } from '@test/user-actions';

it('invites a first answer on day one', async () => {
  await renderApp();

  expect(screen.getByText('Today’s goal is 20 questions')).toBeOnTheScreen();
  expect(screen.getByText('Answer your first question to see trends.')).toBeOnTheScreen();
});

it('draws a single day of answers against the pass line', async () => {
  await renderApp({ records: { answers: buildAnswerBatch(4, 3, { localDate: '2027-03-10' }) } });

  expect(screen.getByLabelText('Accuracy by day. Pass line 65%. Today: 75%')).toBeOnTheScreen();
});

describe('the countdown', () => {
  it.each([
    ['2027-04-21', '42 days to go'],
    ['2027-03-11', '1 day to go'],
    ['2027-03-10', 'Exam day'],
  ])('to %s reads “%s”', async (examDate, expectedText) => {
    await renderApp({ profile: { examDate } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is hidden after the exam date', async () => {
    await renderApp({ profile: { examDate: '2027-03-09' } });

    expect(screen.getByRole('button', { name: 'Quick 10' })).toBeOnTheScreen();
    expect(screen.queryByText(/Exam on|Exam day|to go$/)).toBeNull();
  });

  it.each([
    ['Pacific/Honolulu', '2027-03-10T23:30-10:00'],
    ['Pacific/Kiritimati', '2027-03-10T00:30+14:00'],
  ])('counts from the local date in %s', async (timeZone, now) => {
    setTimeZone(timeZone);

    await renderApp({ now, profile: { examDate: '2027-03-20' } });

    expect(screen.getByText('Exam on Mar 20')).toBeOnTheScreen();
    expect(screen.getByText('10 days to go')).toBeOnTheScreen();
  });
});

it('says why the target was raised', async () => {
  await renderApp({
    profile: { dailyGoal: 5, examDate: '2027-03-12' },
    content: { questions: buildQuestions(14) },
  });

  expect(screen.getByLabelText('Today’s goal: 0 of 7 questions')).toBeOnTheScreen();
  expect(
    screen.getByText('Goal raised from 5 to cover 14 new questions before your exam.'),
  ).toBeOnTheScreen();
});

describe('at midnight', () => {
  beforeEach(() =>
    renderApp({
      now: '2027-03-10T23:59:30',
      records: { answers: buildDailyAnswers('2027-03-08', 3) },
    }),
  );

  it('restarts the daily goal', async () => {
    expect(screen.getByText('19 more to reach today’s goal')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByLabelText('Today’s goal: 0 of 20 questions')).toBeOnTheScreen();
  });

  it('keeps yesterday’s streak', async () => {
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Streak: 3 days' })).toBeOnTheScreen();
  });
});

it('opens Milestones from the streak', async () => {
  await renderApp();

  await pressButton('Streak: 0 days');

  expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
});

it('counts what there is to review', async () => {
  await renderApp({ records: { answers: [buildAnswer({ correct: false })] } });

  expect(screen.getByText('1 missed')).toBeOnTheScreen();
});

describe('a weak module', () => {
  const records = { answers: buildAnswerBatch(10, 4) };

  it('starts a session of its questions in one tap', async () => {
    const questions = [buildQuestion(), buildQuestion({ id: 'other', moduleId: 'ventilation' })];
    const { db } = await renderApp({ records, content: { questions } });

    await pressButton('Practice Oxygen Therapy, 40% accuracy');

    expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
    expect(await db.select().from(practiceSessions)).toMatchObject([
      { questionIds: ['question-1'] },
    ]);
  });

  it('opens the paywall once it is locked', async () => {
    await renderApp({ records, content: { questions: [buildQuestion({ isFree: false })] } });

    await pressButton('Practice Oxygen Therapy, 40% accuracy, locked');

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });
});
