import { removeBinaryError } from './decimals';
import { normalizeSearchText } from './search-text';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** Canadian style groups thousands with a space: "2 200". */
const THOUSANDS_SPACE_PATTERN = /^([+-]?[1-9]\d{0,2}) (?=\d{3}\b)/;
const UNIT_SUFFIX_PATTERN = /[a-z%/].*$/;

function normalizeUnit(unit: string): string {
  return normalizeSearchText(unit).replaceAll(' ', '');
}

/** Also removes the start of `unit`, which is what a field holds while the unit is being typed. */
function removeUnit(text: string, unit: string): string {
  return text.replace(UNIT_SUFFIX_PATTERN, (suffix) =>
    normalizeUnit(unit).startsWith(normalizeUnit(suffix)) ? '' : suffix,
  );
}

/**
 * Returns every number that `text` can mean. A comma is a decimal separator on a French-Canadian
 * keypad and a thousands separator in the US, so "2,200" has two candidates and "7,28" has one.
 * `unit` may follow the number. With any other unit, `text` has no candidates.
 */
export function parseDecimalCandidates(text: string, unit = ''): number[] {
  const numberText = removeUnit(normalizeSearchText(text).trim(), unit)
    .trimEnd()
    .replace(THOUSANDS_SPACE_PATTERN, '$1');
  const candidates: number[] = [];
  if (DECIMAL_PATTERN.test(numberText)) candidates.push(Number(numberText.replace(',', '.')));
  if (GROUPED_THOUSANDS_PATTERN.test(numberText))
    candidates.push(Number(numberText.replaceAll(',', '')));
  return candidates.filter(Number.isFinite);
}

/** Returns each fraction that `text` can mean as a percentage. The percent sign is optional. */
export function parsePercentCandidates(text: string): number[] {
  return parseDecimalCandidates(text, '%').map((percent) => removeBinaryError(percent / 100));
}

/** Parses a typed number. Returns null if `text` is not a number, or is ambiguous. */
export function parseDecimal(text: string): number | null {
  const [value = null, ...otherCandidates] = parseDecimalCandidates(text);
  return otherCandidates.length === 0 ? value : null;
}
