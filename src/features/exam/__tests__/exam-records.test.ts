import type { Database } from '@/db/connection';
import { answers, examSessions } from '@/db/schema/records';
import { applyContentUpdate } from '@/features/content/db/apply-content-update';
import { applyRecordPage } from '@/features/sync/db/record-pages';
import {
  buildContentUpdate,
  buildQuestion,
  buildQuestions,
  buildRecordPage,
} from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import {
  buildExam,
  buildExamAnswers,
  buildExamSeed,
  ENDS_AT,
  EXAM_ID,
  STARTED_AT,
} from './exam-fixtures';
import { saveCrossOut, saveExamChoice, saveExamFlag, saveExamIndex } from '../db/exam-edits';
import {
  type ExamOptions,
  expireExam,
  reconcileExams,
  startExam,
  submitExam,
} from '../db/exam-lifecycle';
import { readExamSession } from '../db/exam-queries';

const OPTIONS: ExamOptions = {
  track: 'usCombined',
  length: 30,
  timed: true,
  filters: { cognitiveLevels: [], settings: [] },
};
const CORRECT_INDEX = 1;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(STARTED_AT) });
});

function chooseOption(db: Database, chosenIndex: number, id = 'question-1') {
  return saveExamChoice(db, { examId: EXAM_ID, question: buildQuestion({ id }), chosenIndex });
}

describe('starting', () => {
  it('sets the length and the deadline from the questions drawn', async () => {
    const db = await createTestDatabase({ content: { questions: buildQuestions(10) } });

    const examId = await startExam(db, OPTIONS);

    expect(await readExamSession(db, examId)).toMatchObject({
      length: 10,
      endsAt: '2027-03-10T09:12:00.000Z',
    });
  });

  it('draws only current questions that match the track and the filters', async () => {
    const questions = [
      buildQuestion({ id: 'match', setting: 'ICU' }),
      buildQuestion({ id: 'floor' }),
      buildQuestion({ id: 'recall', setting: 'ICU', cognitiveLevel: 'recall' }),
      buildQuestion({ id: 'canadian', setting: 'ICU', tracks: ['canadian'] }),
      buildQuestion({ id: 'retired', setting: 'ICU', isRetired: true }),
    ];
    const db = await createTestDatabase({ content: { questions } });

    const examId = await startExam(db, {
      ...OPTIONS,
      filters: { cognitiveLevels: ['apply'], settings: ['ICU'] },
    });

    expect(await readExamSession(db, examId)).toMatchObject({ questionIds: ['match'] });
  });

  it('returns the exam in progress instead of starting a second one', async () => {
    const db = await createTestDatabase(buildExamSeed());

    expect(await startExam(db, OPTIONS)).toBe(EXAM_ID);
  });
});

describe('answering', () => {
  let db: Database;
  beforeEach(async () => {
    db = await createTestDatabase(buildExamSeed());
  });

  it('records one answer for a repeated choice', async () => {
    await chooseOption(db, 2);
    await chooseOption(db, 2);

    expect(await db.$count(answers)).toBe(1);
  });

  it('scores the last choice, even if the clock moved back in between', async () => {
    await chooseOption(db, 2);
    jest.setSystemTime(new Date('2027-03-10T08:00:00.000Z'));
    await chooseOption(db, CORRECT_INDEX);

    await submitExam(db, EXAM_ID);

    expect(await readExamSession(db, EXAM_ID)).toMatchObject({ status: 'submitted', scorePct: 25 });
  });

  it('restores a crossed-out option that is chosen', async () => {
    await saveCrossOut(db, {
      examId: EXAM_ID,
      question: buildQuestion(),
      optionIndex: 2,
      isCrossedOut: true,
    });

    await chooseOption(db, 2);

    expect((await readExamSession(db, EXAM_ID))?.crossedOutOptions).toMatchObject({
      'question-1': { optionIndexes: [] },
    });
  });

  it('refuses a choice at endsAt', async () => {
    jest.setSystemTime(new Date(ENDS_AT));

    await chooseOption(db, CORRECT_INDEX);

    expect(await db.$count(answers)).toBe(0);
  });

  it('stays expired when the clock moves back', async () => {
    jest.setSystemTime(new Date(ENDS_AT));
    await submitExam(db, EXAM_ID);
    jest.setSystemTime(new Date(STARTED_AT));

    await chooseOption(db, CORRECT_INDEX);
    await submitExam(db, EXAM_ID);

    expect(await readExamSession(db, EXAM_ID)).toMatchObject({ status: 'expired', scorePct: 0 });
  });
});

