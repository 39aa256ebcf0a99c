import { screen } from '@testing-library/react-native';

import type { Answer } from '@/api/types';
import { buildAnswerBatch } from '@test/answer-history';
import {
  buildAnswer,
  buildProfile,
  buildQuestions,
  buildRecordPage,
  CORRECT_OPTION,
} from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const UPDATE_DELAY_MS = 2000;
const FOUR_ANSWERS_TODAY = [1, 2, 3, 4].map((index) =>
  buildAnswer({ questionId: `question-${index}`, localDate: '2027-03-10' }),
);

function queryCelebration(name: string | RegExp = /Dismiss$/) {
  return screen.queryByRole('button', { name });
}

async function answerQuestion() {
  await pressButton(CORRECT_OPTION);
  await advanceTime(UPDATE_DELAY_MS);
}

/** Adds one new question to `answers`, with a daily goal of 5. */
async function answerQuestionWithHistory(answers: Answer[]) {
  const app = await renderApp({
    profile: { dailyGoal: 5 },
    content: { questions: buildQuestions(8) },
    records: { answers },
  });
  await pressButton('Quick 10');
  await answerQuestion();
  return app;
}

it('celebrates the answer that earns a milestone', async () => {
  await answerQuestionWithHistory(buildAnswerBatch(99, 0));

  expect(queryCelebration('Milestone earned: 100 answers. Dismiss')).toBeOnTheScreen();
});

it('celebrates the answer that meets the daily goal', async () => {
  await answerQuestionWithHistory(FOUR_ANSWERS_TODAY);

  expect(queryCelebration('Daily goal met: 5 questions done. Dismiss')).toBeOnTheScreen();
});

it('merges simultaneous milestones into one celebration', async () => {
  await answerQuestionWithHistory(buildAnswerBatch(99, 79));

  expect(queryCelebration('Milestones earned: 100 answers and 1 more. Dismiss')).toBeOnTheScreen();
});

it('ends without a tap', async () => {
  await answerQuestionWithHistory(FOUR_ANSWERS_TODAY);

  await advanceTime(3500);

  expect(queryCelebration()).toBeNull();
});

it('does not celebrate the goal again for a further answer', async () => {
  await answerQuestionWithHistory(FOUR_ANSWERS_TODAY);
  await pressButton(/Dismiss$/);

  await pressButton('Next question');
  await answerQuestion();

  expect(queryCelebration()).toBeNull();
});

it('does not celebrate the goal again after a restart', async () => {
  const { relaunchApp } = await answerQuestionWithHistory(FOUR_ANSWERS_TODAY);

  await relaunchApp();
  await pressButton('Quick 10');
  await answerQuestion();

  expect(queryCelebration()).toBeNull();
});

describe('the milestones of a first pull', () => {
  async function pullAnswers() {
    const page = buildRecordPage({ answers: buildAnswerBatch(100, 90) });
    const app = await renderApp({
      api: {
        'GET /profile': () => buildProfile(),
        'GET /sync': () => page,
        'POST /sync': () => ({ rejected: [] }),
      },
    });
    await advanceTime(UPDATE_DELAY_MS);
    return app;
  }

  it('are not celebrated', async () => {
    await pullAnswers();

    expect(queryCelebration()).toBeNull();
  });

  it('are shown on Home', async () => {
    await pullAnswers();

    expect(screen.getByText('100 answers · 80% in a module')).toBeOnTheScreen();
  });

  it('are pushed', async () => {
    const { requests } = await pullAnswers();

    expect(requests.find(({ route }) => route === 'POST /sync')?.body).toMatchObject({
      milestones: [{ code: 'answers-100' }, { code: 'module-80' }],
    });
  });
});
