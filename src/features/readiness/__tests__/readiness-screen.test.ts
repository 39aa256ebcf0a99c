import { screen } from '@testing-library/react-native';

import { practiceSessions } from '@/db/schema/device-state';
import { BLUEPRINT_SECTIONS } from '@/lib/labels';
import { buildAnswer, buildQuestions } from '@test/factories';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

/** Each section has 10 correct answers in Oxygen Therapy and 5 misses in Mechanical Ventilation. */
function renderEstimate({ url = '/readiness', isPaid = true } = {}) {
  const questions = BLUEPRINT_SECTIONS.flatMap((blueprint) => [
    ...buildQuestions(10, { blueprint }, `oxygen-${blueprint}`),
    ...buildQuestions(5, { blueprint, moduleId: 'ventilation', isFree: false }, blueprint),
  ]);
  const answers = questions.map(({ id, moduleId }) =>
    buildAnswer({ questionId: id, correct: moduleId !== 'ventilation' }),
  );
  return renderApp({ url, isPaid, content: { questions }, records: { answers } });
}

it('opens from a card on Home that states the range', async () => {
  await renderEstimate({ url: '/' });

  await pressButton(/^Readiness: 55–76%/);

  expect(screen.getByRole('heading', { name: 'What would help most' })).toBeOnTheScreen();
});

it('shows the estimate as a range beside the pass line', async () => {
  await renderEstimate();

  expect(screen.getByLabelText('55–76%, against a pass line of 65%')).toBeOnTheScreen();
});

it('says that the estimate is not a chance of passing', async () => {
  await renderEstimate();

  expect(screen.getByText(/not a chance of passing/)).toBeOnTheScreen();
});

it('keeps the estimate after the plan lapses', async () => {
  await renderEstimate({ isPaid: false });

  expect(screen.getByText('55–76%')).toBeOnTheScreen();
});

it('starts the recommended session', async () => {
  const { db } = await renderEstimate();

  await pressButton('Practice 10 questions');

  expect(screen.getByRole('heading', { name: '1 of 10' })).toBeOnTheScreen();
  expect(await db.select().from(practiceSessions)).toMatchObject([{ moduleId: 'ventilation' }]);
});

it('explains the method', async () => {
  await renderEstimate();

  await pressButton('How the estimate works');

  expect(screen.getByText(/about 9 times in 10/)).toBeOnTheScreen();
});

it('tells a free account from the start that its questions are too few', async () => {
  await renderApp({ url: '/readiness', content: { questions: buildQuestions(30) } });

  expect(screen.getByText(/needs 50 .* The free plan has only 30/)).toBeOnTheScreen();
});

it('offers full access once every free question is answered', async () => {
  await renderApp({ url: '/readiness', records: { answers: [buildAnswer()] } });

  expect(screen.getByRole('button', { name: 'See full access' })).toBeOnTheScreen();
});

it('offers a download when the phone has no questions', async () => {
  await renderApp({ url: '/readiness', content: { questions: [] } });

  expect(screen.getByRole('button', { name: 'Download now' })).toBeOnTheScreen();
});
