import { randomUUID } from 'node:crypto';

import type { components } from '@/api/schema';
import type { FlashcardReview } from '@/api/types';

type Flashcard = components['schemas']['Flashcard'];

export function buildFlashcard(overrides: Partial<Flashcard> = {}): Flashcard {
  return {
    id: 'card-1',
    version: 1,
    isRetired: false,
    isLocked: false,
    moduleId: 'oxygen-therapy',
    front: 'What is the FiO₂ of room air?',
    back: '0.21\n\nAt any altitude.\n',
    ...overrides,
  };
}

export function buildReview(overrides: Partial<FlashcardReview> = {}): FlashcardReview {
  return {
    id: randomUUID(),
    flashcardId: 'card-1',
    lastRating: 'knew',
    reviewedAt: '2027-03-01T15:00:00.000Z',
    ...overrides,
  };
}
