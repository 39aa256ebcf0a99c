import { screen } from '@testing-library/react-native';

import type { RecordPage } from '@/api/types';
import { buildProfile, buildRecordPage } from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { ErrorResponse, type StubHandlers } from '@test/stub-api';
import { pressButton } from '@test/user-actions';

import { buildExam, buildExamAnswers, buildExamSeed, ENDS_AT, EXAM_ID } from './exam-fixtures';
import { readExamSession } from '../db/exam-queries';

const IN_PROGRESS_OPTIONS = { startedExamId: EXAM_ID, ...buildExamSeed({}, [true]), url: '/tools' };

/** Serves each of `pages` as one revision, and fails on reaching a null one. */
function stubServer(pages: (Partial<RecordPage> | null)[]): StubHandlers {
  return {
    'GET /profile': () => buildProfile(),
    'POST /sync': () => ({ rejected: [] }),
    'GET /sync'({ query }) {
      const since = Number(new URLSearchParams(query).get('since'));
      if (pages[since] === null) return new ErrorResponse(500, 'internal_error');

      const revision = Math.min(since + 1, pages.length);
      return buildRecordPage({ ...pages[since], revision, hasMore: revision < pages.length });
    },
  };
}

describe('expiry', () => {
  it('is noticed at launch, without a server', async () => {
    const { db } = await renderApp({ ...IN_PROGRESS_OPTIONS, now: ENDS_AT });

    expect(await readExamSession(db, EXAM_ID)).toMatchObject({ status: 'expired', scorePct: 25 });
  });

  it('is noticed on another screen, which offers the results', async () => {
    await renderApp(IN_PROGRESS_OPTIONS);
    jest.setSystemTime(new Date(ENDS_AT));
    await advanceTime(15_000);

    await pressButton('See results');

    expect(screen.getByLabelText('Score: 25%')).toBeOnTheScreen();
  });

  it('is rescored once the answers from another phone can be pulled', async () => {
    const pages: (Partial<RecordPage> | null)[] = [{}, null];
    const { db } = await renderApp({
      ...IN_PROGRESS_OPTIONS,
      now: ENDS_AT,
      api: stubServer(pages),
    });

    pages[1] = { answers: buildExamAnswers([true, true, true]) };
    await advanceTime(10_000);

    expect(await readExamSession(db, EXAM_ID)).toMatchObject({ status: 'expired', scorePct: 75 });
  });

  it('is not announced for an exam that another phone submitted in time', async () => {
    const api = stubServer([{ examSessions: [buildExam({ status: 'submitted', scorePct: 25 })] }]);

    await renderApp({ ...IN_PROGRESS_OPTIONS, now: ENDS_AT, api });

    expect(screen.queryByText(/^Time ran out/)).toBeNull();
  });
});

describe('with a second exam in progress on the server', () => {
  const examPage = { examSessions: [buildExam({ id: 'other' })] };
  const answerPage = { answers: buildExamAnswers([true, true], 'other') };

  it('counts the answers of every page before it abandons one', async () => {
    const { db } = await renderApp({
      ...IN_PROGRESS_OPTIONS,
      api: stubServer([examPage, answerPage]),
    });

    await advanceTime(2000);

    expect(await readExamSession(db, EXAM_ID)).toMatchObject({ status: 'abandoned' });
    expect(await readExamSession(db, 'other')).toMatchObject({ status: 'inProgress' });
  });

  it('tells the student which exam was kept', async () => {
    await renderApp({ ...IN_PROGRESS_OPTIONS, api: stubServer([examPage, answerPage]) });

    await advanceTime(2000);

    expect(screen.getByText(/We kept the one with more answers/)).toBeOnTheScreen();
  });

  it('abandons neither after an interrupted pull', async () => {
    const { db } = await renderApp({ ...IN_PROGRESS_OPTIONS, api: stubServer([examPage, null]) });

    await advanceTime(10_000);

    expect(await readExamSession(db, EXAM_ID)).toMatchObject({ status: 'inProgress' });
    expect(await readExamSession(db, 'other')).toMatchObject({ status: 'inProgress' });
  });

  it('stops syncing once the correction is pushed', async () => {
    const { requests } = await renderApp({
      ...IN_PROGRESS_OPTIONS,
      api: stubServer([examPage, answerPage]),
    });
    await advanceTime(5000);
    await advanceTime(5000);
    requests.length = 0;

    await advanceTime(10_000);

    expect(requests.filter(({ route }) => route.endsWith('/sync'))).toEqual([]);
  });
});

it('does not rescore an exam whose answers are still to be pulled', async () => {
  const api = stubServer([
    { examSessions: [buildExam({ status: 'submitted', scorePct: 75 })] },
    null,
  ]);
  const { db } = await renderApp({ ...IN_PROGRESS_OPTIONS, api });

  await advanceTime(10_000);

  expect(await readExamSession(db, EXAM_ID)).toMatchObject({ scorePct: 75 });
});
