import { screen } from '@testing-library/react-native';

import { practiceSessions } from '@/db/schema/device-state';
import {
  buildAnswer,
  buildBookmark,
  buildQuestion,
  buildQuestions,
  CORRECT_OPTION,
  LATER_TIMESTAMP,
} from '@test/factories';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl } from '@test/user-actions';

const url = '/review';

function renderMissedQuestions(questions: ReturnType<typeof buildQuestions>) {
  const answers = questions.map(({ id }) => buildAnswer({ questionId: id, correct: false }));
  return renderApp({ url, content: { questions }, records: { answers } });
}

it('lists the latest miss first', async () => {
  const questions = ['Earlier', 'Later'].map((id) => buildQuestion({ id, stem: `${id} stem` }));
  const answers = [
    buildAnswer({ questionId: 'Earlier', correct: false }),
    buildAnswer({ questionId: 'Later', correct: false, answeredAt: LATER_TIMESTAMP }),
  ];

  await renderApp({ url, content: { questions }, records: { answers } });

  expect(screen.getAllByText(/ stem$/)[0]).toHaveTextContent('Later stem');
});

it('removes a missed question that a session answers correctly', async () => {
  await renderMissedQuestions([buildQuestion()]);

  await pressButton('Practice 1 question');
  await pressButton(CORRECT_OPTION);
  await pressButton('See results');
  await pressButton('Done');

  expect(screen.getByText('Nothing to catch up on')).toBeOnTheScreen();
});

it('builds a session from the bookmarks', async () => {
  const bookmarks = [buildBookmark({ questionId: 'question-2' })];
  const { db } = await renderApp({
    url,
    content: { questions: buildQuestions(2) },
    records: { bookmarks },
  });

  await pressControl('radio', 'Bookmarked 1');
  await pressButton('Practice 1 question');

  expect(await db.select().from(practiceSessions)).toMatchObject([
    { source: 'review', questionIds: ['question-2'] },
  ]);
});

it('limits a session to 20 questions', async () => {
  await renderMissedQuestions(buildQuestions(21));

  await pressButton('Practice 20 questions');

  expect(screen.getByRole('heading', { name: '1 of 20' })).toBeOnTheScreen();
});

it('lists a question that a lapsed plan has locked', async () => {
  await renderMissedQuestions([buildQuestion(), buildQuestion({ id: 'paid', isFree: false })]);

  expect(screen.getByLabelText(/, locked, /)).toBeOnTheScreen();
});

it('leaves a locked question out of the session', async () => {
  await renderMissedQuestions([buildQuestion(), buildQuestion({ id: 'paid', isFree: false })]);

  expect(screen.getByRole('button', { name: 'Practice 1 question' })).toBeOnTheScreen();
});
