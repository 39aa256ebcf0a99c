import { insertNoBreakSpaces } from '@/lib/format';
import { findMatchRanges, normalizeSearchText } from '@/lib/search-text';

interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** A longer term is usually rarer, so its match says more about the question. */
function findLongestTerm(terms: string[]): string {
  return terms.reduce((longest, term) => (term.length > longest.length ? term : longest), '');
}

function containsTerm(text: string, term: string): boolean {
  return normalizeSearchText(text).includes(term);
}

/** Drops whole words until at most `contextLength` characters precede the longest term's match. */
function trimToMatch(text: string, terms: string[], contextLength: number): string {
  const term = findLongestTerm(terms.filter((candidate) => containsTerm(text, candidate)));
  const [match] = term === '' ? [] : findMatchRanges(text, [term]);
  if (!match || match.start <= contextLength) return text;

  const spaceIndex = text.indexOf(' ', match.start - contextLength - 1);
  const start = spaceIndex >= 0 && spaceIndex < match.start ? spaceIndex + 1 : match.start;
  return `…${text.slice(start)}`;
}

/** Returns `text` from shortly before its match, split into matched and unmatched segments. */
export function buildExcerpt(
  text: string,
  terms: string[],
  contextLength: number,
): ExcerptSegment[] {
  const excerpt = trimToMatch(insertNoBreakSpaces(text.replace(/\s+/g, ' ')), terms, contextLength);
  const segments: ExcerptSegment[] = [];
  let offset = 0;

  for (const { start, end } of findMatchRanges(excerpt, terms)) {
    segments.push(
      { text: excerpt.slice(offset, start), isMatch: false },
      { text: excerpt.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: excerpt.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the passage that holds the longest of the terms that `stem` lacks. */
export function findMatchingPassage<Passage extends { text: string }>(
  stem: string,
  passages: Passage[],
  terms: string[],
): Passage | undefined {
  const term = findLongestTerm(terms.filter((candidate) => !containsTerm(stem, candidate)));
  return term === '' ? undefined : passages.find(({ text }) => containsTerm(text, term));
}
