import { fireEvent, screen } from '@testing-library/react-native';

import { answers } from '@/db/schema/records';
import {
  buildAnswer,
  buildExamSession,
  buildNote,
  buildQuestion,
  buildQuestionPreview,
  CORRECT_OPTION,
  INCORRECT_OPTION,
} from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl } from '@test/user-actions';

const QUESTION_URL = '/questions/question-1';
const content = {
  questions: [
    buildQuestion(),
    buildQuestion({
      id: 'table',
      setting: 'ICU',
      clinicalData: [{ label: 'PaO₂', value: '55' }],
      options: ['Heliox', 'CPAP', 'Suction', 'Observe'],
    }),
    buildQuestionPreview({ id: 'locked', moduleId: 'ventilation' }),
  ],
};

describe('browser', () => {
  it.each([
    ['pao2', 'Data: PaO₂ 55'],
    ['helio', 'Option: Heliox'],
  ])('shows the match of %j outside the stem', async (query, expectedText) => {
    await renderApp({ url: '/questions', content });

    await fillField('Search questions', query);

    expect(screen.getByText('1 question')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('includes a match outside the stem in the row’s accessibility label', async () => {
    await renderApp({ url: '/questions', content });

    await fillField('Search questions', 'helio');

    expect(screen.getByLabelText(/, Option: Heliox$/)).toBeOnTheScreen();
  });

  it('removes a filter from the sheet with its chip', async () => {
    await renderApp({ url: '/questions', content });
    await pressButton('Filters');
    await pressControl('checkbox', 'ICU');
    await pressButton('Show 1 question');

    await pressControl('checkbox', 'ICU');

    expect(screen.getByText('3 questions')).toBeOnTheScreen();
  });

  it('shows each note under the With note filter', async () => {
    await renderApp({ url: '/questions', content, records: { notes: [buildNote()] } });

    await pressControl('checkbox', 'With note');

    expect(screen.getByText('Note: A note')).toBeOnTheScreen();
  });

  it('resets a search that has no results', async () => {
    await renderApp({ url: '/questions', content });
    await fillField('Search questions', 'zebra');

    await pressButton('Show all questions');

    expect(screen.getByText('3 questions')).toBeOnTheScreen();
  });

  it('opens the paywall from a locked question', async () => {
    await renderApp({ url: '/questions', content });

    await pressButton(/^Mechanical Ventilation · Exam-level, locked/);

    expect(screen.getByText('Everything you need for exam day')).toBeOnTheScreen();
  });

  it('offers a download when the bank is empty', async () => {
    await renderApp({ url: '/questions', content: { questions: [] } });

    expect(screen.getByText('No questions on this phone yet')).toBeOnTheScreen();
  });
});

describe('single question', () => {
  const records = { answers: [buildAnswer({ correct: false })] };

  it('records only the first of two quick taps', async () => {
    const { db } = await renderApp({ url: QUESTION_URL });

    fireEvent.press(screen.getByLabelText(INCORRECT_OPTION));
    fireEvent.press(screen.getByLabelText(CORRECT_OPTION));
    await advanceTime();

    expect(await db.select().from(answers)).toMatchObject([{ chosenIndex: 2, source: 'practice' }]);
  });

  it('shows the last result without the key', async () => {
    await renderApp({ url: QUESTION_URL, records });

    expect(screen.getByText('Missed on Mar 1')).toBeOnTheScreen();
    expect(screen.queryByText('Rationale')).toBeNull();
  });

  it('reveals the last answer on request', async () => {
    await renderApp({ url: QUESTION_URL, records });

    await pressButton('Show answer');

    expect(screen.getByLabelText(/^A\. 1 L\/min\. Your answer, incorrect/)).toBeOnTheScreen();
  });

  it('does not mark the last answer on a question that has changed', async () => {
    await renderApp({
      url: QUESTION_URL,
      records,
      content: { questions: [buildQuestion({ version: 2 })] },
    });

    await pressButton('Show answer');

    expect(screen.getByText(/^This question changed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Your answer/)).toBeNull();
  });

  it('offers no route to the key of a question in an exam in progress', async () => {
    await renderApp({
      url: QUESTION_URL,
      records: { ...records, examSessions: [buildExamSession()] },
    });

    expect(screen.getByText('This one is in your exam')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Show answer|L\/min/ })).toBeNull();
  });

  it('opens a question of a finished exam', async () => {
    await renderApp({
      url: QUESTION_URL,
      records: { examSessions: [buildExamSession({ status: 'submitted' })] },
    });

    expect(screen.getByRole('button', { name: CORRECT_OPTION })).toBeEnabled();
  });

  it('offers a download when a paid account has only the preview', async () => {
    await renderApp({ url: '/questions/locked', content, isPaid: true });

    expect(screen.getByText('No questions on this phone yet')).toBeOnTheScreen();
  });

  it('reports an unknown id', async () => {
    await renderApp({ url: '/questions/unknown' });

    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});
