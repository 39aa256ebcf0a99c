import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Note } from '@/api/types';
import type { Database } from '@/db/connection';
import { notes } from '@/db/schema/records';
import { saveRecord } from '@/db/synced-records';
import { getNextTimestamp } from '@/lib/dates';

async function readNote(db: Database, questionId: string): Promise<Note | undefined> {
  const [note] = await db.select().from(notes).where(eq(notes.questionId, questionId));
  return note;
}

/** Returns an empty string if the question has no note. */
export async function readNoteText(db: Database, questionId: string): Promise<string> {
  const note = await readNote(db, questionId);
  return note?.deletedAt === null ? note.text : '';
}

/** An empty `text` stores a tombstone, so that a stale device cannot restore the note. */
export async function saveNote(
  tx: Database,
  { questionId, text }: Pick<Note, 'questionId' | 'text'>,
): Promise<void> {
  const previous = await readNote(tx, questionId);
  const updatedAt = getNextTimestamp(new Date(), previous?.updatedAt);

  await saveRecord(tx, 'notes', {
    id: previous?.id ?? randomUUID(),
    questionId,
    text,
    updatedAt,
    deletedAt: text === '' ? updatedAt : null,
  });
}
