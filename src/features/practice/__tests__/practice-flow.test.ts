import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { practiceSessions } from '@/db/schema/device-state';
import { answers } from '@/db/schema/records';
import { applyContentUpdate } from '@/features/content/db/apply-content-update';
import {
  buildContentUpdate,
  buildQuestion,
  buildQuestionPreview,
  buildQuestions,
  CORRECT_OPTION,
  INCORRECT_OPTION,
} from '@test/factories';
import { advanceTime, renderApp, type RenderAppOptions } from '@test/render-app';
import { pressButton, pressControl } from '@test/user-actions';

const SETUP_URL = '/modules/oxygen-therapy';

async function startSession(
  content: RenderAppOptions['content'] = { questions: buildQuestions(2) },
) {
  const app = await renderApp({ url: SETUP_URL, content });
  await pressButton(/^Start/);
  return app;
}

async function finishWithOneMiss() {
  await pressButton(CORRECT_OPTION);
  await pressButton('Next question');
  await pressButton(INCORRECT_OPTION);
  await pressButton('See results');
}

describe('module setup', () => {
  it('counts the questions that match the filters on the student’s track', async () => {
    const questions = [
      ...buildQuestions(2, { setting: 'ICU' }),
      buildQuestion({ id: 'floor', setting: 'floor' }),
      buildQuestion({ id: 'canadian', setting: 'ICU', tracks: ['canadian'] }),
      buildQuestion({ id: 'retired', setting: 'ICU', isRetired: true }),
    ];
    await renderApp({ url: SETUP_URL, content: { questions } });

    await pressControl('checkbox', 'ICU');

    expect(screen.getByText('2 questions match')).toBeOnTheScreen();
  });

  it('cannot start when nothing matches', async () => {
    await renderApp({ url: SETUP_URL });

    await pressControl('checkbox', 'NICU');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

describe('player', () => {
  it('explains the choice and the key after a wrong answer', async () => {
    await startSession();

    await pressButton(INCORRECT_OPTION);

    expect(
      screen.getByLabelText('C. 4 L/min. Your answer, incorrect. About 36%'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('B. 2 L/min. Correct answer. About 28%')).toBeOnTheScreen();
  });

  it('explains another option on a tap', async () => {
    await startSession();
    await pressButton(CORRECT_OPTION);

    await pressButton('D. 6 L/min');

    expect(screen.getByText('About 44%')).toBeOnTheScreen();
  });

  it('records only the first of two quick taps', async () => {
    const { db } = await startSession();

    fireEvent.press(screen.getByLabelText(INCORRECT_OPTION));
    fireEvent.press(screen.getByLabelText(CORRECT_OPTION));
    await advanceTime();

    expect(await db.select().from(answers)).toMatchObject([
      { chosenIndex: 2, correct: false, localDate: '2027-03-10' },
    ]);
  });

  it('ignores a second tap on Next question', async () => {
    await startSession({ questions: buildQuestions(3) });
    await pressButton(CORRECT_OPTION);

    await pressButton('Next question');
    await pressButton('Next question');

    expect(screen.getByRole('heading', { name: '2 of 3' })).toBeOnTheScreen();
  });

  it('shows both footer buttons disabled before the last free answer', async () => {
    await startSession({ questions: [buildQuestion(), buildQuestionPreview({ id: 'locked' })] });

    expect(screen.getByRole('button', { name: 'Unlock next question' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'See results' })).toBeDisabled();
  });

  it('does not offer the locked question while a free one is unanswered', async () => {
    const questions = [
      buildQuestion(),
      buildQuestion({ id: 'icu', setting: 'ICU' }),
      buildQuestionPreview({ id: 'locked' }),
    ];
    await renderApp({ url: SETUP_URL, content: { questions } });
    await pressControl('checkbox', 'ICU');
    await pressButton(/^Start/);

    await pressButton(CORRECT_OPTION);

    expect(screen.queryByText('Unlock next question')).toBeNull();
  });

  it('shows a bookmark from the player on the question opened from the results', async () => {
    await startSession();
    await pressButton('Bookmark question');
    await finishWithOneMiss();

    await pressButton(/^Question 1/);

    expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
  });

  it('says so when an answer cannot be saved', async () => {
    const { db } = await startSession();
    await db.run(sql`pragma query_only = on`);

    await pressButton(CORRECT_OPTION);

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
  });

  it('resumes at the flagged question after a restart', async () => {
    const { relaunchApp } = await startSession();
    await pressButton(CORRECT_OPTION);
    await pressButton('Next question');
    await pressButton('Flag question');

    await relaunchApp();
    await pressButton(/^Continue Oxygen Therapy/);

    expect(screen.getByRole('button', { name: 'Remove flag' })).toBeOnTheScreen();
  });

  it('still offers a paused session after another one is opened', async () => {
    const { relaunchApp } = await startSession();
    await pressButton(CORRECT_OPTION);
    await relaunchApp();

    await pressButton('Quick 10');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /^Continue Oxygen Therapy/ })).toBeOnTheScreen();
  });

  it('still offers the results after the paywall is closed', async () => {
    await startSession({ questions: [buildQuestion(), buildQuestionPreview({ id: 'locked' })] });
    await pressButton(CORRECT_OPTION);
    await pressButton('Unlock next question');

    await pressButton('Close');
    await pressButton('See results');

    expect(screen.getByText('1 of 1 correct')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('shows the score', async () => {
    await startSession();

    await finishWithOneMiss();

    expect(screen.getByLabelText('Score: 50%')).toBeOnTheScreen();
  });

  it('retries only the missed questions', async () => {
    await startSession();
    await finishWithOneMiss();

    await pressButton('Retry missed');

    expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
  });

  it('does not mark the old choice on a question that has changed', async () => {
    const { db, relaunchApp } = await startSession({ questions: [buildQuestion()] });
    await pressButton(INCORRECT_OPTION);
    await applyContentUpdate(
      db,
      buildContentUpdate({ questions: [buildQuestion({ version: 2 })] }),
    );
    const [session] = await db.select().from(practiceSessions);

    await relaunchApp(`/practice/${session?.id}/items/0`);

    expect(screen.getByText(/^This question changed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Your answer/)).toBeNull();
  });
});
