const MIN_WORD_LENGTH = 4;

function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .match(/[a-z][a-z0-9]*/g) ?? []
  );
}

/** Returns the distinct words of `text`, without numbers or short function words. */
export function extractKeywords(text: string): Set<string> {
  return new Set(splitWords(text).filter((word) => word.length >= MIN_WORD_LENGTH));
}

export function countSharedWords(first: Set<string>, second: Set<string>): number {
  let sharedCount = 0;
  for (const word of first) {
    if (second.has(word)) sharedCount += 1;
  }
  return sharedCount;
}
