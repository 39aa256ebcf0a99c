import { randomUUID } from 'node:crypto';

export function buildAnswer(overrides: object = {}) {
  return {
    id: randomUUID(),
    questionId: 'cannula-flow',
    questionVersion: 1,
    chosenIndex: 2,
    correct: true,
    sessionId: null,
    source: 'practice',
    answeredAt: '2027-03-01T15:00:00.000Z',
    localDate: '2027-03-01',
    ...overrides,
  };
}

export function buildNote(overrides: object = {}) {
  return {
    id: randomUUID(),
    questionId: 'cannula-flow',
    text: 'About 4% for each liter',
    updatedAt: '2027-03-01T15:00:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}

export function buildExamSession(overrides: object = {}) {
  return {
    id: randomUUID(),
    track: 'usCombined',
    length: 2,
    timed: true,
    filters: { cognitiveLevels: [], settings: ['NICU'] },
    questionIds: ['cannula-flow', 'mask-flow'],
    flags: ['mask-flow'],
    crossedOutOptions: { 'mask-flow': [0, 3] },
    currentIndex: 1,
    status: 'inProgress',
    scorePct: null,
    startedAt: '2027-03-01T15:00:00.000Z',
    endsAt: '2027-03-01T15:02:24.000Z',
    submittedAt: null,
    updatedAt: '2027-03-01T15:01:00.000Z',
    ...overrides,
  };
}
