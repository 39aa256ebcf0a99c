import type { QuestionFileItem } from '../content-import/file-schemas.ts';
import { type FileEntry, formatEntryError } from '../content-import/read-content-files.ts';
import { countSharedWords, extractKeywords } from './words.ts';

const MAX_JACCARD_SIMILARITY = 0.75;

/** Compares keywords only, so that a copy with other numbers counts as a duplicate. */
export function findDuplicateStems(entries: FileEntry<QuestionFileItem>[]): string[] {
  const stems = entries.map((entry) => ({ entry, keywords: extractKeywords(entry.item.stem) }));

  return stems.flatMap(({ entry, keywords }, index) => {
    const duplicate = stems.slice(0, index).find((other) => {
      const sharedCount = countSharedWords(keywords, other.keywords);
      return (
        sharedCount / (keywords.size + other.keywords.size - sharedCount) > MAX_JACCARD_SIMILARITY
      );
    });
    return duplicate
      ? [formatEntryError(entry, 'stem', `near duplicate of ${duplicate.entry.item.id}`)]
      : [];
  });
}
