import { screen } from '@testing-library/react-native';

import { buildAnswer, buildContentUpdate, buildQuestions, CORRECT_OPTION } from '@test/factories';
import { advanceTime, renderApp, type RenderAppOptions } from '@test/render-app';
import type { StubHandlers } from '@test/stub-api';
import { pressButton } from '@test/user-actions';

const CHALLENGE_ROW = /^Daily Challenge/;

function createHandlers(): StubHandlers {
  return {
    'GET /entitlement': () => ({ active: false, plan: null, expiresAt: null }),
    'GET /content': () => buildContentUpdate({ questions: buildQuestions(2) }),
    'GET /daily': ({ query }) => ({
      date: query.replace('date=', ''),
      hasFullAccess: false,
      questionIds: ['question-1', 'question-2'],
    }),
  };
}

/** Launches on March 10, with the results that another device recorded for that day's challenge. */
function renderAfterPull(results: boolean[], options?: RenderAppOptions) {
  const answers = results.map((correct, index) =>
    buildAnswer({
      questionId: `question-${index + 1}`,
      correct,
      source: 'daily',
      sessionId: '20270310-0000-8000-8000-000000000000',
    }),
  );
  return renderApp({ api: createHandlers(), records: { answers }, ...options });
}

it('offers a half-done challenge once on Home after a restart', async () => {
  const { relaunchApp } = await renderAfterPull([]);
  await pressButton(CHALLENGE_ROW);
  await pressButton(CORRECT_OPTION);

  await relaunchApp();

  expect(screen.getAllByText('1 of 2 answered')).toHaveLength(1);
});

it('resumes at the first question that another device left unanswered', async () => {
  await renderAfterPull([true]);

  await pressButton(CHALLENGE_ROW);

  expect(screen.getByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
});

it('shows the score of a finished challenge', async () => {
  await renderAfterPull([true, false]);

  expect(screen.getByRole('button', { name: CHALLENGE_ROW })).toHaveTextContent(/1 of 2 correct/);
});

it('opens the results of a finished challenge', async () => {
  await renderAfterPull([true, false]);

  await pressButton(CHALLENGE_ROW);

  expect(screen.getByLabelText('Score: 50%')).toBeOnTheScreen();
});

it('does not count an answer after midnight toward the next day’s challenge', async () => {
  const { relaunchApp } = await renderAfterPull([true], { now: '2027-03-10T23:59:30' });
  await pressButton(CHALLENGE_ROW);

  await advanceTime(60_000);
  await pressButton(CORRECT_OPTION);
  await relaunchApp();

  expect(screen.getByText('2 questions, new every day')).toBeOnTheScreen();
});

it.each([
  ['2027-03-17', '2 questions, new every day'],
  ['2027-03-18', 'Not here yet. Tap to check again.'],
])('with the server unreachable since March 10, on %s says “%s”', async (date, expectedText) => {
  const api = createHandlers();
  const { relaunchApp } = await renderApp({ api });
  delete api['GET /daily'];

  jest.setSystemTime(new Date(`${date}T09:00`));
  await relaunchApp();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('downloads an unavailable challenge on a tap', async () => {
  const api: StubHandlers = {};
  await renderApp({ api });
  Object.assign(api, createHandlers());

  await pressButton(CHALLENGE_ROW);

  expect(screen.getByText('2 questions, new every day')).toBeOnTheScreen();
});
