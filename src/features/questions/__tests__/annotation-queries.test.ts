import { bookmarks, notes } from '@/db/schema/records';
import { mergeServerRecords } from '@/db/synced-records';
import { buildBookmark, buildNote } from '@test/factories';
import { createTestDatabase } from '@test/test-database';

import { readIsBookmarked, saveBookmark } from '../db/bookmark-queries';
import { readNoteText, saveNote } from '../db/note-queries';

const questionId = 'question-1';
/** Written by a device whose clock is ahead of this one. */
const updatedAt = '2027-03-11T00:00:00.000Z';
const note = buildNote({ updatedAt });
const bookmark = buildBookmark({ updatedAt });
const records = { notes: [note], bookmarks: [bookmark] };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T00:00:00Z') });
});

it('timestamps an edit after the note that it replaces', async () => {
  const db = await createTestDatabase({ records });

  await saveNote(db, { questionId, text: 'Edited' });

  expect(await db.select().from(notes)).toEqual([
    { ...note, text: 'Edited', updatedAt: '2027-03-11T00:00:00.001Z' },
  ]);
});

it('keeps a note deleted when a stale copy arrives', async () => {
  const db = await createTestDatabase({ records });
  await saveNote(db, { questionId, text: '' });

  await mergeServerRecords(db, 'notes', [note]);

  expect(await readNoteText(db, questionId)).toBe('');
});

it('keeps a bookmark removed when a stale copy arrives', async () => {
  const db = await createTestDatabase({ records });
  await saveBookmark(db, { questionId, isBookmarked: false });

  await mergeServerRecords(db, 'bookmarks', [bookmark]);

  expect(await readIsBookmarked(db, questionId)).toBe(false);
});

it('reuses the tombstone when a question is bookmarked again', async () => {
  const db = await createTestDatabase({ records });
  await saveBookmark(db, { questionId, isBookmarked: false });

  await saveBookmark(db, { questionId, isBookmarked: true });

  expect(await db.select().from(bookmarks)).toEqual([
    { ...bookmark, updatedAt: '2027-03-11T00:00:00.002Z' },
  ]);
});
