import { screen } from '@testing-library/react-native';

import { examSessions } from '@/db/schema/records';
import { buildQuestions } from '@test/factories';
import { renderApp } from '@test/render-app';
import { openTab, pressButton, pressButtonTwice, pressControl } from '@test/user-actions';

import { buildExamSeed, EXAM_ID } from './exam-fixtures';
import { readExamSession } from '../db/exam-queries';

const questions = [...buildQuestions(30), ...buildQuestions(12, { setting: 'NICU' }, 'nicu')];
const SETUP_OPTIONS = { url: '/exam', isPaid: true, content: { questions } };

async function startQuickExam() {
  await pressControl('radio', 'Quick 30');
  await pressButton('Start 30-question exam');
}

it('gives a timed 30-question exam 36 minutes', async () => {
  await renderApp(SETUP_OPTIONS);

  await startQuickExam();

  expect(screen.getByRole('timer')).toHaveTextContent('36:00');
});

it('shows no timer in an untimed exam', async () => {
  await renderApp(SETUP_OPTIONS);
  await pressControl('radio', 'Untimed');

  await startQuickExam();

  expect(screen.getByRole('heading', { name: '1 of 30' })).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

it('starts one exam on a double tap', async () => {
  const { db } = await renderApp(SETUP_OPTIONS);
  await pressControl('radio', 'Quick 30');

  await pressButtonTwice('Start 30-question exam');

  expect(await db.$count(examSessions)).toBe(1);
});

it('offers to start with the questions that match', async () => {
  await renderApp(SETUP_OPTIONS);
  await pressControl('checkbox', 'NICU');
  await startQuickExam();

  await pressButton('Start with 12');

  expect(screen.getByRole('heading', { name: '1 of 12' })).toBeOnTheScreen();
});

it('makes no offer when no question matches', async () => {
  await renderApp(SETUP_OPTIONS);

  await pressControl('checkbox', 'Transport');

  expect(screen.getByRole('button', { name: /^Start/ })).toBeDisabled();
});

it('defaults to the full length of the chosen track', async () => {
  await renderApp(SETUP_OPTIONS);
  await pressButton(/^US combined/);

  await pressControl('radio', /NBRC TMC/);

  expect(screen.getByRole('button', { name: 'Start 160-question exam' })).toBeOnTheScreen();
});

it('says that the Canadian track borrows from the US exams', async () => {
  await renderApp({ ...SETUP_OPTIONS, profile: { track: 'canadian' } });

  expect(screen.getByText(/borrows its question mix and its pass line/)).toBeOnTheScreen();
});

it('asks for the download when a paid phone holds only the free questions', async () => {
  await renderApp({ ...SETUP_OPTIONS, content: { hasFullAccess: false } });

  expect(screen.getByText('No exam questions on this phone yet')).toBeOnTheScreen();
});

it('shows a free account the locked tab after it closes the paywall', async () => {
  await renderApp({ url: '/tools' });
  await openTab('Exam');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Unlock the simulator' })).toBeOnTheScreen();
});

describe('with an exam in progress', () => {
  const seed = { ...buildExamSeed({ currentIndex: 2 }, [true, false]), ...SETUP_OPTIONS };

  it('shows its progress and the time left', async () => {
    await renderApp(seed);

    expect(screen.getByText('2 of 4 answered · 36 min left')).toBeOnTheScreen();
  });

  it('offers to resume it', async () => {
    await renderApp(seed);
    await startQuickExam();

    await pressButton('Resume exam');

    expect(screen.getByRole('heading', { name: '3 of 4' })).toBeOnTheScreen();
  });

  it('offers to abandon it for a new one', async () => {
    const { db } = await renderApp(seed);
    await startQuickExam();

    await pressButton('Abandon and start new');

    expect(screen.getByRole('heading', { name: '1 of 30' })).toBeOnTheScreen();
    expect(await readExamSession(db, EXAM_ID)).toMatchObject({
      status: 'abandoned',
      scorePct: null,
    });
  });

  it('resumes it from the tab without a paywall after access lapses', async () => {
    await renderApp({ ...seed, url: '/tools', isPaid: false });
    await openTab('Exam');

    await pressButton(/^Resume your exam/);

    expect(screen.getByRole('heading', { name: '3 of 4' })).toBeOnTheScreen();
  });
});
