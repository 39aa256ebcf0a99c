const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Returns every number that `text` can mean. A comma is a decimal separator on a French-Canadian
 * keypad and a thousands separator in the US, so "2,200" has two candidates and "7,28" has one.
 */
export function parseDecimalCandidates(text: string): number[] {
  const normalizedText = text.normalize('NFKC').trim().replace('−', '-');
  const candidates: number[] = [];
  if (DECIMAL_PATTERN.test(normalizedText))
    candidates.push(Number(normalizedText.replace(',', '.')));
  if (GROUPED_THOUSANDS_PATTERN.test(normalizedText))
    candidates.push(Number(normalizedText.replace(/,/g, '')));
  return candidates.filter(Number.isFinite);
}

/** Parses a typed number. Returns null if `text` is not a number, or is ambiguous. */
export function parseDecimal(text: string): number | null {
  const [value = null, ...otherCandidates] = parseDecimalCandidates(text);
  return otherCandidates.length === 0 ? value : null;
}
