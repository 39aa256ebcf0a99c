import { createPublicClient } from '@/api/client';
import type { Database } from '@/db/connection';
import { answers, examSessions, milestones, notes, profiles } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import {
  buildAnswer,
  buildExamSession,
  buildNote,
  buildProfile,
  buildRecordPage,
} from '@test/factories';
import { createStubConnection, ErrorResponse, type StubHandlers } from '@test/stub-api';
import { createTestDatabase } from '@test/test-database';

import { syncRecords } from '../api/sync-records';
import { countQueueEntries } from '../db/sync-queue';

const EARLIER = '2027-03-01T15:00:00.000Z';
const LATER = '2027-03-02T15:00:00.000Z';

let db: Database;
beforeEach(async () => {
  db = await createTestDatabase();
});

/** Runs one sync, and returns a function that lists the request bodies sent to a route. */
async function runSync(handlers: StubHandlers = {}) {
  const connection = createStubConnection({
    'GET /profile': () => buildProfile(),
    'PUT /profile': ({ body }) => body,
    'POST /sync': () => ({ rejected: [] }),
    'GET /sync': () => buildRecordPage(),
    ...handlers,
  });
  await syncRecords(db, createPublicClient(connection));
  return (route: string) =>
    connection.requests.filter((request) => request.route === route).map(({ body }) => body);
}

describe('a local write', () => {
  it('does not reopen a submitted exam', async () => {
    const exam = buildExamSession({ status: 'submitted', updatedAt: EARLIER });
    await saveRecord(db, 'examSessions', exam);

    await saveRecord(db, 'examSessions', { ...exam, status: 'inProgress', updatedAt: LATER });

    expect(await db.select().from(examSessions)).toMatchObject([{ status: 'submitted' }]);
  });

  it('does not change an append-only record', async () => {
    await saveRecord(db, 'milestones', { code: 'first-exam', earnedAt: EARLIER });

    await saveRecord(db, 'milestones', { code: 'first-exam', earnedAt: LATER });

    expect(await db.select().from(milestones)).toMatchObject([{ earnedAt: EARLIER }]);
  });
});

describe('push', () => {
  it('sends a saved record', async () => {
    const note = buildNote({ text: 'NUL \0 and 🫁' });
    await saveRecord(db, 'notes', note);

    const listBodies = await runSync();

    expect(listBodies('POST /sync')).toEqual([{ notes: [note] }]);
  });

  it('sends nothing once the server has confirmed a record', async () => {
    await saveRecord(db, 'answers', buildAnswer());
    await runSync();

    const listBodies = await runSync();

    expect(listBodies('POST /sync')).toEqual([]);
  });

  it('keeps a record queued when the request fails', async () => {
    await saveRecord(db, 'answers', buildAnswer());

    await expect(
      runSync({ 'POST /sync': () => new ErrorResponse(500, 'internal_error') }),
    ).rejects.toThrow();

    expect((await countQueueEntries(db)).totalCount).toBe(1);
  });

  it('sends again a record that was edited during its push', async () => {
    await saveRecord(db, 'notes', buildNote({ text: 'first' }));
    const edits = [buildNote({ text: 'second', updatedAt: LATER })];

    const listBodies = await runSync({
      async 'POST /sync'() {
        for (const edit of edits.splice(0)) await saveRecord(db, 'notes', edit);
        return { rejected: [] };
      },
    });

    expect(listBodies('POST /sync')).toMatchObject([
      { notes: [{ text: 'first' }] },
      { notes: [{ text: 'second' }] },
    ]);
  });

  it('keeps only the rejected record of each page queued', async () => {
    for (let index = 0; index < 150; index += 1) await saveRecord(db, 'answers', buildAnswer());

    await runSync({
      'POST /sync': () => ({ rejected: [{ kind: 'answers', index: 0, message: 'Invalid' }] }),
    });

    expect(await countQueueEntries(db)).toMatchObject({ totalCount: 2, rejectedCount: 2 });
  });

  it('sends a profile edit', async () => {
    await saveRecord(db, 'profile', buildProfile({ dailyGoal: 45, updatedAt: LATER }));

    const listBodies = await runSync();

    expect(listBodies('PUT /profile')).toMatchObject([{ dailyGoal: 45 }]);
  });

  it('sends the records behind a rejected profile', async () => {
    await saveRecord(db, 'profile', buildProfile());
    await saveRecord(db, 'streaks', {
      current: 1,
      longest: 4,
      lastActiveDate: '2027-03-01',
      updatedAt: LATER,
    });

    const listBodies = await runSync({
      'PUT /profile': () => new ErrorResponse(400, 'invalid_request'),
    });

    expect(listBodies('POST /sync')).toMatchObject([{ streaks: [{ longest: 4 }] }]);
  });
});

describe('pull', () => {
  it('replaces a rejected profile with a newer one from the server', async () => {
    await saveRecord(db, 'profile', buildProfile());

    await runSync({
      'PUT /profile': () => new ErrorResponse(400, 'invalid_request'),
      'GET /profile': () => buildProfile({ dailyGoal: 45, updatedAt: LATER }),
    });

    expect(await db.select().from(profiles)).toMatchObject([{ dailyGoal: 45 }]);
  });

  it('follows the cursor through every page', async () => {
    const pagesByQuery: Record<string, object> = {
      'since=0': buildRecordPage({ revision: 7, hasMore: true, answers: [buildAnswer()] }),
      'since=7': buildRecordPage({ revision: 9, answers: [buildAnswer()] }),
    };

    await runSync({ 'GET /sync': ({ query }) => pagesByQuery[query] });

    expect(await db.select().from(answers)).toHaveLength(2);
  });

  it.each([
    ['older', LATER, EARLIER, 'local'],
    ['equally old', LATER, LATER, 'server'],
    ['newer', EARLIER, LATER, 'server'],
  ])('resolves an %s note from the server', async (_name, localTime, serverTime, expectedText) => {
    await saveRecord(db, 'notes', buildNote({ text: 'local', updatedAt: localTime }));

    await runSync({
      'GET /sync': () =>
        buildRecordPage({ notes: [buildNote({ text: 'server', updatedAt: serverTime })] }),
    });

    expect(await db.select().from(notes)).toMatchObject([{ text: expectedText }]);
  });

  it('does not let a newer copy reopen a submitted exam', async () => {
    const exam = buildExamSession({ status: 'submitted', updatedAt: EARLIER });
    await saveRecord(db, 'examSessions', exam);

    await runSync({
      'GET /sync': () =>
        buildRecordPage({ examSessions: [{ ...exam, status: 'inProgress', updatedAt: LATER }] }),
    });

    expect(await db.select().from(examSessions)).toMatchObject([{ status: 'submitted' }]);
  });
});
