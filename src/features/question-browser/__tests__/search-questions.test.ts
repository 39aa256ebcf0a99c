import { splitSearchTerms } from '@/lib/search-text';
import {
  buildAnswer,
  buildBookmark,
  buildExamSession,
  buildNote,
  buildQuestion,
  buildQuestionPreview,
  buildQuestions,
  TIMESTAMP,
} from '@test/factories';
import { createTestDatabase, type DatabaseSeed } from '@test/test-database';

import { searchQuestions } from '../db/search-questions';
import { type BrowserFilters, EMPTY_FILTERS } from '../utils/browser-filters';

async function runSearch(seed: DatabaseSeed, query: string, filters?: Partial<BrowserFilters>) {
  return searchQuestions(
    await createTestDatabase(seed),
    { track: 'usCombined', hasFullAccess: false },
    { terms: splitSearchTerms(query), filters: { ...EMPTY_FILTERS, ...filters }, limit: 10 },
  );
}

async function findIds(...parameters: Parameters<typeof runSearch>): Promise<string[]> {
  return (await runSearch(...parameters)).results.map(({ id }) => id);
}

describe('text', () => {
  const questions = [
    buildQuestion({ id: 'oxygen', stem: 'The PaO₂ is low on 100% oxygen.' }),
    buildQuestion({ id: 'table', clinicalData: [{ label: 'HCO₃⁻', value: '31 mEq/L' }] }),
    buildQuestion({ id: 'option', options: ['Heliox', 'P/F ratio', '100 mL', 'None'] }),
    buildQuestion({ id: 'curly', stem: 'Apply Winter’s formula.' }),
    buildQuestion({ id: 'straight', stem: "Apply Boyle's law in Guillain-Barré syndrome." }),
    buildQuestion({ id: 'symbols', stem: 'The display reads “ERR_2”.' }),
  ];

  it.each([
    ['pao2', ['oxygen']],
    ['PaO₂', ['oxygen']],
    ['hco3', ['table']],
    ['HELIOX', ['option']],
    ['  low    pao2 ', ['oxygen']],
    ['pao2 heliox', []],
    ["winter's", ['curly']],
    ['boyle’s', ['straight']],
    ['barre', ['straight']],
    ['100%', ['oxygen']],
    ['_', ['symbols']],
    ['P/F', ['option']],
    ["'", ['curly', 'straight']],
    ['"', ['symbols']],
  ])('%j finds %j', async (query, expectedIds) => {
    expect(await findIds({ content: { questions } }, query)).toEqual(expectedIds);
  });
});

describe('filters', () => {
  const seed: DatabaseSeed = {
    content: {
      questions: [
        buildQuestion({ id: 'a', moduleId: 'ventilation' }),
        buildQuestion({ id: 'b', difficulty: 'mastery', setting: 'ED' }),
        buildQuestion({ id: 'c', setting: 'NICU' }),
        buildQuestion({ id: 'd', cognitiveLevel: 'recall' }),
      ],
    },
    records: {
      answers: ['b', 'c'].map((questionId) => buildAnswer({ questionId, correct: false })),
      notes: [buildNote({ questionId: 'c' }), buildNote({ questionId: 'd', deletedAt: TIMESTAMP })],
      bookmarks: [
        buildBookmark({ questionId: 'a' }),
        buildBookmark({ questionId: 'd', deletedAt: TIMESTAMP }),
      ],
    },
  };

  it.each<[Partial<BrowserFilters>, string[]]>([
    [{ moduleIds: ['ventilation'] }, ['a']],
    [{ difficulties: ['mastery'] }, ['b']],
    [{ settings: ['ED', 'NICU'] }, ['b', 'c']],
    [{ cognitiveLevels: ['recall'] }, ['d']],
    [{ statuses: ['bookmarked'] }, ['a']],
    [{ statuses: ['missed'] }, ['b', 'c']],
    [{ statuses: ['noted'] }, ['c']],
    [{ statuses: ['missed', 'noted'] }, ['c']],
    [{ statuses: ['missed'], settings: ['ED'] }, ['b']],
  ])('%j keeps %j', async (filters, expectedIds) => {
    expect(await findIds(seed, '', filters)).toEqual(expectedIds);
  });
});

describe('a downloaded question whose plan has lapsed', () => {
  // Normalizing drops the combining dot, so "q" is the 120th character of the search text only.
  const preview = `V\u0307${'.'.repeat(111)}visible`;
  const seed = { content: { questions: [buildQuestion({ isFree: false, stem: `${preview}q` })] } };

  it('exposes only its first 120 characters', async () => {
    expect((await runSearch(seed, 'visible')).results).toMatchObject([
      { isLocked: true, stem: `${preview}…`, passages: [] },
    ]);
  });

  it.each(['visibleq', 'L/min'])('does not match %j', async (query) => {
    expect((await runSearch(seed, query)).totalCount).toBe(0);
  });
});

it('lists only the current questions of the track', async () => {
  const questions = [
    buildQuestion({ id: 'current' }),
    buildQuestion({ id: 'retired', isRetired: true }),
    buildQuestion({ id: 'canadian', tracks: ['canadian'] }),
  ];

  expect(await findIds({ content: { questions } }, '')).toEqual(['current']);
});

it('lists locked questions last', async () => {
  const questions = [
    buildQuestionPreview({ id: 'locked' }),
    buildQuestion({ id: 'open', moduleId: 'ventilation' }),
  ];

  expect(await findIds({ content: { questions } }, '')).toEqual(['open', 'locked']);
});

it('counts the matches beyond the limit', async () => {
  const { totalCount, results } = await runSearch(
    { content: { questions: buildQuestions(12) } },
    '',
  );

  expect([totalCount, results.length]).toEqual([12, 10]);
});

it('gives no result for an answer in an exam in progress', async () => {
  const exam = buildExamSession();
  const answers = [buildAnswer({ source: 'exam', sessionId: exam.id })];

  const { results } = await runSearch({ records: { answers, examSessions: [exam] } }, '');

  expect(results).toMatchObject([{ isLastCorrect: null }]);
});
