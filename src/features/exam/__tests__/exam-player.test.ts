import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect } from 'react';

import type { ExamSession } from '@/api/types';
import { milestones } from '@/db/schema/records';
import {
  buildQuestionPreview,
  buildQuestions,
  CORRECT_OPTION,
  INCORRECT_OPTION,
} from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton, pressControl } from '@test/user-actions';

import { buildExamSeed, ENDS_AT, EXAM_URL, QUESTIONS } from './exam-fixtures';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function renderPlayer(exam?: Partial<ExamSession>, results?: boolean[]) {
  return renderApp({ ...buildExamSeed(exam, results), url: EXAM_URL });
}

async function setClock(timestamp: string) {
  jest.setSystemTime(new Date(timestamp));
  await advanceTime(250);
}

describe('answering', () => {
  it('reveals neither the key nor the rationale', async () => {
    await renderPlayer();

    await pressControl('radio', INCORRECT_OPTION);

    expect(screen.queryByLabelText(/correct/i)).toBeNull();
    expect(screen.queryByText(/Each liter adds|About 36%/)).toBeNull();
  });

  it('changes an answer', async () => {
    await renderPlayer();
    await pressControl('radio', INCORRECT_OPTION);

    await pressControl('radio', CORRECT_OPTION);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(CORRECT_OPTION);
  });

  it('crosses out an option on a long press', async () => {
    await renderPlayer();

    await userEvent.longPress(screen.getByLabelText(INCORRECT_OPTION));
    await advanceTime();

    expect(screen.getByLabelText('C. 4 L/min. Crossed out')).not.toBeChecked();
  });

  it('restores a crossed-out option through its accessibility action', async () => {
    await renderPlayer({
      crossedOutOptions: { 'question-1': { questionVersion: 1, optionIndexes: [2] } },
    });

    fireEvent(screen.getByLabelText('C. 4 L/min. Crossed out'), 'accessibilityAction', {
      nativeEvent: { actionName: 'toggleCrossOut' },
    });
    await advanceTime();

    expect(screen.queryByLabelText(/Crossed out/)).toBeNull();
  });

  it('resumes at the same question, with its choice and flag, after a restart', async () => {
    const { relaunchApp } = await renderPlayer();
    await pressButton('Next');
    await pressControl('radio', INCORRECT_OPTION);
    await pressButton('Flag question');

    await relaunchApp(EXAM_URL);

    expect(screen.getByRole('heading', { name: '2 of 4' })).toBeOnTheScreen();
    expect(screen.getByLabelText(INCORRECT_OPTION)).toBeChecked();
    expect(screen.getByRole('button', { name: 'Remove flag' })).toBeOnTheScreen();
  });

  it('does not mark the old choice on a question that has changed', async () => {
    const content = { questions: buildQuestions(4, { version: 2 }) };

    await renderApp({ ...buildExamSeed({}, [true]), url: EXAM_URL, content });

    expect(screen.getByText(/^This question changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

describe('timer', () => {
  it('follows the clock, not a count of ticks', async () => {
    await renderPlayer();

    await setClock('2027-03-10T09:19:12.000Z');

    expect(screen.getByRole('timer')).toHaveTextContent('16:48');
  });

  it('re-renders nothing but the timer on a tick', async () => {
    await renderPlayer();
    const listElements = () => screen.root.findAll(({ type }) => typeof type === 'string');
    // A render gives each element that it returns a new props object.
    const propsBeforeTick = new Set(listElements().map(({ props }) => props));

    await setClock('2027-03-10T09:00:01.000Z');

    const timerElements = screen.getByRole('timer').findAll(() => true);
    const renderedElements = listElements().filter(({ props }) => !propsBeforeTick.has(props));
    expect(renderedElements).toContain(screen.getByText('35:59'));
    expect(renderedElements.filter((element) => !timerElements.includes(element)).length).toBe(0);
  });

  it('warns at five minutes', async () => {
    await renderPlayer();

    await setClock('2027-03-10T09:31:00.000Z');

    expect(screen.getByText('Less than 5 minutes left.')).toBeOnTheScreen();
  });

  it('shows the results when time runs out', async () => {
    await renderPlayer({}, [true]);

    await setClock(ENDS_AT);

    expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Score: 25%')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  it.each([
    ['Unanswered', ['Question 3, unanswered', 'Question 4, unanswered']],
    ['Flagged', ['Question 2, answered, flagged']],
  ])('filters the grid to %s', async (filter, expectedLabels) => {
    await renderPlayer({ flags: ['question-2'] }, [true, false]);
    await pressButton('All questions');

    await pressControl('radio', filter);

    const cells = screen.getAllByLabelText(/^Question \d/);
    expect(cells.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
  });

  it('opens a question from the grid', async () => {
    await renderPlayer();
    await pressButton('All questions');

    await pressButton('Question 3, unanswered');

    expect(screen.getByRole('heading', { name: '3 of 4' })).toBeOnTheScreen();
  });

  it('shows the pace in the grid', async () => {
    await renderPlayer();
    await pressButton('All questions');

    await setClock('2027-03-10T09:34:00.000Z');

    expect(screen.getByText('2 min behind pace')).toBeOnTheScreen();
  });

  it('keeps a calculation while the calculator is closed', async () => {
    await renderPlayer();
    for (const name of ['Calculator', '6', 'Multiply']) await pressButton(name);
    fireEvent(screen.getByRole('heading', { name: 'Calculator' }), 'accessibilityEscape');

    for (const name of ['Calculator', '7', 'Equals']) await pressButton(name);

    expect(screen.getByText('42')).toBeOnTheScreen();
  });

  it('counts the unanswered and flagged questions before submitting', async () => {
    await renderPlayer({ currentIndex: 3, flags: ['question-2'] }, [true, false]);

    await pressButton('Finish');

    expect(screen.getByText(/^2 questions are unanswered and 1 is flagged\./)).toBeOnTheScreen();
  });
});

it('earns the first-exam milestone on submitting', async () => {
  const { db } = await renderPlayer({ currentIndex: 3 }, [true]);
  await pressButton('Finish');

  await pressButton('Submit and see results');
  await advanceTime(2000);

  expect(await db.select().from(milestones)).toMatchObject([{ code: 'first-exam' }]);
});

describe('leaving', () => {
  async function openFromExamTab() {
    await renderApp({ ...buildExamSeed({ currentIndex: 3 }), url: '/exam' });
    await pressButton(/^Resume your exam/);
  }

  async function navigateBack() {
    act(() => router.back());
    await advanceTime();
  }

  it('stays in the exam when a back gesture is not confirmed', async () => {
    await openFromExamTab();
    await navigateBack();

    await pressButton('Keep going');

    expect(screen.getByRole('heading', { name: '4 of 4' })).toBeOnTheScreen();
  });

  it('keeps the screen awake until the student leaves', async () => {
    let wakeLockCount = 0;
    jest.mocked(useKeepAwake).mockImplementation(function useCountedWakeLock() {
      useEffect(() => {
        wakeLockCount += 1;
        return () => {
          wakeLockCount -= 1;
        };
      }, []);
    });
    await openFromExamTab();
    expect(wakeLockCount).toBe(1);

    await pressButton('Close');
    await pressButton('Leave for now');

    expect(wakeLockCount).toBe(0);
  });

  it('does not return to a submitted exam on Back', async () => {
    await openFromExamTab();
    await pressButton('Finish');
    await pressButton('Submit and see results');

    await navigateBack();

    expect(screen.getByRole('button', { name: 'Start 185-question exam' })).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  const content = {
    questions: [...QUESTIONS.slice(0, 3), buildQuestionPreview({ id: 'question-4' })],
  };

  it('says that questions are missing instead of shrinking the exam', async () => {
    await renderApp({ ...buildExamSeed(), url: EXAM_URL, content });

    expect(screen.getByRole('button', { name: 'Download now' })).toBeOnTheScreen();
  });

  it('shows a free account the paywall for an exam whose questions it never held', async () => {
    await renderApp({ ...buildExamSeed(), url: EXAM_URL, content, isPaid: false });

    expect(screen.getByText('Everything you need for exam day')).toBeOnTheScreen();
  });

  it('opens the results of a finished exam', async () => {
    await renderPlayer({ status: 'submitted' });

    expect(screen.getByRole('heading', { name: 'Exam results' })).toBeOnTheScreen();
  });

  it('reports an unknown exam as not found', async () => {
    await renderApp({ url: EXAM_URL });

    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});
