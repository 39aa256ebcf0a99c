import { screen } from '@testing-library/react-native';

import { practiceSessions } from '@/db/schema/device-state';
import { buildQuestions } from '@test/factories';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl } from '@test/user-actions';

import { buildExam, buildExamSeed, EXAM_URL, QUESTIONS } from './exam-fixtures';

const SUBMITTED_SEED = buildExamSeed(
  {
    status: 'submitted',
    scorePct: 25,
    submittedAt: '2027-03-10T09:20:00.000Z',
    flags: ['question-2'],
  },
  [false, true, false],
);
const RESULTS_OPTIONS = { ...SUBMITTED_SEED, url: `${EXAM_URL}/results` };
const REVIEW_OPTIONS = { ...SUBMITTED_SEED, url: `${EXAM_URL}/review` };

describe('results', () => {
  it('shows the score and the time used', async () => {
    await renderApp(RESULTS_OPTIONS);

    expect(screen.getByText('1 of 4 correct')).toBeOnTheScreen();
    expect(screen.getByText('20 min · US combined')).toBeOnTheScreen();
  });

  it('rounds the score down', async () => {
    const questionIds = ['question-1', 'question-2', 'question-3'];

    await renderApp({
      ...RESULTS_OPTIONS,
      ...buildExamSeed({ status: 'submitted', length: 3, questionIds }, [true, true]),
    });

    expect(screen.getByLabelText('Score: 66%')).toBeOnTheScreen();
  });

  it('breaks the score down by module', async () => {
    await renderApp(RESULTS_OPTIONS);

    await pressControl('radio', 'By module');

    expect(screen.getByRole('progressbar', { name: 'Oxygen Therapy' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('practices the wrong and the unanswered questions', async () => {
    const { db } = await renderApp(RESULTS_OPTIONS);

    await pressButton('Practice missed');

    expect(await db.select().from(practiceSessions)).toMatchObject([
      { questionIds: ['question-1', 'question-3', 'question-4'] },
    ]);
  });

  it('shows the score after access lapses', async () => {
    await renderApp({ ...RESULTS_OPTIONS, isPaid: false });

    expect(screen.getByLabelText('Score: 25%')).toBeOnTheScreen();
  });

  it('gives an abandoned exam no score', async () => {
    await renderApp({ ...RESULTS_OPTIONS, ...buildExamSeed({ status: 'abandoned' }) });

    expect(screen.getByText('This exam was abandoned')).toBeOnTheScreen();
  });
});

describe('review', () => {
  it.each([
    ['Missed', 'Question 1, Question 3'],
    ['Unanswered', 'Question 4'],
    ['Flagged', 'Question 2'],
  ])('filters the list to %s', async (filter, expectedQuestions) => {
    await renderApp(REVIEW_OPTIONS);

    await pressControl('radio', filter);

    const captions = screen
      .getAllByText(/^Question \d/)
      .map(({ children }) => String(children).split(' · ')[0]);
    expect(captions.sort().join(', ')).toBe(expectedQuestions);
  });

  it('steps through the questions of the filter', async () => {
    await renderApp(REVIEW_OPTIONS);
    await pressControl('radio', 'Missed');
    await pressButton(/^Question 1/);

    await pressButton('Next');

    expect(screen.getByRole('heading', { name: 'Question 3' })).toBeOnTheScreen();
  });

  it('does not mark the old choice on changed options', async () => {
    const content = { questions: buildQuestions(4, { version: 2, promptVersion: 2 }) };

    await renderApp({ ...SUBMITTED_SEED, url: `${EXAM_URL}/review/0`, content });

    expect(screen.getByText(/^This question changed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Your answer/)).toBeNull();
  });

  it('still marks the choice on a retired question', async () => {
    const content = {
      questions: buildQuestions(4, { version: 2, promptVersion: 1, isRetired: true }),
    };

    await renderApp({ ...SUBMITTED_SEED, url: `${EXAM_URL}/review/0`, content });

    expect(screen.getByLabelText(/Your answer/)).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  it.each(['results', 'review', 'review/0'])('keeps %s closed during the exam', async (path) => {
    await renderApp({ ...buildExamSeed({}, [true]), url: `${EXAM_URL}/${path}` });

    expect(screen.getByText('This exam is still in progress')).toBeOnTheScreen();
  });

  it.each(['review', 'review/0'])('locks %s for a free account', async (path) => {
    await renderApp({ ...SUBMITTED_SEED, url: `${EXAM_URL}/${path}`, isPaid: false });

    expect(screen.getByText('Everything you need for exam day')).toBeOnTheScreen();
  });

  it.each(['results', 'review'])('does not shrink %s to the downloaded questions', async (path) => {
    await renderApp({
      ...SUBMITTED_SEED,
      url: `${EXAM_URL}/${path}`,
      content: { questions: QUESTIONS.slice(1) },
    });

    expect(screen.getByRole('button', { name: 'Download now' })).toBeOnTheScreen();
  });
});

describe('past exams', () => {
  it('plots the scored exams, oldest first', async () => {
    const examSessions = [
      buildExam({
        id: 'third',
        status: 'submitted',
        scorePct: 75,
        startedAt: '2027-03-08T12:00:00',
      }),
      buildExam({ id: 'first', status: 'expired', scorePct: 50, startedAt: '2027-03-01T12:00:00' }),
      buildExam({ id: 'second', status: 'abandoned', startedAt: '2027-03-04T12:00:00' }),
    ];

    await renderApp({ url: '/exams', records: { examSessions } });

    expect(
      screen.getByLabelText('Exam scores. Pass line 65%. Mar 1: 50%. Mar 8: 75%'),
    ).toBeOnTheScreen();
  });

  it('leads from the empty state to the setup', async () => {
    await renderApp({ url: '/exam', isPaid: true });
    await pressButton('Past exams');

    await pressButton('Set up an exam');

    expect(screen.getByRole('button', { name: 'Start 185-question exam' })).toBeOnTheScreen();
  });
});
