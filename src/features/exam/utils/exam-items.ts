import type { Answer } from '@/api/types';

export interface ExamItem {
  index: number;
  questionId: string;
  /** The latest choice. */
  answer: Answer | undefined;
  isFlagged: boolean;
}

const ITEM_PREDICATES = {
  all: () => true,
  missed: ({ answer }: ExamItem) => answer?.correct === false,
  unanswered: ({ answer }: ExamItem) => answer === undefined,
  flagged: ({ isFlagged }: ExamItem) => isFlagged,
};

export type ItemFilter = keyof typeof ITEM_PREDICATES;

export const ITEM_FILTERS: ItemFilter[] = ['all', 'missed', 'unanswered', 'flagged'];

export function filterItems<Item extends ExamItem>(items: Item[], filter: ItemFilter): Item[] {
  return items.filter(ITEM_PREDICATES[filter]);
}