describe('reconciling', () => {
  async function copyRecords(source: Database, target: Database) {
    const page = buildRecordPage({
      answers: await source.select().from(answers),
      examSessions: await source.select().from(examSessions),
    });
    await applyRecordPage(target, page);
  }

  function createPhone(id: string, results: boolean[], endsAt = ENDS_AT) {
    return createTestDatabase({
      startedExamId: id,
      records: {
        examSessions: [buildExam({ id, endsAt })],
        answers: buildExamAnswers(results, id),
      },
    });
  }

  it.each([
    ['fewer answers', [true], [false, false], 'exam-a'],
    ['the greater id on a tie', [true], [true], 'exam-b'],
  ])('abandons only the exam with %s', async (_name, firstResults, secondResults, examId) => {
    const first = await createPhone('exam-a', firstResults);
    const second = await createPhone('exam-b', secondResults);
    await copyRecords(first, second);
    await copyRecords(second, first);

    const corrections = [...(await reconcileExams(first)), ...(await reconcileExams(second))];

    expect(corrections).toEqual([{ examId, changes: { status: 'abandoned' } }]);
  });

  it('does not abandon another phone’s exam, whose answers may not all be uploaded', async () => {
    const db = await createPhone('exam-a', [true, true]);
    await copyRecords(await createPhone('exam-b', [true]), db);

    expect(await reconcileExams(db)).toEqual([]);
  });

  it('keeps the flags of the phone in use when a stale phone moves to another question', async () => {
    const active = await createPhone(EXAM_ID, []);
    const stale = await createPhone(EXAM_ID, []);
    jest.setSystemTime(Date.now() + 1000);
    await saveExamFlag(active, { examId: EXAM_ID, questionId: 'question-3', isFlagged: true });
    jest.setSystemTime(Date.now() + 1000);
    await saveExamIndex(stale, { examId: EXAM_ID, currentIndex: 1 });

    await copyRecords(stale, active);

    expect(await readExamSession(active, EXAM_ID)).toMatchObject({ flags: ['question-3'] });
  });

  it('does not abandon an exam in favor of an overdue one', async () => {
    const db = await createPhone('exam-a', []);
    await copyRecords(await createPhone('exam-b', [true, true], STARTED_AT), db);

    expect(await reconcileExams(db)).toEqual([]);
  });

  describe('after one phone submits and a stale one keeps answering', () => {
    let first: Database;
    let second: Database;
    beforeEach(async () => {
      first = await createPhone(EXAM_ID, [true, true]);
      second = await createTestDatabase();
      await copyRecords(first, second);
      await submitExam(first, EXAM_ID);
      await chooseOption(second, 0, 'question-2');
      await chooseOption(second, CORRECT_INDEX, 'question-3');
      await chooseOption(second, CORRECT_INDEX, 'question-4');
      await copyRecords(second, first);
      await reconcileExams(first);
    });

    it('scores the merged answers', async () => {
      expect(await readExamSession(first, EXAM_ID)).toMatchObject({
        status: 'submitted',
        scorePct: 75,
      });
    });

    it('leaves neither phone anything more to correct', async () => {
      await copyRecords(first, second);

      expect([await reconcileExams(first), await reconcileExams(second)]).toEqual([[], []]);
    });
  });

  it('keeps the flags of the phone in use when a stale phone expires the exam later', async () => {
    const active = await createPhone(EXAM_ID, []);
    const stale = await createPhone(EXAM_ID, []);
    await saveExamFlag(active, { examId: EXAM_ID, questionId: 'question-3', isFlagged: true });
    jest.setSystemTime(new Date(ENDS_AT));
    await expireExam(active, EXAM_ID);
    jest.setSystemTime(new Date('2027-03-12T09:00:00.000Z'));
    await expireExam(stale, EXAM_ID);

    await copyRecords(stale, active);

    expect(await readExamSession(active, EXAM_ID)).toMatchObject({ flags: ['question-3'] });
  });

  it('keeps a score after the keys of its questions are edited', async () => {
    const db = await createTestDatabase(buildExamSeed({}, [true, true, false]));
    await submitExam(db, EXAM_ID);
    const questions = buildQuestions(4, { version: 2, correctIndex: 3, isRetired: true });
    await applyContentUpdate(db, buildContentUpdate({ questions }));

    await reconcileExams(db);

    expect(await readExamSession(db, EXAM_ID)).toMatchObject({ scorePct: 50 });
  });
});
