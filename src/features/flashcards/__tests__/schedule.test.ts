import { setTimeZone } from '@test/time-zone';

import { describeDeck, summarizeDeck } from '../utils/deck-summary';
import { applyRating, createSession, selectSessionCards } from '../utils/review-session';
import { calculateDueTimeMs, type ReviewLog } from '../utils/schedule';

const TODAY = '2027-03-10';
const NEW_CARD = { dueTimeMs: null };

function buildCardDueAt(localTime: string) {
  return { dueTimeMs: new Date(localTime).getTime() };
}

describe('calculateDueTimeMs', () => {
  it.each<[string, ReviewLog, string]>([
    ['a known new card after 2 days', [['2027-03-01', 'knew']], '2027-03-03'],
    [
      'a card known twice after 11 days',
      [
        ['2027-03-01', 'knew'],
        ['2027-03-03', 'knew'],
      ],
      '2027-03-14',
    ],
    [
      'a forgotten card immediately',
      [
        ['2027-03-01', 'knew'],
        ['2027-03-03', 'again'],
      ],
      '2027-03-03',
    ],
    [
      'a relearned card after 1 day',
      [
        ['2027-03-01T10:00Z', 'again'],
        ['2027-03-01T10:01Z', 'knew'],
      ],
      '2027-03-02T10:01Z',
    ],
    [
      'a repeat across UTC midnight as a same-day review',
      [
        ['2027-03-01T23:59Z', 'knew'],
        ['2027-03-02T00:01Z', 'knew'],
      ],
      '2027-03-04T00:01Z',
    ],
    [
      'at most 90 days ahead',
      [
        ['2026-01-01', 'knew'],
        ['2026-06-01', 'knew'],
        ['2027-03-01', 'knew'],
      ],
      '2027-05-30',
    ],
  ])('schedules %s', (_name, log, expectedDueAt) => {
    expect(calculateDueTimeMs(log)).toBe(Date.parse(expectedDueAt));
  });
});

describe('summarizeDeck', () => {
  it.each([
    ['Pacific/Honolulu', '2027-03-09'],
    ['Pacific/Kiritimati', '2027-03-10'],
  ])('gives the local due date in %s', (timeZone, expectedDate) => {
    setTimeZone(timeZone);
    const dueTimeMs = calculateDueTimeMs([['2027-03-08T06:00Z', 'knew']]);

    expect(summarizeDeck([{ dueTimeMs }], TODAY).nextDueDate).toBe(expectedDate);
  });

  it('counts the cards that are due before local midnight', () => {
    const cards = [
      buildCardDueAt('2027-03-10T23:59'),
      buildCardDueAt('2027-03-11T00:01'),
      NEW_CARD,
    ];

    expect(summarizeDeck(cards, TODAY)).toEqual({
      cardCount: 3,
      dueCount: 1,
      newCount: 1,
      nextDueDate: '2027-03-10',
    });
  });
});

describe('describeDeck', () => {
  it.each([
    ['1 new card', NEW_CARD],
    ['No new cards', buildCardDueAt('2027-03-01T12:00')],
    ['Next card tomorrow', buildCardDueAt('2027-03-11T00:01')],
    ['Next card in 5 days', buildCardDueAt('2027-03-15T12:00')],
  ])('returns "%s"', (expectedText, card) => {
    expect(describeDeck(summarizeDeck([card], TODAY), TODAY)).toBe(expectedText);
  });
});

describe('review session', () => {
  it('selects the most overdue card first and new cards last', () => {
    const dueCard = buildCardDueAt('2027-03-10T12:00');
    const overdueCard = buildCardDueAt('2027-03-01T12:00');
    const cards = [NEW_CARD, dueCard, buildCardDueAt('2027-03-11T12:00'), overdueCard];

    expect(selectSessionCards(cards, TODAY)).toEqual([overdueCard, dueCard, NEW_CARD]);
  });

  it('selects at most 20 new cards', () => {
    expect(selectSessionCards(Array(21).fill(NEW_CARD), TODAY)).toHaveLength(20);
  });

  it('requeues a card rated "again" behind five others', () => {
    expect(applyRating(createSession([...'abcdefgh']), 'again').queue.join('')).toBe('bcdefagh');
  });

  it('dequeues a card rated "knew"', () => {
    expect(applyRating(createSession([...'abc']), 'knew').queue.join('')).toBe('bc');
  });
});
