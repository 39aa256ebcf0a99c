import { screen } from '@testing-library/react-native';

import { applyContentUpdate } from '@/features/content/db/apply-content-update';
import { readCandidates } from '@/features/practice/db/question-pool';
import {
  buildContentUpdate,
  buildExamSession,
  buildQuestion,
  buildQuestions,
} from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { createTestDatabase } from '@test/test-database';

import { startExam } from '../db/exam-lifecycle';
import { readExam, readExamScores, readExamSession } from '../db/exam-queries';
import { getCrossedOutIndexes } from '../utils/cross-outs';

describe('an exam in progress', () => {
  const runningExam = buildExamSession({ questionIds: ['question-1'] });

  it('keeps its questions out of practice', async () => {
    const db = await createTestDatabase({
      content: { questions: buildQuestions(2) },
      records: { examSessions: [runningExam] },
    });

    const candidates = await readCandidates(db, { track: 'usCombined', hasFullAccess: true }, {});

    expect(candidates).toMatchObject([{ id: 'question-2' }]);
  });

  it('hides its keys in the review of an earlier exam', async () => {
    const earlierExam = buildExamSession({ status: 'abandoned', questionIds: ['question-1'] });

    await renderApp({
      isPaid: true,
      url: `/exams/${earlierExam.id}/review/0`,
      records: { examSessions: [runningExam, earlierExam] },
    });

    expect(screen.getByText('This one is in your exam')).toBeOnTheScreen();
  });

  it('does not keep an older, overdue exam from being scored', async () => {
    const overdueExam = buildExamSession({
      timed: true,
      startedAt: '2027-02-01T15:00:00.000Z',
      endsAt: '2027-02-01T16:00:00.000Z',
    });

    const { db } = await renderApp({
      isPaid: true,
      records: { examSessions: [runningExam, overdueExam] },
    });
    await advanceTime();

    expect(await readExamSession(db, overdueExam.id)).toMatchObject({ status: 'expired' });
  });
});

describe('a content update', () => {
  it('does not move a question to another section of an exam', async () => {
    const db = await createTestDatabase({
      content: { questions: [buildQuestion({ blueprint: 'II' })] },
    });
    const examId = await startExam(db, buildExamSession());
    await applyContentUpdate(
      db,
      buildContentUpdate({ questions: [buildQuestion({ blueprint: 'DCJ' })] }),
    );

    const exam = await readExam(db, examId);
    const scores = exam && (await readExamScores(db, exam));

    expect(scores?.sections).toMatchObject([{ label: 'Devices' }]);
  });

  it('clears the cross-outs of a question whose options changed', () => {
    const exam = buildExamSession({
      crossedOutOptions: { 'question-1': { questionVersion: 1, optionIndexes: [2] } },
    });

    expect(getCrossedOutIndexes(exam, buildQuestion({ version: 2, promptVersion: 2 }))).toEqual([]);
  });
});
