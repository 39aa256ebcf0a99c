import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildAnswer, buildExamSession, buildNote } from './support/record-factories.ts';
import { createTestServer } from './support/test-server.ts';

const { createClient, createFreeUser } = await createTestServer();

const EARLIER = '2027-03-01T15:00:00.000Z';
const LATER = '2027-03-02T15:00:00.000Z';

const buildAnswers = (count: number) => Array.from({ length: count }, () => buildAnswer());

/** Pushes each batch in turn for a new user, and returns that user's first page. */
async function pushThenPull(...batches: object[]) {
  const { client } = await createFreeUser();
  for (const batch of batches) await client.post('/sync').send(batch).expect(200);
  return (await client.get('/sync?since=0')).body;
}

describe('push', () => {
  it.each([
    ['answers', buildAnswer()],
    ['notes', buildNote()],
    [
      'bookmarks',
      { questionId: 'mask-flow', createdAt: EARLIER, updatedAt: LATER, deletedAt: null },
    ],
    ['examSessions', buildExamSession()],
    [
      'scenarioAttempts',
      { id: randomUUID(), scenarioId: 'asthma', choices: [1, 0], points: -1, completedAt: LATER },
    ],
    [
      'flashcardReviews',
      { id: randomUUID(), flashcardId: 'apgar', lastRating: 'again', reviewedAt: LATER },
    ],
    ['streaks', { current: 3, longest: 9, lastActiveDate: '2027-03-01', updatedAt: LATER }],
    ['milestones', { code: 'answers100', earnedAt: LATER }],
    [
      'questionReports',
      {
        id: randomUUID(),
        questionId: 'mask-flow',
        questionVersion: 1,
        reason: 'typo',
        comment: '',
        createdAt: LATER,
      },
    ],
  ])('round-trips %s', async (kind, record) => {
    const page = await pushThenPull({ [kind]: [record] });

    expect(page[kind]).toEqual([record]);
  });

  it('stores a repeated answer once', async () => {
    const answer = buildAnswer();

    const page = await pushThenPull({ answers: [answer, answer] }, { answers: [answer] });

    expect(page.answers).toHaveLength(1);
  });

  it('keeps the latest edit of a note, whichever arrives last', async () => {
    const page = await pushThenPull(
      { notes: [buildNote({ text: 'later', updatedAt: LATER })] },
      { notes: [buildNote({ text: 'earlier', updatedAt: EARLIER })] },
    );

    expect(page.notes).toMatchObject([{ text: 'later' }]);
  });

  it('does not let a stale copy undo a deletion', async () => {
    const note = buildNote({ updatedAt: EARLIER });
    const tombstone = { ...note, updatedAt: LATER, deletedAt: LATER };

    const page = await pushThenPull({ notes: [note, tombstone] }, { notes: [note] });

    expect(page.notes).toMatchObject([{ deletedAt: LATER }]);
  });

  it.each([
    ['emoji', '🫁'.repeat(2000)],
    ['NUL', 'a\0b'],
    ['a lone surrogate', 'a\ud83e'],
    ['escapes', '"a"\\u0000\n'],
  ])('preserves a note with %s', async (_name, text) => {
    const page = await pushThenPull({ notes: [buildNote({ text })] });

    expect(page.notes[0].text).toBe(text);
  });

  it.each([
    ['submitted', 'expired'],
    ['expired', 'abandoned'],
    ['abandoned', 'inProgress'],
  ])('keeps a %s exam over a newer %s copy', async (status, otherStatus) => {
    const exam = buildExamSession({ status, updatedAt: EARLIER });

    const page = await pushThenPull(
      { examSessions: [exam] },
      { examSessions: [{ ...exam, status: otherStatus, updatedAt: LATER }] },
    );

    expect(page.examSessions).toMatchObject([{ status }]);
  });

  it('truncates a timestamp to milliseconds', async () => {
    const answer = buildAnswer({ answeredAt: '2999-12-31T23:59:59.9999999Z' });

    const page = await pushThenPull({ answers: [answer] });

    expect(page.answers).toMatchObject([{ answeredAt: '2999-12-31T23:59:59.999Z' }]);
  });

  it('lists an invalid record with its index and field', async () => {
    const { client } = await createFreeUser();

    const { body } = await client
      .post('/sync')
      .send({ notes: [buildNote(), buildNote({ text: 'x'.repeat(2001) })] });

    expect(body.rejected).toEqual([
      { kind: 'notes', index: 1, message: expect.stringMatching(/^text: /) },
    ]);
  });

  it('explains only the first ten invalid records of a kind', async () => {
    const { client } = await createFreeUser();
    const invalidAnswers = Array.from({ length: 11 }, () => buildAnswer({ chosenIndex: -1 }));

    const { body } = await client
      .post('/sync')
      .send({ answers: [...invalidAnswers, buildAnswer()] });

    expect(body.rejected.slice(9)).toMatchObject([
      { index: 9, message: expect.stringMatching(/^chosenIndex: /) },
      { index: 10, message: 'Invalid record' },
    ]);
  });

  it('rejects 186 crossed-out questions without listing an issue for each', async () => {
    const { client } = await createFreeUser();
    const entries = Array.from({ length: 186 }, (_, index) => [`question-${index}`, null]);
    const exam = buildExamSession({ crossedOutOptions: Object.fromEntries(entries) });

    const { body } = await client.post('/sync').send({ examSessions: [exam] });

    expect(body.rejected).toMatchObject([
      { message: 'crossedOutOptions: Expected at most 185 keys' },
    ]);
  });

  it('stores the records behind an invalid one', async () => {
    const answer = buildAnswer();

    const page = await pushThenPull({ answers: [buildAnswer({ chosenIndex: -1 }), answer] });

    expect(page.answers).toEqual([answer]);
  });

  it.each([
    ['an unknown kind', { grades: [] }],
    ['1,001 records', { answers: buildAnswers(1001) }],
  ])('refuses %s', async (_name, batch) => {
    const { client } = await createFreeUser();

    expect((await client.post('/sync').send(batch)).status).toBe(400);
  });
});

