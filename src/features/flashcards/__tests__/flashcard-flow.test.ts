import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/DoubleTapGuard';
import { syncQueue } from '@/db/schema/device-state';
import { flashcardReviews } from '@/db/schema/records';
import { MS_PER_MINUTE } from '@/lib/dates';
import { advanceTime, renderApp, type RenderAppOptions } from '@test/render-app';
import { pressButton, pressButtonTwice, pressGuardedButtons } from '@test/user-actions';

import { buildFlashcard, buildReview } from './factories';

const DECK_URL = '/flashcards/oxygen-therapy';
const FRONT_LABEL = 'What is the FiO₂ of room air?';
const BACK_LABEL = 'Answer: 0.21. At any altitude.';
const FLASHCARDS = [
  buildFlashcard(),
  buildFlashcard({ id: 'retired', isRetired: true }),
  buildFlashcard({ id: 'card-2', moduleId: 'ventilation', front: 'What is PEEP?' }),
  buildFlashcard({ id: 'card-3', moduleId: 'ventilation', front: 'What is PIP?' }),
];

function renderFlashcards(url: string, options?: RenderAppOptions) {
  return renderApp({ url, isPaid: true, content: { flashcards: FLASHCARDS }, ...options });
}

describe('deck list', () => {
  const records = {
    flashcardReviews: ['card-1', 'card-2', 'retired'].map((flashcardId) =>
      buildReview({ flashcardId }),
    ),
  };

  it('shows each deck’s due and new counts, without retired cards', async () => {
    await renderFlashcards('/flashcards', { records });

    expect(screen.getByText('2 cards due')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Mechanical/ })).toHaveTextContent(
      /1 new card.*1 due/,
    );
  });

  it('combines the due cards of every deck, without new cards', async () => {
    await renderFlashcards('/flashcards', { records });

    await pressButton('Review everything due');

    expect(screen.getByText('2 left')).toBeOnTheScreen();
  });

  it('counts a card as due after midnight without a restart', async () => {
    const review = buildReview({ reviewedAt: new Date('2027-03-09T12:00').toISOString() });
    await renderFlashcards('/flashcards', {
      now: '2027-03-10T23:59:30',
      records: { flashcardReviews: [review] },
    });
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('1 card due')).toBeOnTheScreen();
  });

  it.each(['/flashcards', DECK_URL])(
    'offers a download at %s when there are no cards',
    async (url) => {
      await renderFlashcards(url, { content: { flashcards: [] } });

      expect(screen.getByRole('button', { name: 'Download now' })).toBeOnTheScreen();
    },
  );
});

describe('flip', () => {
  it.each([
    ['shows the answer after a left swipe', 'flashcard-swipe', -120, BACK_LABEL],
    ['shows the answer after a right swipe', 'flashcard-swipe', 120, BACK_LABEL],
    ['keeps the question after a short drag', 'flashcard-swipe', 20, FRONT_LABEL],
    ['shows the answer after a tap', 'flashcard-tap', 0, BACK_LABEL],
  ])('%s', async (_name, testId, translationX, expectedLabel) => {
    await renderFlashcards(DECK_URL);

    await act(async () => fireGestureHandler(getByGestureTestId(testId), [{ translationX }]));
    await advanceTime();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('responds to a screen reader’s activate action', async () => {
    await renderFlashcards(DECK_URL);

    await act(async () => fireEvent(screen.getByLabelText(FRONT_LABEL), 'accessibilityAction'));
    await advanceTime();

    expect(screen.getByLabelText(BACK_LABEL)).toBeOnTheScreen();
  });
});

describe('rating', () => {
  it('shows a card rated "Again" later in the same session', async () => {
    await renderFlashcards('/flashcards/ventilation');

    await pressGuardedButtons('Show answer', 'Again', 'Show answer', 'Knew it');

    expect(screen.getByLabelText('What is PEEP?')).toBeOnTheScreen();
    expect(screen.getByText('1 left')).toBeOnTheScreen();
  });

  it('queues one review for a double tap', async () => {
    const { db } = await renderFlashcards(DECK_URL);
    await pressGuardedButtons('Show answer');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await pressButtonTwice('Knew it');

    expect(await db.select().from(syncQueue)).toMatchObject([{ kind: 'flashcardReviews' }]);
  });

  it('does not rate a card on a double tap of "Show answer"', async () => {
    const { db } = await renderFlashcards(DECK_URL);

    await pressGuardedButtons('Show answer');
    await pressButton('Knew it');

    expect(await db.$count(flashcardReviews)).toBe(0);
  });

  it('stays on the card when its review cannot be saved', async () => {
    const { db } = await renderFlashcards(DECK_URL);
    await db.run(sql`pragma query_only = on`);

    await pressGuardedButtons('Show answer', 'Knew it');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(BACK_LABEL)).toBeOnTheScreen();
  });
});

describe('finished deck', () => {
  it('says when the next card is due', async () => {
    await renderFlashcards(DECK_URL);

    await pressGuardedButtons('Show answer', 'Knew it');

    expect(
      screen.getByText('You reviewed 1 card. The next card is due in 2 days.'),
    ).toBeOnTheScreen();
  });

  it('still offers all of its cards', async () => {
    await renderFlashcards(DECK_URL);

    await pressGuardedButtons('Show answer', 'Knew it', 'Go through all');

    expect(screen.getByLabelText(FRONT_LABEL)).toBeOnTheScreen();
  });

  it('reopens as finished after its cards were reviewed in the due deck', async () => {
    await renderFlashcards('/flashcards', { records: { flashcardReviews: [buildReview()] } });
    await pressGuardedButtons(/^Oxygen Therapy/, 'Close');
    await pressGuardedButtons('Review everything due', 'Show answer', 'Knew it', 'Done');

    await pressButton(/^Oxygen Therapy/);

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });
});
