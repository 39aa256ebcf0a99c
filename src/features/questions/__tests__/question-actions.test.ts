import { act, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { router } from 'expo-router';

import { questionReports } from '@/db/schema/records';
import { buildNote, buildQuestion, buildReferenceCard, CORRECT_OPTION } from '@test/factories';
import { advanceTime, renderApp } from '@test/render-app';
import { fillField, pressButton, pressButtonTwice, pressControl } from '@test/user-actions';

import { readNoteText } from '../db/note-queries';

const url = '/questions/question-1';
const records = { notes: [buildNote({ text: 'Add 4% a liter' })] };

async function writeDraft(text: string) {
  await pressButton(/^(Add|Edit) note/);
  await fillField('Note', text);
}

it('bookmarks a question on a double tap', async () => {
  await renderApp({ url });

  await pressButtonTwice('Bookmark question');

  expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
});

describe('note', () => {
  it('saves 2,000 emoji', async () => {
    const { db } = await renderApp({ url });
    await writeDraft('🫁'.repeat(2000));

    await pressButton('Save note');

    expect(await readNoteText(db, 'question-1')).toBe('🫁'.repeat(2000));
  });

  it('keeps an over-long paste whole', async () => {
    await renderApp({ url });

    await writeDraft('a'.repeat(2001));

    expect(screen.getByText('2,001 of 2,000')).toBeOnTheScreen();
  });

  it('refuses to save 2,001 characters', async () => {
    await renderApp({ url });

    await writeDraft('a'.repeat(2001));

    expect(screen.getByText('That’s 1 character too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('restores a deleted note on Undo', async () => {
    await renderApp({ url, records });
    await pressButton('Edit note');
    await pressButton('Delete note');
    expect(screen.queryByText('Add 4% a liter')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('Add 4% a liter')).toBeOnTheScreen();
  });

  it('deletes a note that is saved blank', async () => {
    await renderApp({ url, records });
    await writeDraft('  ');

    await pressButton('Save note');

    expect(screen.getByText('Note deleted')).toBeOnTheScreen();
  });

  it('keeps the draft when closing is cancelled', async () => {
    const { db } = await renderApp({ url });
    await writeDraft('Draft');

    await pressButton('Close');
    await pressButton('Keep writing');
    await pressButton('Save note');

    expect(await readNoteText(db, 'question-1')).toBe('Draft');
  });

  it('keeps the saved text when an edit is discarded', async () => {
    await renderApp({ url, records });
    await writeDraft('Draft');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(screen.getByText('Add 4% a liter')).toBeOnTheScreen();
  });

  it('asks before back navigation discards a draft', async () => {
    await renderApp({ url: '/questions' });
    await pressButton(/^Oxygen Therapy/);
    await writeDraft('Draft');

    act(() => router.back());
    await advanceTime();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the draft when saving fails', async () => {
    const { db } = await renderApp({ url });
    await writeDraft('Draft');
    await db.run(sql`pragma query_only = on`);

    await pressButton('Save note');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });
});

describe('report', () => {
  async function openReportSheet() {
    const app = await renderApp({ url, content: { questions: [buildQuestion({ version: 7 })] } });
    await pressButton(CORRECT_OPTION);
    await pressButton('Report this question');
    return app;
  }

  it('requires a reason', async () => {
    await openReportSheet();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('is stored with the question’s version', async () => {
    const { db } = await openReportSheet();
    await pressControl('radio', 'Typo');

    await pressButton('Send report');

    expect(await db.select().from(questionReports)).toMatchObject([
      { questionId: 'question-1', questionVersion: 7, reason: 'typo', comment: '' },
    ]);
  });

  it('is stored once on a double tap', async () => {
    const { db } = await openReportSheet();
    await pressControl('radio', 'Typo');

    await pressButtonTwice('Send report');

    expect(await db.$count(questionReports)).toBe(1);
  });

  it('asks before discarding a comment', async () => {
    await openReportSheet();
    await fillField('Comment (optional)', 'See the guideline');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Read more', () => {
  async function revealRationale({ isPaid = false, isRetired = false }) {
    await renderApp({
      url,
      isPaid,
      content: {
        questions: [buildQuestion({ referenceCardId: 'oxygen-devices' })],
        referenceCards: [buildReferenceCard({ isRetired })],
      },
    });
    await pressButton(CORRECT_OPTION);
  }

  it('opens the card', async () => {
    await revealRationale({ isPaid: true });

    await pressButton(/^Read more/);

    expect(screen.getByText('A cannula gives a variable FiO₂.')).toBeOnTheScreen();
  });

  it('is locked for a free account', async () => {
    await revealRationale({ isPaid: false });

    expect(screen.getByLabelText('Read more, Oxygen devices, locked')).toBeOnTheScreen();
  });

  it('is absent for a retired card', async () => {
    await revealRationale({ isRetired: true });

    expect(screen.queryByText('Read more')).toBeNull();
  });
});