describe('pull', () => {
  it('keeps apart the records of two users who send the same id', async () => {
    const answer = buildAnswer({ chosenIndex: 0 });
    await pushThenPull({ answers: [answer] });

    const page = await pushThenPull({ answers: [{ ...answer, chosenIndex: 3 }] });

    expect(page.answers).toMatchObject([{ chosenIndex: 3 }]);
  });

  it('returns an old answer that was uploaded after the cursor', async () => {
    const { client } = await createFreeUser();
    await client.post('/sync').send({ answers: [buildAnswer({ answeredAt: LATER })] });
    const { revision } = (await client.get('/sync')).body;
    const lateAnswer = buildAnswer({ answeredAt: EARLIER });
    await client.post('/sync').send({ answers: [lateAnswer] });

    expect((await client.get(`/sync?since=${revision}`)).body.answers).toEqual([lateAnswer]);
  });

  it('ends a page after a whole revision', async () => {
    const page = await pushThenPull(
      { answers: buildAnswers(600) },
      { answers: buildAnswers(600) },
      { answers: buildAnswers(1) },
    );

    expect(page).toMatchObject({ revision: 2, hasMore: true, answers: { length: 1200 } });
  });

  it('skips no record while eight devices push concurrently', async () => {
    const { accessToken, client } = await createFreeUser();
    let isPushing = true;
    const pushes = Promise.all(
      Array.from({ length: 8 }, async () => {
        const device = createClient(accessToken);
        for (const answer of buildAnswers(10))
          await device.post('/sync').send({ answers: [answer] });
      }),
    ).finally(() => (isPushing = false));

    let since = 0;
    let pulledCount = 0;
    const pullPage = async () => {
      const { body } = await client.get(`/sync?since=${since}`);
      since = body.revision;
      pulledCount += body.answers.length;
    };
    while (isPushing) await pullPage();
    await pushes;
    await pullPage();

    expect(pulledCount).toBe(80);
  });
});
