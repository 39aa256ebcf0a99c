/** A run of printable ASCII, whose length normalizing preserves, or any other single code point. */
const CHUNK_PATTERN = /[ -~]+|[^ -~]/gu;
/** The soft hyphens, zero-width characters and direction marks that pasted text can hold. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
/** A zero typed for the letter O of a formula, as in "sp02" or "hc03". */
const MISTYPED_OXYGEN_PATTERN = /([a-z])0(?=[23])/g;

/** Folds case, accents, subscripts and typographic punctuation: "HCO₃⁻" becomes "hco3-". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[−–—‐]/g, '-');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .replace(MISTYPED_OXYGEN_PATTERN, '$1o')
    .split(/\s+/)
    .filter(Boolean);
}

/** From `start` up to but not including `end`, in UTF-16 code units. */
interface TextRange {
  start: number;
  end: number;
}

/** Returns the ranges of `text` whose normalized form is one of `terms`, in order and merged. */
export function findMatchRanges(text: string, terms: string[]): TextRange[] {
  // Normalizing can change the length, so each normalized code unit records its offset in `text`.
  let normalizedText = '';
  const sourceOffsets: number[] = [];
  for (const { 0: chunk, index: offset } of text.matchAll(CHUNK_PATTERN)) {
    const normalizedChunk = normalizeSearchText(chunk);
    normalizedText += normalizedChunk;
    for (let index = 0; index < normalizedChunk.length; index += 1) {
      sourceOffsets.push(offset + Math.min(index, chunk.length - 1));
    }
  }

  const ranges = terms.flatMap((term) =>
    findOccurrences(normalizedText, term).map((index) => ({
      start: sourceOffsets[index] ?? text.length,
      end: sourceOffsets[index + term.length] ?? text.length,
    })),
  );
  return mergeRanges(ranges.sort((first, second) => first.start - second.start));
}

function findOccurrences(text: string, term: string): number[] {
  const indexes: number[] = [];
  for (let index = text.indexOf(term); index >= 0; index = text.indexOf(term, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}

function mergeRanges(sortedRanges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

export function containsTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
